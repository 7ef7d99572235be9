import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { createEmitter } from "~/dev/emitter";
import { createFakePushService } from "~/dev/fakePushService";
import type { PushMessage, QrScannerProps, Services, SharedFile } from "~/services/types";

/** What the operating system hands to the app at a cold start. */
export interface LaunchOptions {
  initialUrl?: string;
  initialShare?: SharedFile[];
}

export interface DeviceEvents {
  emitLink(url: string): void;
  emitShare(files: SharedFile[]): void;
  emitScan(data: string): void;
  emitScannerFailure(): void;
  emitPush(message: PushMessage): void;
  setForeground(isForeground: boolean): void;
}

type EventServices = Pick<
  Services,
  "links" | "shareIntents" | "QrScanner" | "push" | "appState" | "setColorScheme"
>;

/** Returns stand-ins for the services that deliver device events, and functions that emit them. */
export function createEventStandIns({ initialUrl, initialShare }: LaunchOptions): {
  services: EventServices;
  events: DeviceEvents;
} {
  const links = createEmitter<string>();
  const shares = createEmitter<SharedFile[]>();
  const scans = createEmitter<string>();
  const scannerFailures = createEmitter<void>();
  const foregroundChanges = createEmitter<boolean>();
  const push = createFakePushService();
  let pendingShare = initialShare;
  let isForeground = true;

  function QrScanner({ onScan, onMountError, style }: QrScannerProps): ReactElement {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    useEffect(() => scannerFailures.subscribe(() => onMountError?.()), [onMountError]);
    return <View testID="qr-scanner" style={[{ backgroundColor: "#2B2723" }, style]} />;
  }

  return {
    services: {
      links: { getInitialUrl: async () => initialUrl ?? null, subscribe: links.subscribe },
      shareIntents: {
        subscribe: (listener) => {
          if (pendingShare) {
            listener(pendingShare);
            pendingShare = undefined;
          }
          return shares.subscribe(listener);
        },
      },
      QrScanner,
      push,
      appState: { isForeground: () => isForeground, subscribe: foregroundChanges.subscribe },
      // Only a phone has native views, and reports the new scheme back as an event.
      setColorScheme: () => {},
    },
    events: {
      emitLink: links.emit,
      emitShare: shares.emit,
      emitScan: scans.emit,
      emitScannerFailure: scannerFailures.emit,
      emitPush: push.emit,
      setForeground: (value) => {
        isForeground = value;
        foregroundChanges.emit(value);
      },
    },
  };
}
