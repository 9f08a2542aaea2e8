"""Numbers an order, inserts it with its lines and queues its events, in one statement.

Every order waits for the day's counter row, which stays locked until commit. Inserting through
the ORM would hold that lock across three more round trips.
"""

from asyncpg import ForeignKeyViolationError
from sqlalchemy import JSON, TableValuedAlias, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from lunchbell.errors import UnauthorizedError
from lunchbell.events.publisher import NOTIFY_STATEMENT, Event, serialize_events
from lunchbell.models import Base
from lunchbell.orders.models import Order, OrderCounter, OrderLine

ColumnValues = dict[str, object]


def build_json_rows(
    parameter_name: str, model: type[Base], *, excluded_column: str
) -> TableValuedAlias:
    """Expand the parameter's list of `ColumnValues` into rows of `model`.

    One JSON parameter takes less CPU time to bind than a parameter for each column.
    """
    columns = [
        column(name, definition.type)
        for name, definition in model.__table__.columns.items()
        if name != excluded_column
    ]
    rows = func.json_to_recordset(bindparam(parameter_name, type_=JSON))
    return rows.table_valued(*columns).render_derived(with_types=True)


ORDER_ROWS = build_json_rows("order_rows", Order, excluded_column="order_number")
LINE_ROWS = build_json_rows("line_rows", OrderLine, excluded_column="id")

INCREMENT_COUNTER = (
    insert(OrderCounter)
    .values(service_date=bindparam("counter_date"), last_order_number=1)
    .on_conflict_do_update(
        index_elements=[OrderCounter.service_date],
        set_={"last_order_number": OrderCounter.last_order_number + 1},
    )
    .returning(OrderCounter.last_order_number)
    .cte("counter")
)
ORDER_NUMBER = select(INCREMENT_COUNTER).scalar_subquery()
INSERT_ORDER = insert(Order).from_select(
    ["order_number", *ORDER_ROWS.columns.keys()], select(ORDER_NUMBER, ORDER_ROWS)
)
INSERT_LINES = insert(OrderLine).from_select(
    ["id", *LINE_ROWS.columns.keys()], select(func.gen_random_uuid(), LINE_ROWS)
)
CREATE_ORDER_STATEMENT = select(ORDER_NUMBER, *NOTIFY_STATEMENT.selected_columns).add_cte(
    INSERT_ORDER.cte("new_order"), INSERT_LINES.cte("new_lines")
)


async def insert_order(
    connection: AsyncConnection,
    values: ColumnValues,
    lines: list[ColumnValues],
    *,
    events: list[Event],
) -> int:
    """Return the order's number. `values` has every other column, and each line all but `id`."""
    parameters = {
        "counter_date": values["service_date"],
        "order_rows": [values],
        "line_rows": lines,
        "payloads": serialize_events(events),
    }
    try:
        result = await connection.execute(CREATE_ORDER_STATEMENT, parameters)
    except IntegrityError as error:
        if isinstance(error.driver_exception, ForeignKeyViolationError):
            raise UnauthorizedError("The account was deleted during the request") from error
        raise
    # The statement returns one row an event, each with the same number.
    order_number: int = result.all()[0][0]
    return order_number
