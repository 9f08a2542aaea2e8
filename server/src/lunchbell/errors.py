"""Errors that become HTTP responses. Each package subclasses `ApiError` for its own."""

from http import HTTPStatus
from typing import ClassVar

from lunchbell import error_bodies as bodies


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(self, body: bodies.ErrorBody, headers: dict[str, str] | None = None) -> None:
        super().__init__(body.message)
        self.body = body
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str = "The bearer token is missing, invalid or expired") -> None:
        super().__init__(bodies.UnauthorizedBody(message=message), {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN

    def __init__(self, message: str) -> None:
        super().__init__(bodies.ForbiddenBody(message=message))


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__(bodies.NotFoundBody(message=message))


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED

    def __init__(self, headers: dict[str, str]) -> None:
        message = "The path does not support this HTTP method"
        super().__init__(bodies.MethodNotAllowedBody(message=message), headers)


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str) -> None:
        super().__init__(bodies.PayloadTooLargeBody(message=message))


class UnprocessableError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidRequestError(UnprocessableError):
    def __init__(self, messages_by_field: dict[str, str]) -> None:
        """The keys of `messages_by_field` are camelCase dotted paths: `lines.0.quantity`."""
        fields = [
            bodies.InvalidField(field=field, message=message)
            for field, message in messages_by_field.items()
        ]
        message = "; ".join(f"{field.field}: {field.message}" for field in fields)
        super().__init__(bodies.InvalidRequestBody(message=message, fields=fields))


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(
            bodies.RateLimitedBody(message=message, retry_after_seconds=retry_after_seconds),
            {"Retry-After": str(retry_after_seconds)},
        )


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__(bodies.DatabaseUnavailableBody(message="The database is unavailable"))


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, object]]:
    """Build the `responses` argument of a route or router that can answer with `status_codes`."""
    # An explicit description, because the default one differs between Python versions.
    return {
        status_code: {"model": bodies.ApiErrorBody, "description": "Error"}
        for status_code in status_codes
    }
