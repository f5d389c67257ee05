"""The ZIP file of a data export."""

import csv
import io
import json
from collections.abc import Iterable, Sequence
from zipfile import ZIP_STORED, ZipFile

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def escape_formula(value: object) -> object:
    """Prefix text that a spreadsheet would evaluate with an apostrophe."""
    if isinstance(value, str) and value.lstrip(" ").startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


class ExportArchive:
    def __init__(self, zip_file: ZipFile) -> None:
        self._zip_file = zip_file

    def add_json(self, path: str, document: object) -> None:
        """Add `document`, usually the result of `schema.dump`."""
        self._zip_file.writestr(path, json.dumps(document, ensure_ascii=False, indent=2))

    def add_csv(self, path: str, header: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
        # The byte order mark makes Excel read the file as UTF-8.
        with io.TextIOWrapper(self._zip_file.open(path, "w"), "utf-8-sig", newline="") as stream:
            writer = csv.writer(stream)
            writer.writerow(header)
            writer.writerows([escape_formula(value) for value in row] for row in rows)

    def add_image(self, path: str, content: bytes) -> None:
        self._zip_file.writestr(path, content, compress_type=ZIP_STORED)
