"""Data that was stored at revision 0002 is complete and usable after an upgrade to head."""

import flask_migrate
import pytest
from sqlalchemy import MetaData, insert, select

from ringwell.extensions import db
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffRole
from tests.factories.accounts import StaffMemberFactory
from tests.support import revision_0002
from tests.support.clients import create_client
from tests.support.revision_0002 import STORED_AT


def reflect_tables():
    metadata = MetaData()
    metadata.reflect(db.engine)
    return {name: table for name, table in metadata.tables.items() if name != "alembic_version"}


def read_rows(tables):
    with db.engine.connect() as connection:
        return {
            name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for name, table in tables.items()
        }


def describe_table(table):
    columns = {(column.name, repr(column.type), column.nullable) for column in table.columns}
    return columns, {item.name for item in (*table.indexes, *table.constraints)}


@pytest.fixture
def old_tables(app):
    """The tables of revision 0002, with their rows. The database returns to head afterwards."""
    flask_migrate.downgrade(revision="0002")
    try:
        tables = reflect_tables()
        with db.engine.begin() as connection:
            for table_name, values in revision_0002.build_rows():
                connection.execute(insert(tables[table_name]).values(values))
        yield tables
    finally:
        db.session.rollback()
        flask_migrate.upgrade()


def test_upgrade_keeps_every_stored_value(old_tables):
    old_rows = read_rows(old_tables)

    flask_migrate.upgrade()

    assert read_rows(old_tables) == old_rows


def test_every_table_that_a_later_migration_changes_has_stored_rows(old_tables):
    old_rows = read_rows(old_tables)

    flask_migrate.upgrade()

    new_tables = reflect_tables()
    changed_names = [
        name
        for name, table in old_tables.items()
        if describe_table(table) != describe_table(new_tables[name])
    ]
    assert changed_names != []
    assert [name for name in changed_names if not old_rows[name]] == []


@pytest.fixture
def upgraded_client(old_tables, time_machine):
    flask_migrate.upgrade()
    time_machine.move_to(STORED_AT)
    return create_client(db.session.get_one(Profile, revision_0002.USER_ID))


def test_deleting_stored_measurements_withdraws_only_their_alerts(upgraded_client):
    for measurement_id in (revision_0002.PRESSURE_ID, revision_0002.GLUCOSE_ID):
        upgraded_client.delete(f"/measurements/{measurement_id}")

    alerts = upgraded_client.get("/alerts").json["items"]
    assert {alert["kind"]: bool(alert["withdrawnAt"]) for alert in alerts} == {
        "bp_high": True,
        "glucose_low": True,
        "glucose_high": False,
    }


def test_stored_medicine_keeps_its_doses_and_receives_its_shipped_order(upgraded_client):
    pharmacist_client = create_client(StaffMemberFactory(role=StaffRole.PHARMACIST))

    pharmacist_client.post(f"/staff/orders/{revision_0002.ORDER_ID}/deliver")

    medication_list = upgraded_client.get("/medications").json
    (medication,) = medication_list["items"]
    assert (medication["name"], medication["supplyUnits"]) == ("Aspirin 81 mg", 40)
    assert [record["status"] for record in medication_list["doseRecords"]] == ["taken"]
