"""The body of every error response. Clients switch on `code`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel
from pydantic.json_schema import JsonSchemaValue

from lunchbell.orders.models import OrderStatus
from lunchbell.orders.schemas import Order
from lunchbell.schedule.models import MealPeriod
from lunchbell.schemas import ApiModel, TimeOfDay

InvalidCodeReason = Literal["incorrect", "expired", "too_many_attempts"]


def require_all_properties(schema: JsonSchemaValue) -> None:
    schema["required"] = list(schema["properties"])


class ErrorBody(ApiModel):
    # Subclasses give `code` a default, which OpenAPI would otherwise declare as optional.
    model_config = ConfigDict(json_schema_extra=require_all_properties)

    message: str


class InvalidField(ApiModel):
    field: str
    message: str


class UnauthorizedBody(ErrorBody):
    code: Literal["unauthorized"] = "unauthorized"


class InvalidCodeBody(ErrorBody):
    code: Literal["invalid_code"] = "invalid_code"
    reason: InvalidCodeReason


class ForbiddenBody(ErrorBody):
    code: Literal["forbidden"] = "forbidden"


class NotFoundBody(ErrorBody):
    code: Literal["not_found"] = "not_found"


class MethodNotAllowedBody(ErrorBody):
    code: Literal["method_not_allowed"] = "method_not_allowed"


class ClosedBody(ErrorBody):
    code: Literal["closed"] = "closed"
    meal_period: MealPeriod


class SoldOutBody(ErrorBody):
    code: Literal["sold_out"] = "sold_out"
    menu_item_ids: list[UUID]


class MealPeriodMismatchBody(ErrorBody):
    code: Literal["meal_period_mismatch"] = "meal_period_mismatch"
    menu_item_ids: list[UUID]


class PriceChangedBody(ErrorBody):
    code: Literal["price_changed"] = "price_changed"
    total_cents: int
    unit_prices: dict[UUID, int]


class LimitBody(ErrorBody):
    code: Literal["limit"] = "limit"


class InsufficientStockBody(ErrorBody):
    code: Literal["insufficient_stock"] = "insufficient_stock"
    remaining_stock: dict[UUID, int]


class SlotFullBody(ErrorBody):
    code: Literal["slot_full"] = "slot_full"
    next_slot_start: TimeOfDay | None


class SignInRequiredBody(ErrorBody):
    code: Literal["sign_in_required"] = "sign_in_required"


class IdempotencyConflictBody(ErrorBody):
    code: Literal["idempotency_conflict"] = "idempotency_conflict"
    order: Order


class StatusConflictBody(ErrorBody):
    code: Literal["status_conflict"] = "status_conflict"
    status: OrderStatus


class PickupNotEndedBody(ErrorBody):
    code: Literal["pickup_not_ended"] = "pickup_not_ended"


class DuplicateNameBody(ErrorBody):
    code: Literal["duplicate_name"] = "duplicate_name"


class CategoryNotEmptyBody(ErrorBody):
    code: Literal["category_not_empty"] = "category_not_empty"


class LastManagerBody(ErrorBody):
    code: Literal["last_manager"] = "last_manager"


class PayloadTooLargeBody(ErrorBody):
    code: Literal["payload_too_large"] = "payload_too_large"


class InvalidRequestBody(ErrorBody):
    code: Literal["invalid_request"] = "invalid_request"
    fields: list[InvalidField]


class InvalidImageBody(ErrorBody):
    code: Literal["invalid_image"] = "invalid_image"


class InvalidMenuFileBody(ErrorBody):
    code: Literal["invalid_menu_file"] = "invalid_menu_file"
    missing_columns: list[str]


class RateLimitedBody(ErrorBody):
    code: Literal["rate_limited"] = "rate_limited"
    retry_after_seconds: int


class DatabaseUnavailableBody(ErrorBody):
    code: Literal["database_unavailable"] = "database_unavailable"


class EmailFailedBody(ErrorBody):
    code: Literal["email_failed"] = "email_failed"


AnyErrorBody = (
    UnauthorizedBody
    | InvalidCodeBody
    | ForbiddenBody
    | NotFoundBody
    | MethodNotAllowedBody
    | ClosedBody
    | SoldOutBody
    | MealPeriodMismatchBody
    | PriceChangedBody
    | LimitBody
    | InsufficientStockBody
    | SlotFullBody
    | SignInRequiredBody
    | IdempotencyConflictBody
    | StatusConflictBody
    | PickupNotEndedBody
    | DuplicateNameBody
    | CategoryNotEmptyBody
    | LastManagerBody
    | PayloadTooLargeBody
    | InvalidRequestBody
    | InvalidImageBody
    | InvalidMenuFileBody
    | RateLimitedBody
    | DatabaseUnavailableBody
    | EmailFailedBody
)


class ApiErrorBody(RootModel[Annotated[AnyErrorBody, Field(discriminator="code")]]):
    pass
