"""The API's error type and the handlers that render every failure as `{code, detail}`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, TypeVar

import structlog
from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, ValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from pullsheet.schemas import Schema

Model = TypeVar("Model", bound=BaseModel)

logger = structlog.get_logger()

MAX_REPORTED_VIOLATION_COUNT = 5
HTTP_ERROR_CODES = {
    400: "malformed_request",
    401: "invalid_token",
    # Not "not_found": the app discards its data for an entity that does not exist.
    404: "unknown_route",
    405: "method_not_allowed",
    413: "request_too_large",
}
# asyncpg raises OSError and PostgresError unwrapped while it connects.
OUTAGE_ERRORS = (OSError, PostgresError, exc.DBAPIError, exc.TimeoutError)


class ErrorResponse(Schema):
    code: str
    detail: str


class ApiError(Exception):
    """A refusal. Clients branch on `code`; `detail` is for developers."""

    def __init__(
        self,
        status_code: int,
        code: str,
        detail: str,
        *,
        headers: Mapping[str, str] | None = None,
        extra_fields: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.code = code
        self.detail = detail
        self.headers = headers
        self.extra_fields = extra_fields or {}

    def to_response(self) -> JSONResponse:
        body = {"code": self.code, "detail": self.detail, **self.extra_fields}
        return JSONResponse(body, self.status_code, self.headers)


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that lists `status_codes` in the OpenAPI file."""
    return {
        status_code: {"model": ErrorResponse, "description": HTTPStatus(status_code).phrase}
        for status_code in status_codes
    }


def validate_request(model: type[Model], values: dict[str, Any]) -> Model:
    """Validate `values` that FastAPI has not read, and fail as FastAPI would."""
    try:
        return model.model_validate(values)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def render_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def render_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "http_error")
        return ApiError(error.status_code, code, error.detail, headers=error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def render_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected values are left out: they can be passwords.
        detail = "; ".join(
            f"{'.'.join(map(str, violation['loc']))}: {violation['msg']}"
            for violation in error.errors()[:MAX_REPORTED_VIOLATION_COUNT]
        )
        encodable_detail = detail.encode(errors="backslashreplace").decode()
        return ApiError(422, "invalid_input", encodable_detail).to_response()

    async def render_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("backing_service_failed", exc_info=error)
        detail = "The database or the media storage failed; retry the request."
        return ApiError(503, "service_unavailable", detail).to_response()

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, render_outage)

    @app.exception_handler(Exception)
    async def render_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "Unexpected server error.").to_response()
