from lunchbell.schemas import ApiModel


class FieldChange(ApiModel):
    """All three values are display text: "Price", "$3.50", "$3.75"."""

    field: str
    old_value: str
    new_value: str


class MenuImportRow(ApiModel):
    row_number: int
    name: str
    category_name: str
    price_cents: int
    changes: list[FieldChange]


class SkippedImportRow(ApiModel):
    row_number: int
    name: str
    reason: str


class MenuImportResult(ApiModel):
    added: list[MenuImportRow]
    changed: list[MenuImportRow]
    unchanged: list[MenuImportRow]
    skipped: list[SkippedImportRow]
    new_categories: list[str]
