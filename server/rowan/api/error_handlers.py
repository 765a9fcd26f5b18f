"""Gives every error response the shape of ErrorResponse."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from rowan.errors import ApiError
from rowan.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)

_FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "required",
    "string_too_long": "too_long",
    "too_long": "too_long",
}


def build_error_response(
    status: int,
    code: str,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors or {})
    return JSONResponse(body.model_dump(), status_code=status, headers=headers)


def _get_field_path(issue: Mapping[str, Any]) -> str:
    source, *path = issue["loc"]
    return ".".join(str(part) for part in path) or source


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(
            error.status, error.code, error.message, error.field_errors, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        issues = {_get_field_path(issue): issue for issue in error.errors()}
        field_errors = {
            path: _FIELD_CODES_BY_PYDANTIC_TYPE.get(issue["type"], "invalid")
            for path, issue in issues.items()
        }
        message = "; ".join(f"{path}: {issue['msg']}" for path, issue in issues.items())
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message, field_errors
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "storage_unavailable",
            "The database is busy or cannot be written; nothing was changed.",
        )

    # Starlette re-raises the exception after this response, so that the server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Unexpected server error."
        )
