import type { ConfigContext } from "expo/config";

import getReleaseConfig from "~/app.config";

const CONTEXT = { config: { name: "Pullsheet" } } as ConfigContext;

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

it.each(["", "http://api.example.com"])("fails a release build with the API URL %p", (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(() => getReleaseConfig(CONTEXT)).toThrow("EXPO_PUBLIC_API_URL must be");
});

it("accepts an HTTPS API URL", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com";

  expect(getReleaseConfig(CONTEXT)).toEqual({ name: "Pullsheet" });
});
