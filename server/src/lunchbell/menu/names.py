"""How the names of categories and items are normalized and compared."""

from collections.abc import Iterable

from lunchbell.menu.errors import DuplicateNameError


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def build_name_key(name: str) -> str:
    """Return the same key for names that differ only in letter case or apostrophe style."""
    # The unique indexes lower "İ" to a plain "i", whereas casefold() appends a combining dot.
    return name.casefold().replace("\N{COMBINING DOT ABOVE}", "").replace("’", "'")


def validate_unique_name(name: str, other_names: Iterable[str]) -> None:
    if build_name_key(name) in map(build_name_key, other_names):
        raise DuplicateNameError(name)
