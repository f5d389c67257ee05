"""`flask accounts`: list and restore accounts whose number went to a new holder."""

import uuid

import click
from flask.cli import AppGroup

from ringwell.cli.staff import parse_phone
from ringwell.services import identity_check
from ringwell.services.profiles import find_profile

command_group = AppGroup("accounts", help="Manage accounts that have lost their phone number.")


@command_group.command("list-released")
def list_released_accounts() -> None:
    """Print the id, former phone and name of each account that has lost its number."""
    for profile in identity_check.list_released_profiles():
        click.echo(f"{profile.id}\t{profile.phone}\t{profile.name}")


@command_group.command("restore")
@click.argument("account_id", type=click.UUID)
@click.argument("phone")
def restore_account(account_id: uuid.UUID, phone: str) -> None:
    """Allow the released account ACCOUNT_ID to sign in with PHONE."""
    e164_number = parse_phone(phone)
    profile = identity_check.find_released_profile(account_id)
    if profile is None:
        raise click.ClickException(f"No released account has the id {account_id}")
    if find_profile(e164_number) is not None:
        raise click.ClickException(f"An account with the phone {e164_number} already exists")
    identity_check.assign_phone(profile, e164_number)
    click.echo(f"{profile.name} now signs in with {e164_number}")
