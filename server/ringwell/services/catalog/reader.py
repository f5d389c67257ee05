"""Reads and validates a catalogue CSV file, as exported by a program or a spreadsheet."""

import csv
import re
import unicodedata
from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from typing import Any, NamedTuple

from ringwell.services.catalog import cells
from ringwell.wording import format_count

DELIMITERS = ",;\t|"
MAX_TITLE_LINE_COUNT = 20
# A row with none of these is not an item.
ITEM_COLUMN_NAMES = ("name", "generic_name", "dosage_form", "pack")


class Column(NamedTuple):
    attribute: str
    parse: Callable[[str], Any]
    is_required: bool = True


COLUMNS = {
    "sku": Column("sku", cells.parse_sku),
    "name": Column("name", cells.parse_required_text),
    "generic_name": Column("generic_name", cells.parse_required_text),
    "brand_name": Column("brand_name", cells.parse_optional_text, is_required=False),
    "strength": Column("strength", cells.parse_text),
    "dosage_form": Column("dosage_form", cells.parse_required_keywords),
    "route": Column("route", cells.parse_keywords, is_required=False),
    "pack": Column("pack", cells.parse_required_text),
    "rx_only": Column("rx_only", cells.parse_rx_only),
    "dea_schedule": Column("is_controlled", cells.parse_is_controlled),
    "category": Column("category", cells.parse_required_text),
    "label_set_id": Column("label_set_id", cells.parse_label_set_id, is_required=False),
    "label_summary": Column("label_summary", cells.parse_summary, is_required=False),
    "price_cents": Column("price", cells.parse_price),
    "labeler": Column("labeler", cells.parse_text, is_required=False),
    "stock": Column("stock", cells.parse_stock, is_required=False),
}


class CatalogFileError(Exception):
    """The file cannot be imported. `problems` has one message per cause."""

    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


@dataclass
class CatalogFile:
    """Valid rows, keyed by Drug attribute, and what was left out."""

    rows: list[dict[str, Any]] = field(default_factory=list)
    skipped_line_counts: Counter[str] = field(default_factory=Counter)
    ignored_columns: list[str] = field(default_factory=list)


def read_catalog(lines: list[str]) -> CatalogFile:
    """Parse `lines`, or raise CatalogFileError naming the line and column of every bad cell."""
    header_index, delimiter, header = _find_header(lines)
    catalog = CatalogFile(ignored_columns=[name for name in header if name and name not in COLUMNS])
    if header_index:
        catalog.skipped_line_counts["above the header"] = header_index
    problems: list[str] = []
    first_occurrences: dict[str, tuple[int, dict[str, Any]]] = {}

    for line_number, record in _read_records(lines, header_index + 1, delimiter):
        if not any(record):
            catalog.skipped_line_counts["blank"] += 1
        elif _is_repeated_header(record, header):
            catalog.skipped_line_counts["repeated header"] += 1
        elif row := _parse_record(record, header, line_number, problems):
            first_line, first_row = first_occurrences.setdefault(row["sku"], (line_number, row))
            if first_line == line_number:
                catalog.rows.append(row)
            elif first_row == row:
                catalog.skipped_line_counts["exact duplicate"] += 1
            else:
                problems.append(
                    f"line {line_number}, column sku: {row['sku']!r} is also on line "
                    f"{first_line}, with different values"
                )

    if problems or not catalog.rows:
        raise CatalogFileError(problems or ["the file has a header and no rows"])
    _unify_categories(catalog.rows)
    return catalog


def _unify_categories(rows: list[dict[str, Any]]) -> None:
    """Give the categories that differ only in case their most frequent spelling."""
    spellings: dict[str, str] = {}
    for category, _ in Counter(row["category"] for row in rows).most_common():
        spellings.setdefault(category.casefold(), category)
    for row in rows:
        row["category"] = spellings[row["category"].casefold()]


def _normalize_column_name(cell: str) -> str:
    words = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", cell).casefold()
    return "_".join(re.findall(r"[^\W_]+", words))


def _is_repeated_header(record: list[str], header: list[str]) -> bool:
    return all(
        _normalize_column_name(cell) == name for cell, name in zip(record, header, strict=False)
    )


def _find_header(lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the line index, delimiter and column names of the first line that is a header."""
    for index, line in enumerate(lines[: MAX_TITLE_LINE_COUNT + 1]):
        for delimiter in DELIMITERS:
            header = [_normalize_column_name(cell) for cell in line.split(delimiter)]
            if len(COLUMNS.keys() & header) >= 2:
                _validate_header(header, index + 1)
                return index, delimiter, header
    raise CatalogFileError(
        [f"no header with the columns sku and name in lines 1 to {MAX_TITLE_LINE_COUNT + 1}"]
    )


def _validate_header(header: list[str], line_number: int) -> None:
    problems = []
    for name, column in COLUMNS.items():
        if column.is_required and name not in header:
            problems.append(f"line {line_number}: the required column {name} is missing")
        elif header.count(name) > 1:
            problems.append(f"line {line_number}: the column {name} appears more than once")
    if problems:
        raise CatalogFileError(problems)


def _read_records(
    lines: list[str], start_index: int, delimiter: str
) -> Iterator[tuple[int, list[str]]]:
    """Yield each record's first line number and its cells, with whitespace collapsed."""
    reader = csv.reader(
        lines[start_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = start_index + 1
    try:
        for record in reader:
            yield (
                line_number,
                [" ".join(unicodedata.normalize("NFC", cell).split()) for cell in record],
            )
            line_number = start_index + reader.line_num + 1
    except csv.Error as error:
        raise CatalogFileError([f"line {line_number}: invalid CSV quoting ({error})"]) from error


def _parse_record(
    record: list[str], header: list[str], line_number: int, problems: list[str]
) -> dict[str, Any] | None:
    """Return the record's values, or append to `problems` and return None."""
    column_count = max(index for index, name in enumerate(header) if name) + 1
    if len(record) < column_count or any(record[len(header) :]):
        problems.append(
            f"line {line_number}: has {format_count(len(record), 'cell')}, "
            f"but the header has {len(header)}"
        )
        return None
    cells_by_name = dict(zip(header, record, strict=False))
    if not any(cells_by_name[name] for name in ITEM_COLUMN_NAMES):
        problems.append(
            f"line {line_number}: names no medicine; delete it if it is a total or a note"
        )
        return None
    row = {}
    problem_count = len(problems)
    for name, cell in cells_by_name.items():
        if column := COLUMNS.get(name):
            try:
                row[column.attribute] = column.parse(cell)
            except ValueError as error:
                problems.append(f"line {line_number}, column {name}: {error}")
    return row if len(problems) == problem_count else None
