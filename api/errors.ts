/** `refused` is an answer from our API; a proxy's or captive portal's answer is `unreachable`. */
export type ApiErrorKind = "unreachable" | "timeout" | "refused";

export class ApiError extends Error {
  /** The API's error code, or the kind if the API did not answer. */
  readonly code: string;

  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
    readonly body: Record<string, unknown> = {},
  ) {
    const code = typeof body.code === "string" ? body.code : kind;
    super(`API request failed with code=${code}, status=${status}`);
    this.code = code;
  }
}

/** A failure on the phone that has a message of its own. */
export class LocalError extends Error {
  constructor(
    readonly code: "storage_full" | "changes_waiting" | "file_missing",
    options?: ErrorOptions,
  ) {
    super(`Operation failed with code=${code}`, options);
  }
}

export function createResponseError(status: number, body: unknown): ApiError {
  if (typeof body === "object" && body !== null && "code" in body && "detail" in body) {
    // A misconfigured proxy causes unknown routes, which say nothing about the user's data.
    return body.code === "unknown_route"
      ? new ApiError("unreachable", status)
      : new ApiError("refused", status, body);
  }
  if (status === 413) {
    return new ApiError("refused", status, { code: "too_large" });
  }
  return new ApiError("unreachable", status);
}

export function isRefusal(error: unknown, ...statuses: number[]): error is ApiError {
  return (
    error instanceof ApiError && error.kind === "refused" && statuses.includes(error.status ?? 0)
  );
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError || error instanceof LocalError ? error.code : "unknown";
}
