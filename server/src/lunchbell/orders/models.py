from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lunchbell.accounts.models import User
from lunchbell.models import Base, UuidPrimaryKey, build_enum_constraint
from lunchbell.schedule.models import MealPeriod


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    STUDENT_ID = "student_id"


class OrderStatus(StrEnum):
    RECEIVED = "received"
    PREPARING = "preparing"
    READY = "ready"
    COLLECTED = "collected"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


# An order with one of these statuses is "open" on its own service date.
UNFINISHED_STATUSES = (OrderStatus.RECEIVED, OrderStatus.PREPARING, OrderStatus.READY)


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("service_date", "order_number"),
        Index(
            "uq_orders_user_idempotency_key",
            "user_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("user_id IS NOT NULL"),
        ),
        Index(
            "uq_orders_guest_idempotency_key",
            "device_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("user_id IS NULL AND device_id IS NOT NULL"),
        ),
        Index(
            "ix_orders_user_history",
            "user_id",
            "service_date",
            "order_number",
            postgresql_where=text("user_id IS NOT NULL"),
        ),
        Index("ix_orders_status_service_date", "status", "service_date"),
        Index(
            "ix_orders_awaiting_anonymization",
            "service_date",
            postgresql_where=text("user_id IS NULL AND first_name <> ''"),
        ),
        build_enum_constraint("meal_period", MealPeriod),
        build_enum_constraint("status", OrderStatus),
        build_enum_constraint("payment_method", PaymentMethod),
        build_enum_constraint("paid_method", PaymentMethod),
        CheckConstraint("order_number > 0", name="order_number"),
        CheckConstraint("total_cents >= 0", name="total_cents"),
        CheckConstraint("paid = (paid_method IS NOT NULL)", name="paid_has_method"),
    )

    id: Mapped[UuidPrimaryKey]
    service_date: Mapped[date]
    order_number: Mapped[int]
    meal_period: Mapped[MealPeriod]
    status: Mapped[OrderStatus]

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    device_id: Mapped[UUID | None]
    idempotency_key: Mapped[UUID | None]
    first_name: Mapped[str]
    last_name: Mapped[str]
    special_request: Mapped[str] = mapped_column(default="")

    total_cents: Mapped[int]
    payment_method: Mapped[PaymentMethod]
    paid: Mapped[bool] = mapped_column(default=False)
    paid_method: Mapped[PaymentMethod | None]

    # Copied from the slot or window, so that a change of hours never moves the order.
    pickup_slot_start: Mapped[time | None]
    pickup_starts_at: Mapped[datetime]
    pickup_ends_at: Mapped[datetime]

    cancelled_by_staff: Mapped[bool] = mapped_column(default=False)
    cancellation_reason: Mapped[str | None]

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    ready_at: Mapped[datetime | None]
    collected_at: Mapped[datetime | None]

    lines: Mapped[list["OrderLine"]] = relationship(
        order_by="OrderLine.position", lazy="raise", passive_deletes=True
    )


class OrderLine(Base):
    __tablename__ = "order_lines"
    __table_args__ = (
        UniqueConstraint("order_id", "menu_item_id"),
        Index("ix_order_lines_service_date_menu_item_id", "service_date", "menu_item_id"),
        CheckConstraint("quantity BETWEEN 1 AND 10", name="quantity"),
        CheckConstraint("unit_price_cents >= 0", name="unit_price_cents"),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id, ondelete="CASCADE"))
    # Copied from the order, so that stock counts and reports read only their own dates.
    service_date: Mapped[date]
    position: Mapped[int]
    # Not a foreign key: the line keeps the id after the item is deleted.
    menu_item_id: Mapped[UUID]
    name_snapshot: Mapped[str]
    unit_price_cents: Mapped[int]
    quantity: Mapped[int]


class OrderCounter(Base):
    __tablename__ = "order_counters"

    service_date: Mapped[date] = mapped_column(primary_key=True)
    last_order_number: Mapped[int]
