"""Numbers and inserts an order, with its lines, in one statement.

Every order waits for the day's counter row, which stays locked until commit. Inserting through
the session would hold that lock across two more round trips.
"""

from asyncpg import ForeignKeyViolationError
from sqlalchemy import ARRAY, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.errors import UnauthorizedError
from lunchbell.orders.models import Order, OrderCounter, OrderLine

ORDER_COLUMNS = [column for column in Order.__table__.columns if column.name != "order_number"]
LINE_COLUMNS = list(OrderLine.__table__.columns)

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
# Each parameter is an array with one element a line, and unnest turns the arrays into rows.
LINE_ROWS = select(
    *(
        func.unnest(bindparam(f"line_{column.name}", type_=ARRAY(column.type)))
        for column in LINE_COLUMNS
    )
)
INSERT_LINES = insert(OrderLine).from_select(LINE_COLUMNS, LINE_ROWS).cte("lines")
INSERT_ORDER = (
    insert(Order)
    .values({column.name: bindparam(f"order_{column.name}") for column in ORDER_COLUMNS})
    .values(order_number=select(INCREMENT_COUNTER).scalar_subquery())
    .add_cte(INSERT_LINES)
    .returning(Order.order_number)
)


async def insert_order(session: AsyncSession, order: Order) -> None:
    """Store `order` and set its `order_number`. Column defaults are not applied."""
    parameters: dict[str, object] = {"counter_service_date": order.service_date}
    for column in ORDER_COLUMNS:
        parameters[f"order_{column.name}"] = getattr(order, column.name)
    for column in LINE_COLUMNS:
        parameters[f"line_{column.name}"] = [getattr(line, column.name) for line in order.lines]

    connection = await session.connection()
    try:
        order.order_number = (await connection.execute(INSERT_ORDER, parameters)).scalar_one()
    except IntegrityError as error:
        if isinstance(error.driver_exception, ForeignKeyViolationError):
            raise UnauthorizedError("The account was deleted during the request") from error
        raise
