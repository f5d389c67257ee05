"""Bulk loading with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence
from typing import Any, cast

import psycopg
from psycopg import sql

from ringwell.extensions import db


def copy_rows(table_name: str, columns: Sequence[str], rows: Iterable[Sequence[Any]]) -> None:
    """Append `rows` to the table, inside the session's transaction."""
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
