"""Compares a parsed file with the stored menu, and changes neither."""

from collections.abc import Sequence
from dataclasses import dataclass

from lunchbell.menu.files.columns import PRICE, FieldColumn, format_preview
from lunchbell.menu.files.parser import ItemRow, MenuFile
from lunchbell.menu.files.schemas import (
    FieldChange,
    MenuImportResult,
    MenuImportRow,
    SkippedImportRow,
)
from lunchbell.menu.models import Category, MenuItem
from lunchbell.menu.names import build_name_key


@dataclass(frozen=True)
class MatchedRow:
    row: ItemRow
    item: MenuItem
    changes: dict[FieldColumn, object]


@dataclass(frozen=True)
class ImportPlan:
    new_category_names: list[str]
    new_rows: list[ItemRow]
    matched_rows: list[MatchedRow]
    skipped_rows: list[SkippedImportRow]


def plan_import(
    menu_file: MenuFile, categories: Sequence[Category], items: Sequence[MenuItem]
) -> ImportPlan:
    category_names = {category.id: category.name for category in categories}
    items_by_key = {
        build_item_key(category_names[item.category_id], item.name): item for item in items
    }
    row_numbers_by_key: dict[tuple[str, str], int] = {}
    new_rows = []
    matched_rows = []
    skipped_rows = list(menu_file.skipped_rows)

    for row in menu_file.item_rows:
        key = build_item_key(row.category_name, row.name)
        if key in row_numbers_by_key:
            reason = f"This is a duplicate of row {row_numbers_by_key[key]}."
            skipped_rows.append(build_skipped_row(row, reason))
        elif key in items_by_key:
            matched_rows.append(compare_row(row, items_by_key[key]))
            row_numbers_by_key[key] = row.number
        elif PRICE in row.values:
            new_rows.append(row)
            row_numbers_by_key[key] = row.number
        else:
            skipped_rows.append(build_skipped_row(row, "This row has no price."))

    new_category_names = list_new_category_names(new_rows, categories)
    return ImportPlan(new_category_names, new_rows, matched_rows, skipped_rows)


def build_item_key(category_name: str, item_name: str) -> tuple[str, str]:
    return build_name_key(category_name), build_name_key(item_name)


def build_skipped_row(row: ItemRow, reason: str) -> SkippedImportRow:
    return SkippedImportRow(row_number=row.number, name=row.name, reason=reason)


def compare_row(row: ItemRow, item: MenuItem) -> MatchedRow:
    changes = {
        column: value
        for column, value in row.values.items()
        if value != getattr(item, column.field)
    }
    return MatchedRow(row, item, changes)


def list_new_category_names(rows: Sequence[ItemRow], categories: Sequence[Category]) -> list[str]:
    """Return each category that `rows` need and `categories` lack, as it is first spelled."""
    stored_keys = {build_name_key(category.name) for category in categories}
    names_by_key: dict[str, str] = {}
    for row in rows:
        names_by_key.setdefault(build_name_key(row.category_name), row.category_name)
    return [name for key, name in names_by_key.items() if key not in stored_keys]


def describe_plan(plan: ImportPlan) -> MenuImportResult:
    return MenuImportResult(
        added=[describe_new_row(row) for row in plan.new_rows],
        changed=[describe_match(match) for match in plan.matched_rows if match.changes],
        unchanged=[describe_match(match) for match in plan.matched_rows if not match.changes],
        skipped=sorted(plan.skipped_rows, key=lambda row: row.row_number),
        new_categories=plan.new_category_names,
    )


def describe_new_row(row: ItemRow) -> MenuImportRow:
    return MenuImportRow(
        row_number=row.number,
        name=row.name,
        category_name=row.category_name,
        price_cents=row.values[PRICE],
        changes=[],
    )


def describe_match(match: MatchedRow) -> MenuImportRow:
    return MenuImportRow(
        row_number=match.row.number,
        name=match.item.name,
        category_name=match.row.category_name,
        price_cents=match.changes.get(PRICE, match.item.price_cents),
        changes=[
            FieldChange(
                field=column.label,
                old_value=format_preview(column, getattr(match.item, column.field)),
                new_value=format_preview(column, value),
            )
            for column, value in match.changes.items()
        ],
    )
