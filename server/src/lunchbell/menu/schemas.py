from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, StrictBool

from lunchbell.menu.models import Allergen, DietaryTag
from lunchbell.menu.names import collapse_whitespace
from lunchbell.schedule.models import MealPeriod
from lunchbell.schedule.schemas import MealWindow
from lunchbell.schemas import ApiModel, BoundedDate, NormalizedText, PriceCents

MAX_NAME_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 500
MAX_CALORIES = 5000
MAX_DAILY_STOCK = 9999
ILLUSTRATION_PATTERN = r"^[a-z_]{1,40}$"

EnumT = TypeVar("EnumT", bound=StrEnum)


def normalize_members(members: list[EnumT]) -> list[EnumT]:
    """Deduplicate `members` and put them in declaration order, so that equal sets compare equal."""
    if not members:
        return []
    enum_class = type(members[0])
    return [member for member in enum_class if member in members]


def normalize_line_breaks(text: str) -> str:
    return "\n".join(text.splitlines())


def validate_week_start(day: date) -> date:
    if day.weekday() != 0:
        raise ValueError(f"weekStart ({day}) must be a Monday")
    return day


MenuName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(collapse_whitespace),
    NormalizedText,
]
Description = Annotated[
    str,
    Field(max_length=MAX_DESCRIPTION_LENGTH),
    AfterValidator(normalize_line_breaks),
    NormalizedText,
]
MealPeriods = Annotated[list[MealPeriod], Field(min_length=1), AfterValidator(normalize_members)]
Allergens = Annotated[list[Allergen], AfterValidator(normalize_members)]
DietaryTags = Annotated[list[DietaryTag], AfterValidator(normalize_members)]
Calories = Annotated[int, Field(ge=0, le=MAX_CALORIES, strict=True)]
DailyStock = Annotated[int, Field(ge=0, le=MAX_DAILY_STOCK, strict=True)]
Illustration = Annotated[str, Field(pattern=ILLUSTRATION_PATTERN)]
WeekStart = Annotated[BoundedDate, AfterValidator(validate_week_start)]


class Category(ApiModel):
    id: UUID
    name: str
    sort_order: int
    active: bool
    illustration: str | None


class CategoryCreate(ApiModel):
    name: MenuName
    active: StrictBool = True
    illustration: Illustration | None = None


class CategoryUpdate(ApiModel):
    """Only the fields that are sent change."""

    name: MenuName | MISSING = MISSING
    active: StrictBool | MISSING = MISSING
    illustration: Illustration | MISSING | None = MISSING


class CategoryOrderUpdate(ApiModel):
    category_ids: list[UUID]


class MenuItem(ApiModel):
    id: UUID
    category_id: UUID
    name: str
    description: str
    price_cents: int
    meal_periods: list[MealPeriod]
    sold_out: bool
    active: bool
    special_only: bool
    allergens: list[Allergen] | None
    dietary_tags: list[DietaryTag]
    calories: int | None
    daily_stock: int | None
    illustration: str | None
    photo_id: UUID | None
    updated_at: datetime


class MenuItemCreate(ApiModel):
    category_id: UUID
    name: MenuName
    description: Description = ""
    price_cents: PriceCents
    meal_periods: MealPeriods
    sold_out: StrictBool = False
    active: StrictBool = True
    special_only: StrictBool = False
    allergens: Allergens | None = None
    dietary_tags: DietaryTags = Field(default_factory=list)
    calories: Calories | None = None
    daily_stock: DailyStock | None = None
    illustration: Illustration | None = None


class MenuItemUpdate(ApiModel):
    """Only the fields that are sent change, and null clears a nullable field."""

    category_id: UUID | MISSING = MISSING
    name: MenuName | MISSING = MISSING
    description: Description | MISSING = MISSING
    price_cents: PriceCents | MISSING = MISSING
    meal_periods: MealPeriods | MISSING = MISSING
    sold_out: StrictBool | MISSING = MISSING
    active: StrictBool | MISSING = MISSING
    special_only: StrictBool | MISSING = MISSING
    allergens: Allergens | MISSING | None = MISSING
    dietary_tags: DietaryTags | MISSING = MISSING
    calories: Calories | MISSING | None = MISSING
    daily_stock: DailyStock | MISSING | None = MISSING
    illustration: Illustration | MISSING | None = MISSING


class SoldOutUpdate(ApiModel):
    sold_out: StrictBool


class WeeklySpecial(ApiModel):
    id: UUID
    week_start: date
    weekday: int
    menu_item_id: UUID
    note: str


class WeeklySpecialUpdate(ApiModel):
    menu_item_id: UUID
    note: Annotated[str, Field(max_length=80), NormalizedText] = ""


class WeeklySpecialList(ApiModel):
    specials: list[WeeklySpecial]


class StaffMenu(ApiModel):
    categories: list[Category]
    items: list[MenuItem]
    windows: list[MealWindow]


class Menu(ApiModel):
    school_name: str
    school_email_domain: str
    categories: list[Category]
    items: list[MenuItem]
    specials: list[WeeklySpecial]
    windows: list[MealWindow]


class PhotoSize(StrEnum):
    LIST = "list"
    DETAIL = "detail"
