import type { CDPSession, Locator, Page } from "@playwright/test";
import { readFileSync } from "node:fs";

import type { PreviewOptions } from "~/dev/browser/preview";
import { dispatchPinch, dispatchSwipe } from "~/e2e/support/gestures";
import type { PhotoFile } from "~/e2e/support/photos";
import type { Server } from "~/e2e/support/Server";
import type { PushMessage } from "~/services/types";

export interface LaunchOptions extends Pick<PreviewOptions, "skipsImagePrefetch"> {
  /** The link that launches the app. */
  link?: string;
  /** The photos of the share that launches the app. */
  share?: PhotoFile[];
}

function toSharedFiles(photos: PhotoFile[]) {
  return photos.map(({ mimeType, buffer }) => ({
    mimeType,
    uri: `data:${mimeType};base64,${buffer.toString("base64")}`,
  }));
}

/** One installation of the app: a browser context with its own storage. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly session: CDPSession,
    private readonly server: Pick<Server, "apiUrl" | "webUrl">,
    private readonly fontScale?: number,
  ) {
    // setOffline intercepts the app's own files, which a phone has installed, to serve them here.
    session.on("Fetch.requestPaused", async ({ requestId, request }) => {
      const response = await fetch(request.url);
      await session.send("Fetch.fulfillRequest", {
        requestId,
        responseCode: response.status,
        responseHeaders: [...response.headers].map(([name, value]) => ({ name, value })),
        body: Buffer.from(await response.arrayBuffer()).toString("base64"),
      });
    });
  }

  /** Cold-starts the app with its stored data, also while offline. */
  async launch({ link, share, skipsImagePrefetch }: LaunchOptions = {}) {
    const options: PreviewOptions = {
      apiUrl: this.server.apiUrl,
      fontScale: this.fontScale,
      skipsImagePrefetch,
      initialUrl: link,
      initialShare: share && toSharedFiles(share),
    };
    // Init scripts run in the order of their addition, so the latest options apply.
    await this.page.addInitScript((value) => (window.previewOptions = value), options);
    await this.page.goto(this.server.webUrl);
    await this.page.getByRole("button").first().waitFor({ timeout: 30_000 });
  }

  async setOffline(isOffline: boolean) {
    const patterns = [{ urlPattern: `${this.server.webUrl}/*` }];
    await this.session.send("Fetch.enable", { patterns });
    await this.page.context().setOffline(isOffline);
    // NetInfo listens to this event, which Chromium's emulation does not always dispatch.
    await this.page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
  }

  setForeground(isForeground: boolean) {
    return this.page.evaluate((value) => window.preview.setForeground(value), isForeground);
  }

  openLink(url: string) {
    return this.page.evaluate((value) => window.preview.emitLink(value), url);
  }

  sharePhotos(photos: PhotoFile[]) {
    return this.page.evaluate((files) => window.preview.emitShare(files), toSharedFiles(photos));
  }

  /** Waits for the scanner and shows it one frame with a QR code that holds `data`. */
  async scan(data: string) {
    await this.page.getByTestId("qr-scanner").waitFor();
    await this.page.evaluate((value) => window.preview.emitScan(value), data);
  }

  emitPush(message: PushMessage) {
    return this.page.evaluate((value) => window.preview.emitPush(value), message);
  }

  /** Taps `button`, which opens the photo library, and chooses `photos`. */
  async pickPhotos(button: Locator, photos: PhotoFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    await chooser.setFiles(photos);
  }

  getSharedTexts() {
    return this.page.evaluate(() => window.preview.sharedTexts);
  }

  /** Taps `button` and returns the file that the app then passes to the share sheet. */
  async receiveSharedFile(button: Locator) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: 60_000 }),
      button.click(),
    ]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, content: readFileSync(path) };
  }

  swipe(target: Locator, distance: { x?: number; y?: number }) {
    return dispatchSwipe(this.session, target, distance);
  }

  pinch(target: Locator, scale: number) {
    return dispatchPinch(this.session, target, scale);
  }
}
