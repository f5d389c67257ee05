"""Runs the migrations on the Flask application's database."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import TypeDecorator

from ringwell.extensions import db


def render_item(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render a custom column type as its storage type, so migrations import no model code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
