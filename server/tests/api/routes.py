"""One valid request for every route, with the callers to whom the route is denied.

A `$name` in a path or a JSON value is replaced from the `placeholders` fixture.
"""

from dataclasses import dataclass

from tests.factories import build_order_request
from tests.menu.helpers import build_image

CALLERS = ("guest", "student", "other_student", "staff", "manager")

# Each policy maps the callers that it denies to the status that they get.
ANYONE = {}
SIGNED_IN = {"guest": 401}
STAFF = SIGNED_IN | {"student": 403, "other_student": 403}
MANAGER = STAFF | {"staff": 403}
ORDER_OWNER = {"guest": 404, "other_student": 404, "staff": 404, "manager": 404}

NAMES = {"firstName": "Alex", "lastName": "Kim"}
ORDER = build_order_request(
    lines=[{"menuItemId": "$item", "quantity": 1, "unitPriceCents": 350}],
    mealPeriod="snack",
    specialRequest="Extra crispy",
    pickupSlotStart="10:00",
    confirmPriceChange=True,
    confirmedTotalCents=350,
)
BULK_ACTION = {
    "action": "cancel",
    "orders": [{"id": "$received_order", "expectedStatus": "received"}],
    "reason": "Oven failure",
}
ITEM = {
    "categoryId": "$category",
    "name": "Brownie",
    "description": "With walnuts",
    "priceCents": 200,
    "mealPeriods": ["lunch"],
    "allergens": ["tree_nuts"],
    "calories": 300,
    "dailyStock": 20,
    "illustration": "cookie",
}
WINDOW = {
    "orderOpen": "06:00",
    "orderCutoff": "11:00",
    "pickupStart": "12:00",
    "pickupEnd": "12:30",
    "slotMinutes": 5,
    "slotCapacity": 50,
}
SPECIAL = {"menuItemId": "$item", "note": "With a salad"}
MEMBER = {"email": "alex@caterer.example", "role": "staff"} | NAMES
DATES = {"startDate": "2027-01-12", "endDate": "2027-01-13"}
MENU_FILE = b"Name,Category,Price\nMilk,Drinks,1.00"


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    policy: dict
    json: dict | None = None
    params: dict | None = None
    files: dict | None = None

    def __str__(self):
        return f"{self.method} {self.path}"


ROUTES = [
    Route("GET", "/openapi.json", ANYONE),
    Route("GET", "/health", ANYONE),
    Route("HEAD", "/health", ANYONE),
    Route("GET", "/menu", ANYONE),
    Route("GET", "/photos/$photo/$photo_size", ANYONE),
    Route("GET", "/availability", ANYONE),
    Route("POST", "/auth/register", ANYONE, {"email": "alex@westview.example"} | NAMES),
    Route("POST", "/auth/code", ANYONE, {"email": "maya@westview.example"}),
    Route("POST", "/auth/verify", ANYONE, {"email": "$unverified_email", "code": "$sign_in_code"}),
    Route("POST", "/auth/signout", SIGNED_IN),
    Route("GET", "/account", SIGNED_IN),
    Route("DELETE", "/account", SIGNED_IN),
    Route("POST", "/orders", ANYONE, ORDER),
    Route("GET", "/orders/mine", ANYONE),
    Route("POST", "/orders/$received_order/cancel", ORDER_OWNER),
    Route("GET", "/staff/orders", STAFF, params={"serviceDate": "2027-01-13"}),
    Route("GET", "/staff/orders/unfinished", STAFF),
    Route("POST", "/staff/orders/bulk", STAFF, BULK_ACTION),
    Route("GET", "/staff/orders/$received_order", STAFF),
    Route("POST", "/staff/orders/$received_order/advance", STAFF, {"expectedStatus": "received"}),
    Route("POST", "/staff/orders/$received_order/cancel", STAFF, {"reason": "Oven failure"}),
    Route("POST", "/staff/orders/$ready_order/paid", STAFF, {"paymentMethod": "card"}),
    Route("POST", "/staff/orders/$ready_order/no-show", STAFF),
    Route("GET", "/staff/menu", STAFF),
    Route("PUT", "/staff/items/$item/sold-out", STAFF, {"soldOut": True}),
    Route("POST", "/staff/items", MANAGER, ITEM),
    Route("PATCH", "/staff/items/$item", MANAGER, ITEM),
    Route("DELETE", "/staff/items/$item", MANAGER),
    Route("GET", "/staff/items/$item/specials", MANAGER),
    Route("PUT", "/staff/items/$item/photo", MANAGER, files={"file": build_image()}),
    Route("DELETE", "/staff/items/$item/photo", MANAGER),
    Route("POST", "/staff/categories", MANAGER, {"name": "Desserts"}),
    Route("PUT", "/staff/categories/order", MANAGER, {"categoryIds": ["$category"]}),
    Route("PATCH", "/staff/categories/$category", MANAGER, {"name": "Desserts"}),
    Route("DELETE", "/staff/categories/$category", MANAGER),
    Route("GET", "/staff/specials/$week_start", MANAGER),
    Route("POST", "/staff/specials/$week_start/copy-previous-week", MANAGER),
    Route("PUT", "/staff/specials/$week_start/$weekday", MANAGER, SPECIAL),
    Route("DELETE", "/staff/specials/$week_start/$weekday", MANAGER),
    Route("POST", "/staff/menu/import", MANAGER, files={"file": MENU_FILE}),
    Route("GET", "/staff/menu/export", MANAGER),
    Route("PUT", "/staff/windows/$period", MANAGER, WINDOW),
    Route("GET", "/staff/closed-days", MANAGER),
    Route("POST", "/staff/closed-days", MANAGER, DATES | {"reason": "Snow"}),
    Route("DELETE", "/staff/closed-days/$closed_day", MANAGER),
    Route("GET", "/staff/ordering-settings", MANAGER),
    Route("PATCH", "/staff/ordering-settings", MANAGER, {"paused": True}),
    Route("GET", "/staff/members", MANAGER),
    Route("POST", "/staff/members", MANAGER, MEMBER),
    Route("PATCH", "/staff/members/$member", MANAGER, {"role": "staff"}),
    Route("DELETE", "/staff/members/$member", MANAGER),
    Route("GET", "/staff/reports/sales", MANAGER, params=DATES),
    Route("GET", "/staff/reports/orders", MANAGER, params=DATES),
]
