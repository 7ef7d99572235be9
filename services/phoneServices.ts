import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { Appearance } from "react-native";

import { appState } from "~/services/appState";
import { files } from "~/services/files";
import { imageCache } from "~/services/imageCache";
import { links } from "~/services/links";
import { createNetworkMonitor } from "~/services/network";
import { push } from "~/services/push";
import { QrScanner } from "~/services/QrScanner";
import { secureStore } from "~/services/secureStore";
import { shareIntents } from "~/services/shareIntents";
import { sharing } from "~/services/sharing";
import type { Services } from "~/services/types";

export function createPhoneServices(apiUrl: string): Services {
  const baseUrl = apiUrl.trim().replace(/\/+$/, "");
  return {
    apiUrl: baseUrl,
    secureStore,
    keyValueStore: AsyncStorage,
    databases: { open: openDatabaseAsync, delete: deleteDatabaseAsync },
    files,
    network: createNetworkMonitor(baseUrl),
    appState,
    generateId: randomUUID,
    imageCache,
    sharing,
    shareIntents,
    links,
    QrScanner,
    push,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  };
}
