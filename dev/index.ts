import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "~/app/App";
import { createBrowserServices } from "~/dev/browser/services";
import { createPhoneServices } from "~/services/phoneServices";
import type { Services } from "~/services/types";

/** Returns the URL of the development API, which runs on the same computer as Metro. */
function getApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

function registerApp(services: Services): void {
  registerRootComponent(() => createElement(App, { services }));
}

if (Platform.OS === "web") {
  void createBrowserServices(getApiUrl(window.location.hostname)).then(registerApp);
} else {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  registerApp(createPhoneServices(getApiUrl(hostname)));
}
