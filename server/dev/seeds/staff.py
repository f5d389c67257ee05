from dev.seeding import shared_seed
from dev.settings import ACCOUNTS
from ringwell.models.staff import StaffRole
from ringwell.services.staff_accounts import create_staff_member


@shared_seed(order=0)
def seed_staff() -> None:
    for account in ACCOUNTS["staff"]:
        create_staff_member(account["phone"], account["name"], StaffRole(account["role"]))
