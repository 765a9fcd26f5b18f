"""Errors that reach the client as {code, message, field_errors}. The app translates `code`."""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "The bearer token is missing, invalid or revoked.")
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, entity_name: str, code: str = "not_found") -> None:
        super().__init__(code, f"{entity_name} not found.")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status = HTTPStatus.GONE


class UnprocessableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(UnprocessableError):
    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__("validation_failed", message, {field: code})


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Too many requests; retry in {retry_after_seconds} s.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
