import type { DeviceEvents, LaunchOptions } from "~/dev/eventStandIns";

/** Distinguishes the secure store's keys from AsyncStorage's, which are in localStorage too. */
export const SECURE_KEY_PREFIX = "secure:";

export interface PreviewOptions extends LaunchOptions {
  apiUrl?: string;
  /** A phone prefetches images off the JavaScript thread, where they disturb no measurement. */
  skipsImagePrefetch?: boolean;
  /** The emulated text size setting, where 2 is 200%. */
  fontScale?: number;
}

export interface PreviewControls extends DeviceEvents {
  sharedTexts: string[];
}

declare global {
  interface Window {
    /** Set by a test before the app loads. */
    previewOptions?: PreviewOptions;
    /** Lets a test, or a developer in the browser console, act as the phone. */
    preview: PreviewControls;
  }
}
