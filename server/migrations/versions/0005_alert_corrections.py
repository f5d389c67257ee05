"""Link alert episodes to their measurements, and record corrections"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("alert", sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("alert_episode", sa.Column("measurement_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_alert_episode_measurement_id"),
        "alert_episode",
        "measurement",
        ["measurement_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(op.f("ix_alert_episode_measurement_id"), "alert_episode", ["measurement_id"])
    op.execute(
        """
        UPDATE alert_episode AS episode
        SET measurement_id = measurement.id
        FROM alert JOIN measurement USING (user_id)
        WHERE alert.id = episode.alert_id
            AND measurement.measured_at = episode.start_at
            AND CASE
                WHEN alert.kind = 'bp_high' THEN
                    measurement.systolic = episode.value
                    AND measurement.diastolic = episode.secondary_value
                WHEN alert.kind IN ('glucose_low', 'glucose_high') THEN
                    abs(
                        measurement.glucose
                        * CASE measurement.glucose_unit WHEN 'mmol/L' THEN 18.016 ELSE 1 END
                        - episode.value
                    ) < 0.01
            END
        """
    )
    op.create_table(
        "alert_correction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_value", sa.Double(), nullable=False),
        sa.Column("previous_secondary_value", sa.Double(), nullable=True),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("secondary_value", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alert.id"],
            name=op.f("fk_alert_correction_alert_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_correction")),
    )
    op.create_index(op.f("ix_alert_correction_alert_id"), "alert_correction", ["alert_id"])


def downgrade() -> None:
    op.drop_table("alert_correction")
    op.drop_column("alert_episode", "measurement_id")
    op.drop_column("alert", "withdrawn_at")
