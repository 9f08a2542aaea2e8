from collections.abc import Iterable
from uuid import UUID

from lunchbell import error_bodies as bodies
from lunchbell.errors import ConflictError, UnprocessableError


class DuplicateNameError(ConflictError):
    def __init__(self, name: str) -> None:
        super().__init__(bodies.DuplicateNameBody(message=f"name ({name}) is already in use"))


class CategoryNotEmptyError(ConflictError):
    def __init__(self, category_id: UUID) -> None:
        message = f"Category {category_id} still has items"
        super().__init__(bodies.CategoryNotEmptyBody(message=message))


class InvalidImageError(UnprocessableError):
    """The app shows `message` to the manager."""

    def __init__(self, message: str) -> None:
        super().__init__(bodies.InvalidImageBody(message=message))


class InvalidMenuFileError(UnprocessableError):
    """The app shows `message` to the manager."""

    def __init__(self, message: str, *, missing_columns: Iterable[str] = ()) -> None:
        super().__init__(
            bodies.InvalidMenuFileBody(message=message, missing_columns=list(missing_columns))
        )
