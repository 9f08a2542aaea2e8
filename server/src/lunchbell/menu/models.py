from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lunchbell.models import Base, UuidPrimaryKey, build_enum_type
from lunchbell.schedule.models import MealPeriod


class Allergen(StrEnum):
    MILK = "milk"
    EGGS = "eggs"
    FISH = "fish"
    SHELLFISH = "shellfish"
    TREE_NUTS = "tree_nuts"
    PEANUTS = "peanuts"
    WHEAT = "wheat"
    SOY = "soy"
    SESAME = "sesame"


class DietaryTag(StrEnum):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    HALAL = "halal"


class Category(Base):
    __tablename__ = "categories"
    __table_args__ = (Index("uq_categories_name", text("lower(name)"), unique=True),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    sort_order: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    illustration: Mapped[str | None]


class Photo(Base):
    """An item's encoded photo in both sizes. A row never changes, so its URL can be cached."""

    __tablename__ = "photos"

    id: Mapped[UuidPrimaryKey]
    list_image: Mapped[bytes]
    detail_image: Mapped[bytes]


class MenuItem(Base):
    __tablename__ = "menu_items"
    __table_args__ = (
        Index("uq_menu_items_category_id_name", "category_id", text("lower(name)"), unique=True),
        CheckConstraint("price_cents BETWEEN 0 AND 99999", name="price_cents"),
        CheckConstraint("cardinality(meal_periods) > 0", name="meal_periods"),
        CheckConstraint("calories >= 0", name="calories"),
        CheckConstraint("daily_stock >= 0", name="daily_stock"),
    )

    id: Mapped[UuidPrimaryKey]
    category_id: Mapped[UUID] = mapped_column(ForeignKey(Category.id, ondelete="RESTRICT"))
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price_cents: Mapped[int]
    meal_periods: Mapped[list[MealPeriod]] = mapped_column(ARRAY(build_enum_type(MealPeriod)))
    sold_out: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    special_only: Mapped[bool] = mapped_column(default=False)
    # None means "not listed"; an empty list means that the item contains none.
    allergens: Mapped[list[Allergen] | None] = mapped_column(ARRAY(build_enum_type(Allergen)))
    dietary_tags: Mapped[list[DietaryTag]] = mapped_column(
        ARRAY(build_enum_type(DietaryTag)), default=list
    )
    calories: Mapped[int | None]
    daily_stock: Mapped[int | None]
    illustration: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey(Photo.id, ondelete="SET NULL"))
    updated_at: Mapped[datetime]


class WeeklySpecial(Base):
    __tablename__ = "weekly_specials"
    __table_args__ = (
        UniqueConstraint("week_start", "weekday"),
        CheckConstraint("extract(isodow FROM week_start) = 1", name="week_start_is_monday"),
        CheckConstraint("weekday BETWEEN 1 AND 5", name="weekday"),
    )

    id: Mapped[UuidPrimaryKey]
    week_start: Mapped[date]
    weekday: Mapped[int]
    menu_item_id: Mapped[UUID] = mapped_column(
        ForeignKey(MenuItem.id, ondelete="CASCADE"), index=True
    )
    note: Mapped[str] = mapped_column(default="")


class MenuVersion(Base):
    """One row. A trigger replaces `version` on any write to the menu or the schedule.

    The value is random, so a restored backup never repeats the version of another menu.
    """

    __tablename__ = "menu_version"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[UUID]
