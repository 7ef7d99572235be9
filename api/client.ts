import {
  AxiosError,
  create,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from "axios";

import { ApiError, createResponseError, isRefusal } from "~/api/errors";
import { REQUEST_TIMEOUT_MS } from "~/constants/limits";
import type { HttpHeaders } from "~/services/types";

interface ApiClientOptions {
  baseUrl: string;
  headers?: HttpHeaders;
  signal?: AbortSignal;
  adapter?: AxiosAdapter;
  onUnauthorized?: () => void;
}

/** Rejects a captive portal's page, which arrives with status 200 and is not JSON. */
function requireApiResponse(response: AxiosResponse<unknown>): AxiosResponse {
  const isJson = typeof response.data === "object";
  const isEmptyOnPurpose = response.status !== 200 && !response.data;
  if (!isJson && !isEmptyOnPurpose) {
    throw new ApiError("unreachable", response.status);
  }
  return response;
}

function convertAxiosError(error: AxiosError): ApiError {
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  return new ApiError(error.code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable");
}

/** Returns a client whose requests reject with an `ApiError` only. */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const client = create({
    baseURL: options.baseUrl,
    headers: options.headers,
    signal: options.signal,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(requireApiResponse, (axiosError: AxiosError) => {
    const error = convertAxiosError(axiosError);
    if (isRefusal(error, 401)) {
      options.onUnauthorized?.();
    }
    throw error;
  });
  return client;
}
