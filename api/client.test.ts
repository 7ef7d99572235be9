import { createApiClient } from "~/api/client";
import {
  CAPTIVE_PORTAL_RESPONSE,
  createHttpAdapter,
  createTimeoutError,
  type Transport,
} from "~/tests/sync/httpAdapter";

function sendRequest(transport: Transport) {
  const adapter = createHttpAdapter(transport);
  return createApiClient({ baseUrl: "https://api.example.com", adapter }).get("/me");
}

it("times out after 15 seconds", () => {
  expect(createApiClient({ baseUrl: "https://api.example.com" }).defaults.timeout).toBe(15_000);
});

it.each([
  ["timeout", createTimeoutError()],
  ["unreachable", new Error("Network request failed")],
])("reports a failed connection as %s", async (kind, error) => {
  await expect(sendRequest(() => Promise.reject(error))).rejects.toMatchObject({
    kind,
    code: kind,
  });
});

it.each([
  ["a captive portal's page", CAPTIVE_PORTAL_RESPONSE],
  ["an empty 200", { status: 200, body: "" }],
  ["a proxy's error", { status: 502, body: "Bad Gateway" }],
  ["an unknown route", { status: 404, body: '{"code":"unknown_route","detail":"Not Found"}' }],
  ["a gateway's JSON", { status: 403, body: '{"message":"Forbidden"}' }],
])("reports %s as unreachable", async (_, response) => {
  await expect(sendRequest(async () => response)).rejects.toMatchObject({ kind: "unreachable" });
});

it("reports the API's refusal with its status, code and fields", async () => {
  const body = { code: "sole_admin", detail: "", productionNames: ["Night Shift"] };

  const request = sendRequest(async () => ({ status: 409, body: JSON.stringify(body) }));

  await expect(request).rejects.toMatchObject({
    kind: "refused",
    status: 409,
    code: "sole_admin",
    body,
  });
});

it("accepts a 204 without a body", async () => {
  await expect(sendRequest(async () => ({ status: 204, body: "" }))).resolves.toMatchObject({
    status: 204,
  });
});
