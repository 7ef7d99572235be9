import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createPhoneServices } from "~/services/phoneServices";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const API_URL = "https://api.example.com";

it("removes a trailing slash from the API's URL", () => {
  expect(createPhoneServices(`${API_URL}/`).apiUrl).toBe(API_URL);
});

it("reads several stored values at once", async () => {
  const { keyValueStore } = createPhoneServices(API_URL);
  await keyValueStore.setItem("key", "value");

  expect(await keyValueStore.multiGet(await keyValueStore.getAllKeys())).toEqual([
    ["key", "value"],
  ]);
});

it("opens a database by name", async () => {
  await createPhoneServices(API_URL).databases.open("replica.db");

  expect(openDatabaseAsync).toHaveBeenCalledWith("replica.db");
});

it("deletes a database by name", async () => {
  await createPhoneServices(API_URL).databases.delete("replica.db");

  expect(deleteDatabaseAsync).toHaveBeenCalledWith("replica.db");
});
