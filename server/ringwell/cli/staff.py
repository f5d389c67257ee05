"""`flask staff`: create, disable and list staff accounts."""

import click
from flask.cli import AppGroup

from ringwell.models.staff import StaffMember, StaffRole
from ringwell.phones import normalize_phone
from ringwell.services import staff_accounts

command_group = AppGroup("staff", help="Manage staff accounts.")


def parse_phone(text: str) -> str:
    try:
        return normalize_phone(text)
    except ValueError as error:
        raise click.BadParameter(f"{text!r}: {error}", param_hint="PHONE") from error


def get_staff_member(phone: str) -> StaffMember:
    staff_member = staff_accounts.find_staff_member(parse_phone(phone))
    if staff_member is None:
        raise click.ClickException(f"No staff account has the phone {phone!r}")
    return staff_member


@command_group.command("create")
@click.argument("phone")
@click.option("--name", required=True, help="The name that patients see.")
@click.option("--role", required=True, type=click.Choice([role.value for role in StaffRole]))
def create_account(phone: str, name: str, role: str) -> None:
    """Create the account that signs in with PHONE."""
    e164_number = parse_phone(phone)
    if not name.strip():
        raise click.BadParameter("must not be empty", param_hint="--name")
    if staff_accounts.find_staff_member(e164_number) is not None:
        raise click.ClickException(f"A staff account with the phone {e164_number} already exists")
    staff_member = staff_accounts.create_staff_member(e164_number, name.strip(), StaffRole(role))
    click.echo(f"Created {role} {staff_member.name} ({staff_member.id})")


@command_group.command("disable")
@click.argument("phone")
def disable_account(phone: str) -> None:
    """Refuse sign-in with PHONE, and end its sessions."""
    staff_member = get_staff_member(phone)
    staff_accounts.set_staff_enabled(staff_member, False)
    click.echo(f"Disabled {staff_member.name}")


@command_group.command("enable")
@click.argument("phone")
def enable_account(phone: str) -> None:
    """Allow sign-in with PHONE again."""
    staff_member = get_staff_member(phone)
    staff_accounts.set_staff_enabled(staff_member, True)
    click.echo(f"Enabled {staff_member.name}")


@command_group.command("list")
def list_accounts() -> None:
    """Print every staff account."""
    for member in staff_accounts.list_staff_members():
        state = "enabled" if member.is_enabled else "disabled"
        click.echo(f"{member.phone}\t{member.role}\t{state}\t{member.name}")
