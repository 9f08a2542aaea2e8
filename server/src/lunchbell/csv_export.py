"""CSV downloads that spreadsheets open with accents intact and without running formulas."""

import csv
import io
import re
from collections.abc import Iterable

from fastapi import Response
from fastapi.concurrency import run_in_threadpool

# Text that already looks escaped is escaped again, so that unescape_formula is an exact inverse.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")
MEDIA_TYPE = "text/csv"
CSV_RESPONSES: dict[int | str, dict[str, object]] = {
    200: {"content": {MEDIA_TYPE: {"schema": {"type": "string"}}}}
}


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def format_cents(cents: int) -> str:
    return f"{cents // 100}.{cents % 100:02}"


def encode_csv(rows: Iterable[Iterable[str]]) -> bytes:
    buffer = io.StringIO()
    # Every cell is quoted, so that a semicolon or tab in its text cannot start another cell.
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    writer.writerows(map(escape_formula, row) for row in rows)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return buffer.getvalue().encode("utf-8-sig")


async def build_csv_response(rows: Iterable[Iterable[str]], *, file_name: str) -> Response:
    """Consume `rows` in a worker thread, and return them as a download."""
    return Response(
        await run_in_threadpool(encode_csv, rows),
        media_type=MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
