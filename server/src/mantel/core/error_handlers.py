"""Renders every failure as `{code, message, fieldErrors?}`."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from mantel.core import errors
from mantel.core.errors import DomainError

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 50

STATUS_BY_ERROR_CLASS = {
    errors.AuthenticationError: 401,
    errors.PermissionDeniedError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.PayloadTooLargeError: 413,
    errors.InvalidInputError: 422,
    errors.RateLimitError: 429,
}

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "too_short": "too_short",
    "too_long": "too_long",
    "greater_than_equal": "out_of_range",
    "less_than_equal": "out_of_range",
}


def build_error_response(status_code: int, error: DomainError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, **error.details}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    return JSONResponse(jsonable_encoder(body), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        status_code = next(
            status_code
            for error_class, status_code in STATUS_BY_ERROR_CLASS.items()
            if isinstance(error, error_class)
        )
        return build_error_response(status_code, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = {}
        messages = []
        for item in error.errors()[:MAX_FIELD_ERROR_COUNT]:
            source, *path = item["loc"]
            field_name = ".".join(map(str, path)) or source
            field_errors[field_name] = FIELD_CODE_BY_PYDANTIC_TYPE.get(item["type"], "invalid")
            messages.append(f"{field_name}: {item['msg']}")
        return build_error_response(
            422, DomainError("validation_failed", "; ".join(messages), field_errors=field_errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        # The standard library's name for 413 differs between Python versions.
        code = "payload_too_large" if status == 413 else status.name.lower()
        response = build_error_response(status, DomainError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed with %s", type(error.orig).__name__)
        return build_error_response(
            503, DomainError("service_unavailable", "The database is unavailable")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, DomainError("internal_error", "Unhandled server error"))
