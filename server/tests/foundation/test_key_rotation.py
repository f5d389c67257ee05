from cryptography.fernet import Fernet

from ringwell.extensions import db
from ringwell.services import key_rotation
from tests.support.clients import create_client
from tests.support.sample_patient import create_complete_patient


def test_data_is_readable_without_the_old_key_after_rotation(app, settings, monkeypatch):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 3)
    client = create_client(create_complete_patient())
    photo_url = client.get("/records").json["items"][0]["images"][0]["url"]

    def read_everything():
        tables = [table for table in db.metadata.sorted_tables if table.name != "reading"]
        rows = [db.session.execute(t.select().order_by(*t.primary_key)).all() for t in tables]
        return rows, client.get(photo_url).data

    expected_data = read_everything()
    new_key = Fernet.generate_key().decode()
    settings.encryption_keys = [new_key, *settings.encryption_keys]

    app.test_cli_runner().invoke(args=["keys", "rotate"], catch_exceptions=False)
    settings.encryption_keys = [new_key]

    assert read_everything() == expected_data
