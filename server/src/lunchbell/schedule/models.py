from datetime import date, time
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lunchbell.models import Base, UuidPrimaryKey, build_enum_constraint


class MealPeriod(StrEnum):
    BREAKFAST = "breakfast"
    SNACK = "snack"
    LUNCH = "lunch"


class MealWindow(Base):
    """The hours of one meal period, as times of day in the school's zone."""

    __tablename__ = "meal_windows"
    __table_args__ = (
        build_enum_constraint("period", MealPeriod),
        CheckConstraint(
            "order_open < order_cutoff AND order_cutoff <= pickup_end", name="ordering_times"
        ),
        CheckConstraint("pickup_start < pickup_end", name="pickup_times"),
        CheckConstraint("(slot_minutes IS NULL) = (slot_capacity IS NULL)", name="slot_pair"),
        CheckConstraint("slot_minutes > 0 AND slot_capacity > 0", name="slot_size"),
    )

    period: Mapped[MealPeriod] = mapped_column(primary_key=True)
    order_open: Mapped[time]
    order_cutoff: Mapped[time]
    pickup_start: Mapped[time]
    pickup_end: Mapped[time]
    slot_minutes: Mapped[int | None]
    slot_capacity: Mapped[int | None]


class ClosedDay(Base):
    """A range of dates without service, both ends included."""

    __tablename__ = "closed_days"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="date_range"),)

    id: Mapped[UuidPrimaryKey]
    start_date: Mapped[date]
    end_date: Mapped[date]
    reason: Mapped[str]


class OrderingSettings(Base):
    __tablename__ = "ordering_settings"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # A date, so that a pause ends by itself with its service date.
    paused_date: Mapped[date | None]
    guest_orders_allowed: Mapped[bool]
