"""The reports of the readings that earlier seeds stored."""

from dev.seeding import patient_seed
from ringwell.clock import get_now
from ringwell.models.profile import Profile
from ringwell.tasks.reports import process_batch


@patient_seed("reports", order=35)
def seed_reports(profile: Profile) -> None:
    process_batch([profile.id], get_now())
