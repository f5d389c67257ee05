"""Rank chats with a health concern above routine ones"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "manager_thread",
        sa.Column("has_health_concern", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("manager_thread", "has_health_concern")
