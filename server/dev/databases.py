"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevEnvironment


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"{name_prefix}_{secrets.token_hex(4)}"
    url = make_url(DevEnvironment().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
