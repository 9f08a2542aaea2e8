from enum import StrEnum


class EventType(StrEnum):
    CONNECTED = "connected"
    MENU = "menu"
    AVAILABILITY = "availability"
    MY_ORDERS = "my_orders"
    STAFF_ORDERS = "staff_orders"
    ACCOUNT = "account"
