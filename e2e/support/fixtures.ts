import { test as base, expect, type BrowserContext } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import { randomUUID } from "node:crypto";

import { de } from "~/assets/i18n/de";
import { en } from "~/assets/i18n/en";
import type { Account } from "~/dev/seed/Account";
import { createCrewProduction, signUpCrew, type Crew, type Demo } from "~/dev/seed/seedDemo";
import { Phone, type LaunchOptions } from "~/e2e/support/Phone";
import { Server } from "~/e2e/support/Server";
import { getSessionStorage } from "~/e2e/support/session";

export { expect };
export { createPhotos } from "~/e2e/support/photos";
export { createProp } from "~/e2e/support/props";
export type { Phone };

// A page that Phone.setOffline served has no address, so it needs permission to reach the API.
const PERMISSIONS = ["local-network-access", "clipboard-read", "clipboard-write"];

interface PhoneOptions extends LaunchOptions {
  /** Starts signed in as this account. */
  account?: Account;
  isCameraDenied?: boolean;
  isMotionReduced?: boolean;
}

interface Fixtures {
  server: Server;
  /** Three new accounts. */
  crew: Crew;
  /** An empty production named "Night Shift", in which `crew` has its three roles. */
  production: Demo["production"];
  /** Installs and launches the app on a new phone. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** The app's translation function, in the language of the `locale` option. */
  t: TFunction;
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number | undefined;
}

/** Runs in the page. Chromium's fake permission prompt opens the camera even when it is denied. */
function refuseCameraStream() {
  navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
}

export const test = base.extend<Fixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [undefined, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  server: async ({}, provide) => provide(new Server()),

  crew: async ({ server }, provide) =>
    provide(await signUpCrew(server.apiUrl, `${randomUUID().slice(0, 6)}.`)),

  production: async ({ crew }, provide) => provide(await createCrewProduction(crew, "Night Shift")),

  t: async ({ locale }, provide) => {
    const resources = { en: { translation: en }, de: { translation: de } };
    const options = { lng: locale, fallbackLng: "en", interpolation: { escapeValue: false } };
    await provide(await createInstance().init({ resources, ...options }));
  },

  openPhone: async ({ browser, server, safeAreaInsets, fontScale }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ account, isCameraDenied, isMotionReduced, ...launchOptions } = {}) => {
      const localStorage = account ? getSessionStorage(account) : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: server.webUrl, localStorage }] },
        permissions: isCameraDenied ? PERMISSIONS : [...PERMISSIONS, "camera"],
        reducedMotion: isMotionReduced ? "reduce" : undefined,
      });
      contexts.push(context);
      if (isCameraDenied) {
        await context.addInitScript(refuseCameraStream);
      }
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      const session = await context.newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
      const phone = new Phone(page, session, server, fontScale);
      await phone.launch(launchOptions);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },
});
