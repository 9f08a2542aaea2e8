"""Log output that holds no name, email, sign-in code, token or device id."""

import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

# PostgreSQL's error code, the operating system's and the SMTP server's reply code.
DIAGNOSTIC_ATTRIBUTES = ("sqlstate", "constraint_name", "errno", "code")


def describe_exception(error: BaseException) -> str:
    """Return the type and error codes of `error`, without its message.

    Exception messages quote their input: SQL parameters, rejected rows, email recipients.
    """
    diagnostics = [
        f"{name}={value}" for name in DIAGNOSTIC_ATTRIBUTES if (value := getattr(error, name, None))
    ]
    return " ".join([type(error).__name__, *diagnostics])


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` preceded by its causes and group members, the root cause first."""
    chain: list[BaseException] = []
    unvisited = [error]
    while unvisited:
        current = unvisited.pop()
        if current is None or current in chain:
            continue
        chain.insert(0, current)
        unvisited.append(current.__cause__ or current.__context__)
        if isinstance(current, BaseExceptionGroup):
            unvisited.extend(current.exceptions)
    return chain


class RedactingFormatter(logging.Formatter):
    """Formats a traceback as stack frames and exception types only."""

    def formatException(self, exception_info: ExceptionInfo) -> str:
        return "\n".join(
            "".join([*traceback.format_tb(error.__traceback__), describe_exception(error)])
            for error in list_exception_chain(exception_info[1])
        )


def keep_first_line(record: logging.LogRecord) -> bool:
    """Drop the lines after the first, where asyncio prints a failed task with its exception."""
    record.msg = record.getMessage().partition("\n")[0]
    record.args = None
    return True


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        },
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # Below WARNING, libraries log SQL parameters, WebSocket frames and client addresses.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"lunchbell": {"level": "INFO"}, "asyncio": {"filters": [keep_first_line]}},
}
