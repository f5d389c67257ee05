"""The sample doctors' listings."""

from flask import current_app
from sqlalchemy import select

from dev.seeding import shared_seed
from dev.settings import ACCOUNTS
from ringwell.extensions import db
from ringwell.models.doctor import Doctor
from ringwell.models.staff import StaffMember

# Title, fee in cents and areas, as `flask doctors set` takes them.
LISTINGS = {
    "Dr. Ada Okafor": ("Cardiologist", 1800, ["heart", "blood_pressure"]),
    "Dr. Luis Moreno": (
        "Internal medicine",
        1200,
        ["heart", "blood_pressure", "diabetes", "lungs"],
    ),
    "Dr. Mei Tanaka": ("Endocrinologist", 1600, ["diabetes"]),
    "Dr. Peter Lindqvist": ("Pulmonologist", 1700, ["lungs"]),
    "Dr. Priya Raman": ("Rheumatologist", 1500, ["joints", "general"]),
    "Dr. Hannah Brooks": ("Family doctor", 100, ["general"]),
}
OFFLINE_DOCTOR_NAME = "Dr. Luis Moreno"


def get_doctor(name: str) -> Doctor:
    statement = select(Doctor).join(Doctor.staff_member).where(StaffMember.name == name)
    return db.session.scalars(statement).one()


@shared_seed(order=20)
def seed_doctors() -> None:
    phones = {account["name"]: account["phone"] for account in ACCOUNTS["staff"]}
    runner = current_app.test_cli_runner()
    for name, (title, fee, areas) in LISTINGS.items():
        options = [f"--title={title}", f"--fee={fee}", *(f"--area={area}" for area in areas)]
        runner.invoke(args=["doctors", "set", phones[name], *options], catch_exceptions=False)
        get_doctor(name).online = name != OFFLINE_DOCTOR_NAME
