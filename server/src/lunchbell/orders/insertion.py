"""Numbers an order, inserts it with its lines and queues its events, in one statement.

Every order waits for the day's counter row, which stays locked until commit. Inserting through
the session would hold that lock across three more round trips.
"""

from asyncpg import ForeignKeyViolationError
from sqlalchemy import ARRAY, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.database import execute_core_statement
from lunchbell.errors import UnauthorizedError
from lunchbell.events.publisher import NOTIFY_STATEMENT, Event, serialize_events
from lunchbell.orders.models import Order, OrderCounter, OrderLine

ColumnValues = dict[str, object]

ORDER_COLUMNS = [column for column in Order.__table__.columns if column.name != "order_number"]
LINE_COLUMNS = OrderLine.__table__.columns[
    "position", "menu_item_id", "name_snapshot", "unit_price_cents", "quantity"
]

INCREMENT_COUNTER = (
    insert(OrderCounter)
    .values(service_date=bindparam("counter_service_date"), last_order_number=1)
    .on_conflict_do_update(
        index_elements=[OrderCounter.service_date],
        set_={"last_order_number": OrderCounter.last_order_number + 1},
    )
    .returning(OrderCounter.last_order_number)
    .cte("counter")
)
INSERT_ORDER = (
    insert(Order)
    .values({column.name: bindparam(f"order_{column.name}") for column in ORDER_COLUMNS})
    .values(order_number=select(INCREMENT_COUNTER).scalar_subquery())
    .returning(Order.id, Order.service_date, Order.order_number)
    .cte("new_order")
)
LINE_ROWS = select(
    func.gen_random_uuid(),
    INSERT_ORDER.c.id,
    INSERT_ORDER.c.service_date,
    # Each parameter is an array with one element a line, and unnest turns the arrays into rows.
    *(
        func.unnest(bindparam(f"line_{column.name}", type_=ARRAY(column.type)))
        for column in LINE_COLUMNS
    ),
)
INSERT_LINES = (
    insert(OrderLine)
    .from_select(["id", "order_id", "service_date", *LINE_COLUMNS], LINE_ROWS)
    .cte("new_lines")
)
CREATE_ORDER_STATEMENT = select(
    INSERT_ORDER.c.order_number, *NOTIFY_STATEMENT.selected_columns
).add_cte(INSERT_LINES)


async def insert_order(
    session: AsyncSession, values: ColumnValues, lines: list[ColumnValues], *, events: list[Event]
) -> int:
    """Return the order's number. `values` covers ORDER_COLUMNS, and each line LINE_COLUMNS."""
    parameters = {
        "counter_service_date": values["service_date"],
        "payloads": serialize_events(events),
    }
    for column in ORDER_COLUMNS:
        parameters[f"order_{column.name}"] = values[column.name]
    for column in LINE_COLUMNS:
        parameters[f"line_{column.name}"] = [line[column.name] for line in lines]

    try:
        result = await execute_core_statement(session, CREATE_ORDER_STATEMENT, **parameters)
    except IntegrityError as error:
        if isinstance(error.driver_exception, ForeignKeyViolationError):
            raise UnauthorizedError("The account was deleted during the request") from error
        raise
    # The statement returns one row an event, each with the same number.
    order_number: int = result.scalars().all()[0]
    return order_number
