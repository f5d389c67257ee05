"""Keyset pagination: a page costs the same however long the list is."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypedDict, TypeVar

import msgspec
from sqlalchemy import Select, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import InstrumentedAttribute

from ringwell.errors import InvalidInputError
from ringwell.extensions import db

Item = TypeVar("Item")
SortColumns = Sequence[InstrumentedAttribute[Any]]

INVALID_CURSOR = {"cursor": "This list has changed. Please refresh it."}


class PageQuery(TypedDict):
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None


def encode_cursor(item: object, sort_columns: SortColumns) -> str:
    values = [getattr(item, column.key) for column in sort_columns]
    return base64.urlsafe_b64encode(msgspec.json.encode(values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    try:
        values = msgspec.json.decode(base64.urlsafe_b64decode(cursor), type=list)
        return tuple(
            msgspec.convert(value, column.type.python_type)
            for value, column in zip(values, sort_columns, strict=True)
        )
    except (ValueError, msgspec.DecodeError) as error:
        raise InvalidInputError(INVALID_CURSOR) from error


def fetch_page(
    statement: Select[Item],
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    is_descending: bool = True,
) -> Page[Item]:
    """Return one page of `statement`. `sort_columns` are non-null and together unique."""
    if query["cursor"]:
        sort_key = tuple_(*sort_columns)
        cursor_values = decode_cursor(query["cursor"], sort_columns)
        statement = statement.where(
            sort_key < cursor_values if is_descending else sort_key > cursor_values
        )
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    page_statement = statement.order_by(*ordering).limit(query["limit"] + 1)
    try:
        rows = db.session.scalars(page_statement).unique().all()
    except DataError as error:
        # The cursor holds a value that PostgreSQL cannot represent.
        raise InvalidInputError(INVALID_CURSOR) from error
    items = rows[: query["limit"]]
    has_more = len(rows) > len(items)
    return Page(items, encode_cursor(items[-1], sort_columns) if has_more else None)
