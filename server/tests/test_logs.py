import logging

import pytest
from sqlalchemy.exc import IntegrityError

from lunchbell.logs import RedactingFormatter, keep_first_line

EMAIL = "maya@westview.example"


def format_logged_exception(error):
    exception_info = (type(error), error, error.__traceback__)
    return RedactingFormatter().format(logging.makeLogRecord({"exc_info": exception_info}))


@pytest.fixture
async def database_error(factory):
    await factory.create_user(email=EMAIL)
    with pytest.raises(IntegrityError) as failure:
        await factory.create_user(email=EMAIL)
    return failure.value


def test_database_error_is_logged_without_row_values(database_error):
    assert EMAIL not in format_logged_exception(database_error)


def test_database_error_is_logged_with_its_code_and_constraint(database_error):
    expected_line = "UniqueViolationError sqlstate=23505 constraint_name=uq_users_email"

    assert expected_line in format_logged_exception(database_error)


def test_traceback_keeps_stack_frames(database_error):
    assert "in insert_row" in format_logged_exception(database_error)


def test_exception_group_is_logged_as_types_only():
    output = format_logged_exception(ExceptionGroup(EMAIL, [KeyError(EMAIL), ValueError(EMAIL)]))

    assert output.split() == ["KeyError", "ValueError", "ExceptionGroup"]


def test_asyncio_report_loses_task_details():
    message = f"Task exception was never retrieved\nfuture: <Task exception=KeyError('{EMAIL}')>"
    record = logging.makeLogRecord({"msg": message})

    keep_first_line(record)

    assert record.getMessage() == "Task exception was never retrieved"
