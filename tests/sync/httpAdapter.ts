import { AxiosError, type AxiosAdapter } from "axios";

import type { HttpHeaders, UploadResponse } from "~/services/types";

export interface HttpRequest {
  method: string;
  url: URL;
  headers: HttpHeaders;
  body?: string | FormData;
  signal?: AbortSignal;
}

/** Rejects on a network error, and with a `TimeoutError` on a timeout. */
export type Transport = (request: HttpRequest) => Promise<UploadResponse>;

export const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: "<html>Accept the terms</html>" };

export function createTimeoutError(): Error {
  return Object.assign(new Error("The request timed out"), { name: "TimeoutError" });
}

/** Lets axios send through the same `transport` as photo uploads, so that faults affect both. */
export function createHttpAdapter(transport: Transport): AxiosAdapter {
  return async (config) => {
    const url = new URL(`${config.baseURL}${config.url}`);
    for (const [name, value] of Object.entries(config.params ?? {})) {
      if (value !== null) {
        url.searchParams.set(name, String(value));
      }
    }
    const { status, body } = await transport({
      method: (config.method ?? "get").toUpperCase(),
      url,
      headers: config.headers.toJSON(true) as HttpHeaders,
      body: config.data,
      signal: config.signal as AbortSignal | undefined,
    }).catch((error: Error) => {
      const code = error.name === "TimeoutError" ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      throw new AxiosError(error.message, code, config);
    });
    const response = { status, statusText: "", data: body, headers: {}, config };
    if (status >= 300) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
