"""Make the credits ledger append-only"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = 'credit_entry is append-only';
        END $$
        """
    )
    # The cascade from a deleted profile runs inside a trigger, at a depth above zero.
    op.execute(
        """
        CREATE TRIGGER credit_entry_append_only BEFORE UPDATE OR DELETE ON credit_entry
        FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_ledger_change()
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION refuse_ledger_change() CASCADE")
