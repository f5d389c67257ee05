"""One production stack for all tests here, on an empty database that only the CLI sets up."""

import pytest

from dev.databases import create_temporary_database
from dev.production_stack.stack import run_production_stack
from tests.fakes import hyperswitch as fake_hyperswitch
from tests.fakes import kannel as fake_kannel
from tests.fakes.serving import serve_fake
from tests.production.deployment import DOCTOR_PHONE, PHARMACIST_PHONE, Deployment

CATALOG = """\
sku,name,generic_name,strength,dosage_form,pack,rx_only,dea_schedule,category,price_cents
A-1,Amlodipine,amlodipine besylate,5 mg,tablet,30 tablets,true,,Heart,420
"""


def set_up_clinic(stack):
    stack.run_flask("staff", "create", DOCTOR_PHONE, "--name", "Dr. Lee", "--role", "doctor")
    stack.run_flask("staff", "create", PHARMACIST_PHONE, "--name", "Sam", "--role", "pharmacist")
    stack.run_flask(
        "doctors", "set", DOCTOR_PHONE, "--title=Cardiologist", "--area=heart", "--fee=60"
    )
    catalog_path = stack.directory / "catalog.csv"
    catalog_path.write_text(CATALOG)
    stack.run_flask("catalog", "import", str(catalog_path), "--default-stock", "10")


@pytest.fixture(scope="session")
def deployment():
    with (
        serve_fake(fake_kannel.FakeKannel()) as kannel,
        serve_fake(fake_hyperswitch.FakeHyperswitch()) as hyperswitch,
        create_temporary_database("ringwell_production") as database_url,
    ):
        settings = {
            "KANNEL_URL": kannel.url,
            "KANNEL_USERNAME": fake_kannel.USERNAME,
            "KANNEL_PASSWORD": fake_kannel.PASSWORD,
            "HYPERSWITCH_URL": hyperswitch.url,
            "HYPERSWITCH_API_KEY": fake_hyperswitch.API_KEY,
            "HYPERSWITCH_WEBHOOK_KEY": fake_hyperswitch.WEBHOOK_KEY,
        }
        with run_production_stack(database_url, settings) as stack:
            set_up_clinic(stack)
            yield Deployment(stack, kannel, hyperswitch)
