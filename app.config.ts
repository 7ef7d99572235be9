import type { ConfigContext, ExpoConfig } from "expo/config";

/** Returns app.json unchanged, after checking the setting that a release build depends on. */
export default function getReleaseConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  // A development build loads its bundle from `npm run dev`, which supplies the address.
  if (process.env.NODE_ENV !== "development" && !apiUrl.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the https:// address of the API, but is "${apiUrl}". ` +
        "For development, use `npm run dev`.",
    );
  }
  return config;
}
