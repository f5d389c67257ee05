"""Record account activity, identity check failures and released phone numbers"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "profile",
        sa.Column("is_phone_released", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column(
        "profile",
        sa.Column(
            "last_active_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.now(),
            nullable=False,
        ),
    )
    op.add_column(
        "profile",
        sa.Column("identity_failure_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("profile", sa.Column("last_identity_failure_at", sa.DateTime(timezone=True)))
    op.create_index(
        op.f("ix_profile_phone"),
        "profile",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("NOT is_phone_released"),
    )
    op.drop_constraint(op.f("uq_profile_phone"), "profile")


def downgrade() -> None:
    op.create_unique_constraint(op.f("uq_profile_phone"), "profile", ["phone"])
    op.drop_index(op.f("ix_profile_phone"), "profile")
    op.drop_column("profile", "last_identity_failure_at")
    op.drop_column("profile", "identity_failure_count")
    op.drop_column("profile", "last_active_at")
    op.drop_column("profile", "is_phone_released")
