from http import HTTPStatus

from lunchbell.error_bodies import InvalidCodeBody, InvalidCodeReason, LastManagerBody
from lunchbell.errors import ApiError, ConflictError


class InvalidCodeError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, reason: InvalidCodeReason, message: str) -> None:
        super().__init__(InvalidCodeBody(message=message, reason=reason))


class LastManagerError(ConflictError):
    def __init__(self) -> None:
        super().__init__(LastManagerBody(message="The last manager cannot be demoted or deleted"))
