from datetime import date
from uuid import UUID

from lunchbell.orders.models import PaymentMethod
from lunchbell.schemas import ApiModel


class DailySales(ApiModel):
    service_date: date
    order_count: int
    paid_cents: int


class BestSeller(ApiModel):
    menu_item_id: UUID
    name: str
    quantity: int


class SalesReport(ApiModel):
    """Cancelled orders count only in `cancelledCount`.

    An unfinished order is in `openCount` on its service date, and in `expiredCount` afterwards.
    """

    start_date: date
    end_date: date
    paid_cents: int
    paid_cents_by_method: dict[PaymentMethod, int]
    order_count: int
    open_count: int
    expired_count: int
    cancelled_count: int
    no_show_count: int
    collected_unpaid_count: int
    collected_unpaid_cents: int
    ready_on_time_ratio: float | None
    days: list[DailySales]
    best_sellers: list[BestSeller]
