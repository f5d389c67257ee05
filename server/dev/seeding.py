"""Runs the seeds: shared ones once per database, patient ones per sample patient."""

import secrets
from collections.abc import Callable, Collection
from typing import Any

from tzlocal import get_localzone_name

from dev.settings import ACCOUNTS
from ringwell.extensions import db
from ringwell.models.profile import PRIVACY_NOTICE_VERSION, Profile, Sex
from ringwell.services import profiles
from ringwell.services.staff_accounts import find_staff_member

SharedSeed = Callable[[], None]
PatientSeed = Callable[[Profile], None]

SAMPLE_PROFILE = {
    "name": ACCOUNTS["patient"]["name"],
    "birth_year": 1951,
    "sex": Sex.FEMALE,
    "conditions": ["High blood pressure", "Type 2 diabetes"],
    "allergies": ["Penicillin"],
    "time_zone": "America/New_York",
}

shared_seeds: list[tuple[int, SharedSeed]] = []
patient_seeds: dict[str, tuple[int, PatientSeed]] = {}


def shared_seed(order: int) -> Callable[[SharedSeed], SharedSeed]:
    """Register data that all patients share. Lower `order` runs first."""

    def register_seed(seed: SharedSeed) -> SharedSeed:
        shared_seeds.append((order, seed))
        return seed

    return register_seed


def patient_seed(name: str, order: int) -> Callable[[PatientSeed], PatientSeed]:
    """Register one patient's data under `name`. Lower `order` runs first."""

    def register_seed(seed: PatientSeed) -> PatientSeed:
        patient_seeds[name] = (order, seed)
        return seed

    return register_seed


def create_sample_phone() -> str:
    """Return a random number in area code 555, which no carrier serves."""
    return f"+1555{2_000_000 + secrets.randbelow(8_000_000)}"


def create_sample_patient(phone: str, seed_names: Collection[str], **fields: Any) -> Profile:
    """Create an onboarded patient with `fields`, and run the seeds in `seed_names` for her."""
    profile = profiles.create_profile(phone)
    profiles.record_consent(profile, PRIVACY_NOTICE_VERSION)
    profiles.update_profile(profile, SAMPLE_PROFILE | fields)
    for name in sorted(seed_names, key=lambda name: patient_seeds[name][0]):
        patient_seeds[name][1](profile)
        db.session.commit()
    return profile


def seed_database() -> None:
    """Seed a new database. A database that has the staff accounts is not changed."""
    if find_staff_member(ACCOUNTS["staff"][0]["phone"]) is not None:
        return
    for _, seed in sorted(shared_seeds, key=lambda entry: entry[0]):
        seed()
        db.session.commit()
    # The preview sets her time zone to this machine's, so her nights are seeded in that zone.
    create_sample_patient(
        ACCOUNTS["patient"]["phone"], patient_seeds, time_zone=get_localzone_name()
    )
