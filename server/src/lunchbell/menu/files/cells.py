"""Parses the text of one non-blank cell. A value that could mean two things is an error."""

import re
from collections.abc import Mapping
from decimal import Decimal

from lunchbell.csv_export import format_cents
from lunchbell.menu.models import Allergen, DietaryTag
from lunchbell.menu.schemas import (
    ILLUSTRATION_PATTERN,
    MAX_DESCRIPTION_LENGTH,
    EnumT,
    normalize_line_breaks,
    normalize_members,
)
from lunchbell.schedule.models import MealPeriod
from lunchbell.schemas import MAX_PRICE_CENTS

CURRENCY = r"(?:US\$|USD|EUR|GBP|[$€£])"
PRICE_PATTERN = re.compile(
    rf"{CURRENCY}?\s*(\d{{0,9}}[.,]\d+|\d{{1,9}}[.,]?)\s*{CURRENCY}?", re.IGNORECASE
)
DIGIT_GROUP_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
COUNT_PATTERN = re.compile(
    r"([1-9][,\s]\d{3}|\d{1,9})(?:[.,]00?)?\s*(?:k?cal|calories)?", re.IGNORECASE
)
LIST_SEPARATOR_PATTERN = re.compile(r"[,;/|&+\r\n]|\band\b", re.IGNORECASE)
BOOLEANS = dict.fromkeys(["yes", "y", "true", "1"], True) | dict.fromkeys(
    ["no", "n", "false", "0"], False
)
ALLERGEN_SYNONYMS = {
    "dairy": Allergen.MILK,
    "egg": Allergen.EGGS,
    "treenut": Allergen.TREE_NUTS,
    "peanut": Allergen.PEANUTS,
    "soya": Allergen.SOY,
    "soybean": Allergen.SOY,
    "soybeans": Allergen.SOY,
}
MAX_QUOTED_LENGTH = 40


class UnreadableRowError(Exception):
    """Skips one row. The app shows the message to the manager."""


def quote_text(text: str) -> str:
    ellipsis = "…" if len(text) > MAX_QUOTED_LENGTH else ""
    return f"“{text[:MAX_QUOTED_LENGTH]}{ellipsis}”"


def build_keyword(text: str) -> str:
    """Return the same keyword for "Meal Periods:", "meal_periods" and "mealPeriods"."""
    return re.sub(r"[\s_\-*:.]", "", text.casefold())


def parse_price(text: str) -> int:
    match = PRICE_PATTERN.fullmatch(text)
    if not match:
        raise UnreadableRowError(f"{quote_text(text)} isn't a price. Write it like 3.50.")
    # Rounds away only the error of a binary float that was saved in full: 8.949999999999999.
    cents = round(Decimal(match[1].replace(",", ".")) * 100, 8)
    # "1,250" and "1.250" are each 1250 in some countries and 1.25 in others.
    if DIGIT_GROUP_PATTERN.fullmatch(match[1]) or cents != cents.to_integral_value():
        raise UnreadableRowError(
            f"The price {quote_text(text)} is unclear. Write it with two decimals, like 3.50."
        )
    if cents > MAX_PRICE_CENTS:
        raise UnreadableRowError(
            f"The price {quote_text(text)} is over the limit of ${format_cents(MAX_PRICE_CENTS)}."
        )
    return int(cents)


def parse_count(text: str, *, label: str, maximum: int) -> int:
    match = COUNT_PATTERN.fullmatch(text)
    count = int(re.sub(r"\D", "", match[1])) if match else None
    if count is None or count > maximum:
        raise UnreadableRowError(
            f"{label} must be a whole number from 0 to {maximum}, not {quote_text(text)}."
        )
    return count


def parse_boolean(text: str, *, label: str) -> bool:
    if text.casefold() not in BOOLEANS:
        raise UnreadableRowError(f"{label} must be yes or no, not {quote_text(text)}.")
    return BOOLEANS[text.casefold()]


def parse_description(text: str) -> str:
    description = normalize_line_breaks(text)
    validate_length(description, label="description", maximum=MAX_DESCRIPTION_LENGTH)
    return description


def validate_length(text: str, *, label: str, maximum: int) -> None:
    if len(text) > maximum:
        raise UnreadableRowError(f"The {label} is longer than {maximum} characters.")


def parse_illustration(text: str) -> str:
    illustration = text.lower().replace(" ", "_")
    if not re.fullmatch(ILLUSTRATION_PATTERN, illustration):
        raise UnreadableRowError(f"{quote_text(text)} isn't the name of an illustration.")
    return illustration


def parse_meal_periods(text: str) -> list[MealPeriod]:
    if build_keyword(text) in ("all", "allday"):
        return list(MealPeriod)
    return parse_members(text, MealPeriod, {"snacks": MealPeriod.SNACK}, label="meal period")


def parse_allergens(text: str) -> list[Allergen]:
    if build_keyword(text) == "none":
        return []
    return parse_members(text, Allergen, ALLERGEN_SYNONYMS, label="allergen")


def parse_dietary_tags(text: str) -> list[DietaryTag]:
    if build_keyword(text) == "none":
        return []
    return parse_members(text, DietaryTag, {}, label="dietary tag")


def parse_members(
    text: str, enum_class: type[EnumT], synonyms: Mapping[str, EnumT], *, label: str
) -> list[EnumT]:
    members_by_keyword = {build_keyword(member): member for member in enum_class} | dict(synonyms)
    # A cell of separators alone must not pass as the empty list.
    entries = [entry.strip() for entry in LIST_SEPARATOR_PATTERN.split(text) if entry.strip()]
    for entry in entries or [text]:
        if build_keyword(entry) not in members_by_keyword:
            choices = ", ".join(enum_class).replace("_", " ")
            raise UnreadableRowError(f"Unknown {label} {quote_text(entry)}. Choose from {choices}.")
    return normalize_members([members_by_keyword[build_keyword(entry)] for entry in entries])
