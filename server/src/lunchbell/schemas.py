"""The base class and the field types that every package's schemas share."""

import unicodedata
from datetime import date, time
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_PRICE_CENTS = 99_999
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$"
PERSON_NAME_PUNCTUATION = " -'’"


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON, and validates from ORM objects."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def normalize_text(value: object) -> object:
    """Trim and NFC-normalize a string, rejecting characters that PostgreSQL cannot store."""
    if not isinstance(value, str):
        return value
    if any(character == "\0" or unicodedata.category(character) == "Cs" for character in value):
        raise ValueError("must not contain NUL or surrogate characters")
    return unicodedata.normalize("NFC", value).strip()


def validate_person_name(name: str) -> str:
    categories = {
        unicodedata.category(character)[0]
        for character in name
        if character not in PERSON_NAME_PUNCTUATION
    }
    # Unicode's general categories: L is a letter and M a combining mark.
    if "L" not in categories or not categories <= {"L", "M"}:
        raise ValueError("must contain a letter, and only letters, spaces, hyphens or apostrophes")
    return name


def validate_time_of_day(time_of_day: time) -> time:
    if time_of_day.tzinfo is not None:
        raise ValueError(f"time ({time_of_day}) must have no UTC offset")
    return time_of_day.replace(microsecond=0)


def validate_date_bounds(day: date) -> date:
    if not MIN_DATE <= day <= MAX_DATE:
        raise ValueError(f"date ({day}) must be between {MIN_DATE} and {MAX_DATE}")
    return day


# List it last, so that lengths apply to the normalized text:
# Annotated[str, Field(max_length=80), NormalizedText].
NormalizedText = BeforeValidator(normalize_text)

PersonName = Annotated[
    str, Field(min_length=1, max_length=40), AfterValidator(validate_person_name), NormalizedText
]
PriceCents = Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS, strict=True)]
# Bounded so that date arithmetic cannot overflow.
BoundedDate = Annotated[date, AfterValidator(validate_date_bounds)]
# Declared by a pattern, because JSON Schema's "time" format requires a UTC offset.
TimeOfDay = Annotated[
    time,
    AfterValidator(validate_time_of_day),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN}),
]
