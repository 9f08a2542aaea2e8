from datetime import date
from typing import NamedTuple

from lunchbell.errors import InvalidRequestError

PAGE_SIZE = 20
CURSOR_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}_[0-9]{1,9}$"


class OrderCursor(NamedTuple):
    """The sort key of a page's first order."""

    service_date: date
    order_number: int


def format_cursor(cursor: OrderCursor) -> str:
    return f"{cursor.service_date}_{cursor.order_number}"


def parse_cursor(text: str) -> OrderCursor:
    try:
        service_date, order_number = text.split("_")
        return OrderCursor(date.fromisoformat(service_date), int(order_number))
    except ValueError as error:
        raise InvalidRequestError({"cursor": "must be the nextCursor of a page"}) from error
