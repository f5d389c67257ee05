"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "code_failure",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_code_failure")),
    )
    op.create_index(
        op.f("ix_code_failure_phone_hash"), "code_failure", ["phone_hash"], unique=False
    )
    op.create_table(
        "drug",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("product_key", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("generic_name", sa.Text(), nullable=False),
        sa.Column("brand_name", sa.Text(), nullable=True),
        sa.Column("active_ingredients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("strength", sa.Text(), nullable=False),
        sa.Column("dosage_form", sa.Text(), nullable=False),
        sa.Column("route", sa.Text(), server_default="", nullable=False),
        sa.Column("pack", sa.Text(), nullable=False),
        sa.Column("rx_only", sa.Boolean(), nullable=False),
        sa.Column("is_controlled", sa.Boolean(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("label_set_id", sa.Text(), nullable=True),
        sa.Column("label_summary", sa.Text(), server_default="", nullable=False),
        sa.Column("labeler", sa.Text(), server_default="", nullable=False),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.CheckConstraint("price > 0", name=op.f("ck_drug_price_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_drug_stock_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drug")),
        sa.UniqueConstraint("sku", name=op.f("uq_drug_sku")),
    )
    op.create_index(op.f("ix_drug_product_key"), "drug", ["product_key"], unique=False)
    op.create_table(
        "drug_category",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_drug_category")),
    )
    op.create_table(
        "drug_product",
        sa.Column("sort_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("product_key", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("first_word", sa.Text(), nullable=False),
        sa.Column("words", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("amounts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("sort_index", name=op.f("pk_drug_product")),
    )
    op.create_index(
        op.f("ix_drug_product_category_sort_index"),
        "drug_product",
        ["category", "sort_index"],
        unique=False,
    )
    op.create_index(
        op.f("ix_drug_product_words"),
        "drug_product",
        ["words"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "drug_word",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.Column("is_ingredient", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_drug_word")),
    )
    op.create_index(
        op.f("ix_drug_word_word"),
        "drug_word",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "heartbeat",
        sa.Column("process_name", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("process_name", name=op.f("pk_heartbeat")),
    )
    op.create_table(
        "one_time_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "staff_sign_in",
                "delete_account",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("is_usable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_code")),
    )
    op.create_index(
        op.f("ix_one_time_code_phone_hash"), "one_time_code", ["phone_hash"], unique=False
    )
    op.create_table(
        "pending_image_deletion",
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("image_id", name=op.f("pk_pending_image_deletion")),
    )
    op.create_table(
        "profile",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("female", "male", "other", name="sex", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("conditions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("allergies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "display_mode",
            sa.Enum("standard", "large", name="displaymode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_viewer_only", sa.Boolean(), nullable=False),
        sa.Column("accepted_notice_version", sa.Integer(), nullable=True),
        sa.Column("credit_balance", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "credit_balance >= 0", name=op.f("ck_profile_credit_balance_not_negative")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile")),
        sa.UniqueConstraint("phone", name=op.f("uq_profile_phone")),
    )
    op.create_index(op.f("ix_profile_created_at_id"), "profile", ["created_at", "id"], unique=False)
    op.create_table(
        "staff_member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "manager", "doctor", "pharmacist", name="staffrole", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_member")),
        sa.UniqueConstraint("phone", name=op.f("uq_staff_member_phone")),
    )
    op.create_table(
        "address",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient", sa.LargeBinary(), nullable=False),
        sa.Column("phone", sa.LargeBinary(), nullable=False),
        sa.Column("line", sa.LargeBinary(), nullable=False),
        sa.Column("city", sa.LargeBinary(), nullable=False),
        sa.Column("postcode", sa.LargeBinary(), nullable=False),
        sa.Column("delivery_note", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_address_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address")),
    )
    op.create_index(op.f("ix_address_user_id"), "address", ["user_id"], unique=False)
    op.create_index(
        "uq_address_default",
        "address",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hr_high",
                "hr_low",
                "spo2_low",
                "no_data",
                "bp_high",
                "glucose_low",
                "glucose_high",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "acknowledged", "handled", name="alertstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("secondary_value", sa.Double(), nullable=True),
        sa.Column("limit", sa.Integer(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_deferred_notification", sa.Boolean(), nullable=False),
        sa.Column("sms_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("handled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("handled_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["handled_by_id"],
            ["staff_member.id"],
            name=op.f("fk_alert_handled_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_alert_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert")),
    )
    op.create_index(
        op.f("ix_alert_sms_due_at"),
        "alert",
        ["sms_due_at"],
        unique=False,
        postgresql_where=sa.text("sms_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_alert_unhandled",
        "alert",
        ["notified_at"],
        unique=False,
        postgresql_where=sa.text("state <> 'handled'"),
    )
    op.create_index(
        op.f("ix_alert_user_id_notified_at_id"),
        "alert",
        ["user_id", "notified_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_alert_open",
        "alert",
        ["user_id", "kind"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "alert_limits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("spo2_low", sa.Integer(), nullable=False),
        sa.Column("hr_high", sa.Integer(), nullable=False),
        sa.Column("hr_low", sa.Integer(), nullable=False),
        sa.Column("set_by_id", sa.Uuid(), nullable=True),
        sa.Column("set_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["set_by_id"],
            ["staff_member.id"],
            name=op.f("fk_alert_limits_set_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_alert_limits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_alert_limits")),
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum("read", "change", name="auditaction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "resource",
            sa.Enum(
                "profile",
                "vitals",
                "alerts",
                "alert_limits",
                "reports",
                "manager_chat",
                "records",
                "follow_ups",
                "medicines",
                "consultation",
                "order",
                name="auditresource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("is_repeat", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_member.id"], name=op.f("fk_audit_entry_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_audit_entry_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"], ["profile.id"], name=op.f("fk_audit_entry_viewer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(
        "ix_audit_entry_shown",
        "audit_entry",
        ["user_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_repeat"),
    )
    op.create_index(op.f("ix_audit_entry_user_id"), "audit_entry", ["user_id"], unique=False)
    op.create_index(op.f("ix_audit_entry_viewer_id"), "audit_entry", ["viewer_id"], unique=False)
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, staff_id) = 1", name=op.f("ck_auth_session_one_account")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_member.id"],
            name=op.f("fk_auth_session_staff_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_auth_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_session_staff_id"), "auth_session", ["staff_id"], unique=False)
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "care_team_notice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "urgent_chat",
                "urgent_complaint",
                "new_alert",
                "overdue_reply",
                name="noticereason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profile.id"],
            name=op.f("fk_care_team_notice_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_team_notice")),
    )
    op.create_index(
        op.f("ix_care_team_notice_user_id"), "care_team_notice", ["user_id"], unique=False
    )
    op.create_table(
        "consent",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notice_version", sa.Integer(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_consent_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consent")),
    )
    op.create_index(op.f("ix_consent_user_id"), "consent", ["user_id"], unique=False)
    op.create_table(
        "credit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "signup",
                "consult",
                "order",
                "refund",
                name="creditreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "ref_kind",
            sa.Enum("consultation", "order", name="creditrefkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("delta <> 0", name=op.f("ck_credit_entry_delta_not_zero")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_credit_entry_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entry")),
        sa.UniqueConstraint(
            "user_id",
            "reason",
            "ref_id",
            name=op.f("uq_credit_entry_user_id_reason_ref_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_credit_entry_user_id_at_id"), "credit_entry", ["user_id", "at", "id"], unique=False
    )
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ble_id", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unpaired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("battery", sa.Integer(), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_reading_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_no_data_alert", sa.Boolean(), nullable=False),
        sa.Column("reports_stale_from", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_device_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device")),
        sa.UniqueConstraint("user_id", "ble_id", name=op.f("uq_device_user_id_ble_id")),
    )
    op.create_index(
        "uq_device_paired",
        "device",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("unpaired_at IS NULL"),
    )
    op.create_table(
        "doctor",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("areas", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("fee", sa.Integer(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.CheckConstraint("fee > 0", name=op.f("ck_doctor_fee_positive")),
        sa.ForeignKeyConstraint(["id"], ["staff_member.id"], name=op.f("fk_doctor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doctor")),
    )
    op.create_table(
        "encouragement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["profile.id"],
            name=op.f("fk_encouragement_sender_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_encouragement_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_encouragement")),
    )
    op.create_index(
        op.f("ix_encouragement_sender_id"), "encouragement", ["sender_id"], unique=False
    )
    op.create_index(
        op.f("ix_encouragement_user_id_at_id"),
        "encouragement",
        ["user_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "follow_up",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "call", "education", "review", name="followupkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "planned", "done", "missed", name="followupstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("outcome", sa.LargeBinary(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_follow_up_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_up")),
    )
    op.create_index(
        "ix_follow_up_planned",
        "follow_up",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("state = 'planned'"),
    )
    op.create_index(
        op.f("ix_follow_up_user_id_due_at_id"),
        "follow_up",
        ["user_id", "due_at", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_key",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_idempotency_key_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_key")),
    )
    op.create_table(
        "manager_thread",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_staff_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overdue_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "urgent_reason",
            sa.Enum(
                "urgent_chat",
                "urgent_complaint",
                "new_alert",
                "overdue_reply",
                name="noticereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("urgent_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_manager_thread_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_manager_thread")),
    )
    op.create_index(
        op.f("ix_manager_thread_reply_due_at"),
        "manager_thread",
        ["reply_due_at"],
        unique=False,
        postgresql_where=sa.text("reply_due_at IS NOT NULL"),
    )
    op.create_table(
        "measurement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "blood_pressure", "glucose", name="measurementkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("systolic", sa.Integer(), nullable=True),
        sa.Column("diastolic", sa.Integer(), nullable=True),
        sa.Column("glucose", sa.Double(), nullable=True),
        sa.Column(
            "glucose_unit",
            sa.Enum("mg/dL", "mmol/L", name="glucoseunit", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "meal_timing",
            sa.Enum("before_meal", "after_meal", name="mealtiming", native_enum=False, length=32),
            nullable=True,
        ),
        sa.CheckConstraint(
            "CASE kind WHEN 'glucose' THEN num_nulls(glucose, glucose_unit) ELSE num_nulls(systolic, diastolic) END = 0",
            name=op.f("ck_measurement_values_match_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_measurement_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurement")),
    )
    op.create_index(
        op.f("ix_measurement_user_id_kind_measured_at_id"),
        "measurement",
        ["user_id", "kind", "measured_at", "id"],
        unique=False,
    )
    op.create_table(
        "medical_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "lab",
                "imaging",
                "discharge",
                "prescription",
                "other",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("title", sa.LargeBinary(), nullable=True),
        sa.Column("staff_summary", sa.LargeBinary(), nullable=True),
        sa.Column("summarized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_medical_record_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medical_record")),
    )
    op.create_index(
        "ix_medical_record_unsummarized",
        "medical_record",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("summarized_at IS NULL"),
    )
    op.create_index(
        op.f("ix_medical_record_user_id_date_created_at_id"),
        "medical_record",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "alerts",
                "messages",
                "reminders",
                name="notificationchannel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["profile.id"],
            name=op.f("fk_notification_subject_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_notification_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(
        op.f("ix_notification_created_at"), "notification", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notification_subject_id"), "notification", ["subject_id"], unique=False
    )
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "pending_sms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.LargeBinary(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_pending_sms_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_sms")),
    )
    op.create_index(op.f("ix_pending_sms_user_id"), "pending_sms", ["user_id"], unique=False)
    op.create_table(
        "report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "week", "month", name="periodkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("wear_minutes", sa.Integer(), nullable=False),
        sa.Column("stats", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "glucose_unit",
            sa.Enum("mg/dL", "mmol/L", name="glucoseunit", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("ai_text", sa.LargeBinary(), nullable=False),
        sa.Column("explanation_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("explanation_attempt_count", sa.Integer(), nullable=False),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_report_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report")),
        sa.UniqueConstraint(
            "user_id", "last_date", "period", name=op.f("uq_report_user_id_last_date_period")
        ),
    )
    op.create_index(
        op.f("ix_report_explanation_due_at"),
        "report",
        ["explanation_due_at"],
        unique=False,
        postgresql_where=sa.text("explanation_due_at IS NOT NULL"),
    )
    op.create_table(
        "report_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generated_through", sa.Date(), nullable=False),
        sa.Column("covered_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stale_from", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_report_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_report_progress")),
    )
    op.create_table(
        "share_grant",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_phone", sa.Text(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=True),
        sa.Column("scopes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "expired",
                "revoked",
                name="grantstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_share_grant_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"], ["profile.id"], name=op.f("fk_share_grant_viewer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_grant")),
    )
    op.create_index(op.f("ix_share_grant_owner_id"), "share_grant", ["owner_id"], unique=False)
    op.create_index(op.f("ix_share_grant_viewer_id"), "share_grant", ["viewer_id"], unique=False)
    op.create_index(
        op.f("ix_share_grant_viewer_phone"), "share_grant", ["viewer_phone"], unique=False
    )
    op.create_index(
        "uq_share_grant_unrevoked",
        "share_grant",
        ["owner_id", "viewer_phone"],
        unique=True,
        postgresql_where=sa.text("state <> 'revoked'"),
    )
    op.create_table(
        "alert_episode",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("secondary_value", sa.Double(), nullable=True),
        sa.Column("acknowledged_value", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alert.id"], name=op.f("fk_alert_episode_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_episode")),
    )
    op.create_index(
        op.f("ix_alert_episode_alert_id_end_at"),
        "alert_episode",
        ["alert_id", "end_at"],
        unique=False,
    )
    op.create_table(
        "alert_recipient",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alert.id"], name=op.f("fk_alert_recipient_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_alert_recipient_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "user_id", name=op.f("pk_alert_recipient")),
    )
    op.create_index(
        op.f("ix_alert_recipient_user_id"), "alert_recipient", ["user_id"], unique=False
    )
    op.create_table(
        "consultation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("complaint", sa.LargeBinary(), nullable=False),
        sa.Column("include_health_summary", sa.Boolean(), nullable=False),
        sa.Column("red_flag", sa.Text(), nullable=True),
        sa.Column("needs_reply", sa.Boolean(), nullable=False),
        sa.Column("fee", sa.Integer(), nullable=False),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "unpaid",
                "waiting",
                "active",
                "closed",
                "cancelled",
                "refunded",
                name="consultationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_reply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_unread_announced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["doctor.id"], name=op.f("fk_consultation_doctor_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_consultation_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultation")),
    )
    op.create_index(
        op.f("ix_consultation_doctor_id_state_opened_at_id"),
        "consultation",
        ["doctor_id", "state", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_consultation_unannounced",
        "consultation",
        ["unread_since"],
        unique=False,
        postgresql_where=sa.text("unread_since IS NOT NULL AND NOT is_unread_announced"),
    )
    op.create_index(
        op.f("ix_consultation_user_id_opened_at_id"),
        "consultation",
        ["user_id", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_consultation_waiting",
        "consultation",
        ["paid_at"],
        unique=False,
        postgresql_where=sa.text("state = 'waiting'"),
    )
    op.create_table(
        "image",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("original_name", sa.LargeBinary(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("page_index", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["medical_record.id"],
            name=op.f("fk_image_record_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_image_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_image")),
    )
    op.create_index(op.f("ix_image_record_id"), "image", ["record_id"], unique=False)
    op.create_index(
        "ix_image_unattached",
        "image",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_index(op.f("ix_image_user_id"), "image", ["user_id"], unique=False)
    op.create_table(
        "reading",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("hr", "spo2", "sleep", name="readingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column(
            "sleep_stage",
            sa.Enum(
                "awake", "light", "deep", "rem", name="sleepstage", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("is_active", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["device.id"], name=op.f("fk_reading_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", "kind", "start_at", name=op.f("pk_reading")),
    )
    op.create_table(
        "socket_connection",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_session.id"],
            name=op.f("fk_socket_connection_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connection")),
    )
    op.create_index(
        op.f("ix_socket_connection_session_id"), "socket_connection", ["session_id"], unique=False
    )
    op.create_table(
        "consult_message",
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("patient", "doctor", name="consultsender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultation_id"],
            ["consultation.id"],
            name=op.f("fk_consult_message_consultation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["image.id"],
            name=op.f("fk_consult_message_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("consultation_id", "id", name=op.f("pk_consult_message")),
    )
    op.create_index(
        op.f("ix_consult_message_consultation_id_at_id"),
        "consult_message",
        ["consultation_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_consult_message_image_id"), "consult_message", ["image_id"], unique=False
    )
    op.create_table(
        "consultation_record",
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultation_id"],
            ["consultation.id"],
            name=op.f("fk_consultation_record_consultation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["medical_record.id"],
            name=op.f("fk_consultation_record_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "consultation_id", "record_id", name=op.f("pk_consultation_record")
        ),
    )
    op.create_index(
        op.f("ix_consultation_record_record_id"), "consultation_record", ["record_id"], unique=False
    )
    op.create_table(
        "manager_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("patient", "ai", "staff", name="managersender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reply_kind",
            sa.Enum(
                "answer",
                "emergency",
                "referral",
                "handoff",
                name="replykind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("needs_ai_reply", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alert.id"],
            name=op.f("fk_manager_message_alert_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["image.id"],
            name=op.f("fk_manager_message_image_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_member.id"], name=op.f("fk_manager_message_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_manager_message_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_manager_message")),
    )
    op.create_index(
        op.f("ix_manager_message_alert_id"), "manager_message", ["alert_id"], unique=False
    )
    op.create_index(
        op.f("ix_manager_message_image_id"), "manager_message", ["image_id"], unique=False
    )
    op.create_index(
        "ix_manager_message_unanswered",
        "manager_message",
        ["at"],
        unique=False,
        postgresql_where=sa.text("needs_ai_reply"),
    )
    op.create_index(
        op.f("ix_manager_message_user_id_at"), "manager_message", ["user_id", "at"], unique=True
    )
    op.create_table(
        "prescription",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expiry_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reissued_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["consultation_id"],
            ["consultation.id"],
            name=op.f("fk_prescription_consultation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["doctor.id"], name=op.f("fk_prescription_doctor_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_prescription_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prescription")),
    )
    op.create_index(
        op.f("ix_prescription_consultation_id"), "prescription", ["consultation_id"], unique=False
    )
    op.create_index(
        op.f("ix_prescription_expires_at"), "prescription", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_prescription_user_id_issued_at_id"),
        "prescription",
        ["user_id", "issued_at", "id"],
        unique=False,
    )
    op.create_table(
        "medication",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("drug_id", sa.Uuid(), nullable=True),
        sa.Column("doctor_id", sa.Uuid(), nullable=True),
        sa.Column("prescription_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("active_ingredients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("instructions", sa.LargeBinary(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "tablet",
                "capsule",
                "puff",
                "drop",
                "ml",
                "unit",
                "patch",
                "dose",
                name="doseunit",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "active", "paused", "stopped", name="medicationstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("schedule_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("counted_units", sa.Double(), nullable=True),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("runs_out_on", sa.Date(), nullable=True),
        sa.Column("low_supply_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "counted_units >= 0", name=op.f("ck_medication_counted_units_not_negative")
        ),
        sa.ForeignKeyConstraint(["doctor_id"], ["doctor.id"], name=op.f("fk_medication_doctor_id")),
        sa.ForeignKeyConstraint(["drug_id"], ["drug.id"], name=op.f("fk_medication_drug_id")),
        sa.ForeignKeyConstraint(
            ["prescription_id"],
            ["prescription.id"],
            name=op.f("fk_medication_prescription_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_medication_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medication")),
    )
    op.create_index(
        op.f("ix_medication_prescription_id"), "medication", ["prescription_id"], unique=False
    )
    op.create_index(
        "ix_medication_running_out",
        "medication",
        ["runs_out_on"],
        unique=False,
        postgresql_where=sa.text("low_supply_notified_at IS NULL"),
    )
    op.create_index(
        op.f("ix_medication_user_id_created_at"),
        "medication",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "order",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("prescription_id", sa.Uuid(), nullable=True),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "unpaid",
                "paid",
                "packed",
                "shipped",
                "delivered",
                "cancelled",
                "refunded",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_reserved", sa.Boolean(), nullable=False),
        sa.Column("subtotal", sa.Integer(), nullable=False),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("cancellation_reason", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("packed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("total = subtotal - credits_used", name=op.f("ck_order_total_matches")),
        sa.ForeignKeyConstraint(
            ["address_id"], ["address.id"], name=op.f("fk_order_address_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["prescription_id"],
            ["prescription.id"],
            name=op.f("fk_order_prescription_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_order_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order")),
    )
    op.create_index(op.f("ix_order_address_id"), "order", ["address_id"], unique=False)
    op.create_index(op.f("ix_order_prescription_id"), "order", ["prescription_id"], unique=False)
    op.create_index(
        "ix_order_queue",
        "order",
        ["paid_at", "id"],
        unique=False,
        postgresql_where=sa.text("state IN ('paid', 'packed', 'shipped')"),
    )
    op.create_index(
        "ix_order_unpaid",
        "order",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'unpaid'"),
    )
    op.create_index(
        op.f("ix_order_user_id_created_at_id"),
        "order",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "prescription_item",
        sa.Column("prescription_id", sa.Uuid(), nullable=False),
        sa.Column("drug_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("dose", sa.LargeBinary(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_prescription_item_qty_positive")),
        sa.ForeignKeyConstraint(
            ["drug_id"], ["drug.id"], name=op.f("fk_prescription_item_drug_id")
        ),
        sa.ForeignKeyConstraint(
            ["prescription_id"],
            ["prescription.id"],
            name=op.f("fk_prescription_item_prescription_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("prescription_id", "drug_id", name=op.f("pk_prescription_item")),
    )
    op.create_table(
        "dose_record",
        sa.Column("medication_id", sa.Uuid(), nullable=False),
        sa.Column("dose_time_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("units", sa.Double(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("taken", "skipped", "undone", name="dosestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["medication_id"],
            ["medication.id"],
            name=op.f("fk_dose_record_medication_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_dose_record_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "medication_id", "dose_time_id", "date", name=op.f("pk_dose_record")
        ),
    )
    op.create_index(
        op.f("ix_dose_record_user_id_date"), "dose_record", ["user_id", "date"], unique=False
    )
    op.create_table(
        "order_address",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.LargeBinary(), nullable=False),
        sa.Column("phone", sa.LargeBinary(), nullable=False),
        sa.Column("line", sa.LargeBinary(), nullable=False),
        sa.Column("city", sa.LargeBinary(), nullable=False),
        sa.Column("postcode", sa.LargeBinary(), nullable=False),
        sa.Column("delivery_note", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["order.id"], name=op.f("fk_order_address_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_order_address")),
    )
    op.create_table(
        "order_item",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("drug_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_order_item_qty_positive")),
        sa.ForeignKeyConstraint(["drug_id"], ["drug.id"], name=op.f("fk_order_item_drug_id")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["order.id"], name=op.f("fk_order_item_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("order_id", "drug_id", name=op.f("pk_order_item")),
    )
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("consultation_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "succeeded",
                "declined",
                "expired",
                "refunded",
                name="paymentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reconciled", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "consultation_id IS NULL OR order_id IS NULL", name=op.f("ck_payment_one_payable")
        ),
        sa.CheckConstraint(
            "credits_used BETWEEN 0 AND amount", name=op.f("ck_payment_credits_at_most_half")
        ),
        sa.ForeignKeyConstraint(
            ["consultation_id"],
            ["consultation.id"],
            name=op.f("fk_payment_consultation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["order.id"], name=op.f("fk_payment_order_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_payment_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
    )
    op.create_index(
        op.f("ix_payment_consultation_id"), "payment", ["consultation_id"], unique=False
    )
    op.create_index(op.f("ix_payment_order_id"), "payment", ["order_id"], unique=False)
    op.create_index(
        "ix_payment_unreconciled",
        "payment",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_reconciled"),
    )
    op.create_index(op.f("ix_payment_user_id"), "payment", ["user_id"], unique=False)
    op.create_index(
        "uq_payment_consultation",
        "payment",
        ["consultation_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'succeeded')"),
    )
    op.create_index(
        "uq_payment_order",
        "payment",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('pending', 'succeeded')"),
    )
    op.create_table(
        "refund",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["payment_id"], ["payment.id"], name=op.f("fk_refund_payment_id")),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_refund")),
    )
    op.create_index(
        "ix_refund_unconfirmed",
        "refund",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("refund")
    op.drop_table("payment")
    op.drop_table("order_item")
    op.drop_table("order_address")
    op.drop_table("dose_record")
    op.drop_table("prescription_item")
    op.drop_table("order")
    op.drop_table("medication")
    op.drop_table("prescription")
    op.drop_table("manager_message")
    op.drop_table("consultation_record")
    op.drop_table("consult_message")
    op.drop_table("socket_connection")
    op.drop_table("reading")
    op.drop_table("image")
    op.drop_table("consultation")
    op.drop_table("alert_recipient")
    op.drop_table("alert_episode")
    op.drop_table("share_grant")
    op.drop_table("report_progress")
    op.drop_table("report")
    op.drop_table("pending_sms")
    op.drop_table("notification")
    op.drop_table("medical_record")
    op.drop_table("measurement")
    op.drop_table("manager_thread")
    op.drop_table("idempotency_key")
    op.drop_table("follow_up")
    op.drop_table("encouragement")
    op.drop_table("doctor")
    op.drop_table("device")
    op.drop_table("credit_entry")
    op.drop_table("consent")
    op.drop_table("care_team_notice")
    op.drop_table("auth_session")
    op.drop_table("audit_entry")
    op.drop_table("alert_limits")
    op.drop_table("alert")
    op.drop_table("address")
    op.drop_table("staff_member")
    op.drop_table("profile")
    op.drop_table("pending_image_deletion")
    op.drop_table("one_time_code")
    op.drop_table("heartbeat")
    op.drop_table("drug_word")
    op.drop_table("drug_product")
    op.drop_table("drug_category")
    op.drop_table("drug")
    op.drop_table("code_failure")
