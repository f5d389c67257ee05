import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from cryptography.fernet import Fernet
from sqlalchemy import select, text

from ringwell.extensions import db
from ringwell.models.base import EncryptedText
from ringwell.models.notification import Notification
from ringwell.services.notifications import notify_user


@pytest.fixture
def stored_notification(patient):
    notify_user(patient.id, kind="test", title="Ruth", body="A private sentence")
    db.session.commit()


def test_migrations_build_the_models_schema(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


@pytest.mark.usefixtures("stored_notification")
def test_encrypted_text_is_unreadable_in_the_database():
    stored_bytes = db.session.scalar(text("SELECT body FROM notification"))

    assert b"private" not in stored_bytes


@pytest.mark.usefixtures("stored_notification")
def test_encrypted_text_stays_readable_after_a_new_key_is_added(settings):
    settings.encryption_keys = [Fernet.generate_key().decode(), *settings.encryption_keys]

    assert db.session.scalar(select(Notification.body)) == "A private sentence"


@pytest.mark.parametrize(
    ("table_name", "column_name"),
    [
        ("address", "line"),
        ("consult_message", "text"),
        ("consultation", "complaint"),
        ("manager_message", "text"),
        ("medical_record", "staff_summary"),
        ("order_address", "line"),
    ],
)
def test_personal_text_is_an_encrypted_column(migrated_app, table_name, column_name):
    assert isinstance(db.metadata.tables[table_name].columns[column_name].type, EncryptedText)
