import * as ExpoSecureStore from "expo-secure-store";

import { secureStore } from "~/services/secureStore";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

it("returns a stored value", async () => {
  await secureStore.setItem("token", "secret");

  expect(await secureStore.getItem("token")).toBe("secret");
});

it("returns null for a removed value", async () => {
  await secureStore.setItem("token", "secret");

  await secureStore.removeItem("token");

  expect(await secureStore.getItem("token")).toBeNull();
});

it("keeps values from being restored to another phone", async () => {
  await secureStore.setItem("token", "secret");

  expect(ExpoSecureStore.setItemAsync).toHaveBeenLastCalledWith("token", "secret", {
    keychainAccessible: "this device only",
  });
});
