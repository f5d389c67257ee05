"""Database helpers for tests."""

from contextlib import contextmanager

from sqlalchemy import event, func, select, text

from dev.databases import connect_to_server, get_database_name
from ringwell.extensions import db


def disable_synchronous_commit(database_url):
    """Let commits return before the disk write. Only a crash of PostgreSQL could show that."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(f'ALTER DATABASE "{name}" SET synchronous_commit = off')


def delete_all_rows():
    # Ledger rows can only be deleted by the cascade from their profile.
    tables = [
        table for table in reversed(db.metadata.sorted_tables) if table.name != "credit_entry"
    ]
    db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
    db.session.commit()


def count_rows(model, **filters):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**filters))


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def count_statements(client, path):
    """Return how many SQL statements a successful GET of `path` executes."""
    with record_statements() as statements:
        assert client.get(path).status_code == 200
    return len(statements)
