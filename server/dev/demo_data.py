"""The files of the repository's dev/demo-data/, which the app's in-memory server reads too."""

from pathlib import Path
from typing import TypeVar
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from lunchbell.accounts.models import Role
from lunchbell.accounts.schemas import UserProfile
from lunchbell.menu.models import Allergen, DietaryTag
from lunchbell.orders.models import OrderStatus, PaymentMethod
from lunchbell.schedule.models import MealPeriod
from lunchbell.schedule.schemas import MealWindow
from lunchbell.schemas import ApiModel

DEMO_DATA_DIRECTORY = Path(__file__).parents[2] / "dev" / "demo-data"

Content = TypeVar("Content")


class DemoSchool(ApiModel):
    name: str
    email_domain: str
    time_zone: ZoneInfo
    windows: list[MealWindow]


class DemoUser(UserProfile):
    role: Role


class DemoLogins(ApiModel):
    sign_in_code: str
    users: list[DemoUser]


class DemoItem(ApiModel):
    name: str
    description: str
    price_cents: int
    meal_periods: list[MealPeriod]
    illustration: str
    allergens: list[Allergen] | None
    dietary_tags: list[DietaryTag]
    calories: int | None
    daily_stock: int | None
    sold_out: bool
    special_only: bool


class DemoCategory(ApiModel):
    name: str
    items: list[DemoItem]


class DemoSpecial(ApiModel):
    weekday: int
    item_name: str
    note: str


class DemoMenu(ApiModel):
    categories: list[DemoCategory]
    specials: list[DemoSpecial]


class DemoOrderLine(ApiModel):
    item_name: str
    quantity: int = 1


class DemoOrder(ApiModel):
    first_name: str
    last_name: str
    meal_period: MealPeriod
    payment_method: PaymentMethod
    status: OrderStatus
    special_request: str = ""
    lines: list[DemoOrderLine]
    user_email: str | None = None
    is_ready_late: bool = False
    is_payment_recorded: bool = True


def load_demo_file(file_name: str, content_type: type[Content]) -> Content:
    return TypeAdapter(content_type).validate_json((DEMO_DATA_DIRECTORY / file_name).read_bytes())


SCHOOL = load_demo_file("school.json", DemoSchool)
LOGINS = load_demo_file("logins.json", DemoLogins)
MENU = load_demo_file("menu.json", DemoMenu)
TODAYS_ORDERS = load_demo_file("orders.json", list[DemoOrder])
