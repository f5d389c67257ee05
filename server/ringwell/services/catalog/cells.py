"""Parsers for the cells of a catalogue file. Each raises ValueError with the fix."""

import re
import unicodedata
import uuid
from collections.abc import Callable
from decimal import Decimal

from ringwell.models.drug import MAX_PRICE, MAX_STOCK

MAX_TEXT_LENGTH = 300
MAX_SUMMARY_LENGTH = 4000
MAX_INTEGER_LENGTH = 20

_BOOLEANS = {
    **dict.fromkeys(("true", "t", "yes", "y", "1"), True),
    **dict.fromkeys(("false", "f", "no", "n", "0"), False),
}
_INTEGER = re.compile(r"(\d+|[1-9]\d{0,2}(?:[,. '’]\d{3})+)(?:[.,]00?)?")
_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?e\+\d+", re.IGNORECASE)
_SPREADSHEET_ERROR = re.compile(r"#(?:N/A|[A-Z/0]+[!?]|#+)")
_SCHEDULE = re.compile(r"(?:c|schedule)?[- ]?(?:i{1,3}|iv|v|[1-5])n?", re.IGNORECASE)


def parse_text(cell: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    if len(cell) > max_length:
        raise ValueError(f"has {len(cell)} characters; the maximum is {max_length}")
    if "\x00" in cell:
        raise ValueError("contains a NUL character")
    if _SPREADSHEET_ERROR.fullmatch(cell):
        raise ValueError(f"{cell!r} is a spreadsheet error value")
    return cell


def parse_required_text(cell: str) -> str:
    if not cell:
        raise ValueError("is empty; a value is required")
    return parse_text(cell)


def parse_optional_text(cell: str) -> str | None:
    return parse_text(cell) or None


def parse_summary(cell: str) -> str:
    return parse_text(cell, MAX_SUMMARY_LENGTH)


def parse_keywords(cell: str) -> str:
    """Return a form or a route in lower case, so that "Tablet." and "tablet" are one value."""
    return unicodedata.normalize("NFKC", parse_text(cell)).lower().rstrip(".")


def parse_required_keywords(cell: str) -> str:
    return parse_required_text(parse_keywords(cell))


def _refuse_scientific_notation(cell: str) -> None:
    if _SCIENTIFIC_NOTATION.fullmatch(cell):
        raise ValueError(
            f"{cell!r} is in scientific notation, which can hide digits; format the column as text"
        )


def _expand_scientific_notation(cell: str) -> str:
    """Return "186155" for "1.86155E+05", which shows every digit. Other cells stay as they are."""
    if _SCIENTIFIC_NOTATION.fullmatch(cell) and len(cell) <= MAX_INTEGER_LENGTH:
        number = Decimal(cell.replace(",", "."))
        if number.as_tuple().exponent == 0:
            return str(number)
    return cell


def parse_sku(cell: str) -> str:
    _refuse_scientific_notation(cell)
    return parse_required_text(cell)


def parse_rx_only(cell: str) -> bool:
    if cell.casefold() not in _BOOLEANS:
        raise ValueError(f"expected true or false (or yes, no, 1, 0), found {cell[:40]!r}")
    return _BOOLEANS[cell.casefold()]


def parse_is_controlled(cell: str) -> bool:
    if cell and not _SCHEDULE.fullmatch(cell):
        raise ValueError(f"expected CI to CV or an empty cell, found {cell[:40]!r}")
    return bool(cell)


def parse_label_set_id(cell: str) -> str | None:
    try:
        return str(uuid.UUID(cell)) if cell else None
    except ValueError:
        raise ValueError(f"expected a UUID or an empty cell, found {cell[:40]!r}") from None


def create_integer_parser(minimum: int, maximum: int) -> Callable[[str], int | None]:
    """Return a parser for an optional integer, with or without thousands separators."""

    def parse_integer(cell: str) -> int | None:
        if not cell:
            return None
        cell = _expand_scientific_notation(cell)
        _refuse_scientific_notation(cell)
        match = _INTEGER.fullmatch(cell) if len(cell) <= MAX_INTEGER_LENGTH else None
        value = int(re.sub(r"\D", "", match[1])) if match else None
        if value is None or not minimum <= value <= maximum:
            raise ValueError(
                f"expected an integer from {minimum} to {maximum} or an empty cell, "
                f"found {cell[:40]!r}"
            )
        return value

    return parse_integer


parse_price = create_integer_parser(1, MAX_PRICE)
parse_stock = create_integer_parser(0, MAX_STOCK)
