"""`flask keys`: encryption key rotation."""

import click
from flask.cli import AppGroup

from ringwell.services import key_rotation

command_group = AppGroup("keys", help="Manage the encryption keys.")


@command_group.command("rotate")
def rotate_keys() -> None:
    """Re-encrypt all rows and photos with the first key in ENCRYPTION_KEYS."""
    click.echo(f"Rows re-encrypted: {key_rotation.reencrypt_rows():,}")
    click.echo(f"Photos re-encrypted: {key_rotation.reencrypt_images():,}")
