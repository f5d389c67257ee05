"""Record when a dose was taken, and which shipped packs a supply count includes"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("dose_record", sa.Column("taken_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "order_item",
        sa.Column("is_counted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("order_item", "is_counted")
    op.drop_column("dose_record", "taken_at")
