"""`flask refunds`: refunds that the gateway has not confirmed."""

import uuid

import click
from flask.cli import AppGroup

from ringwell.clock import get_now
from ringwell.gateways.hyperswitch import encode_reference
from ringwell.services import refunds

command_group = AppGroup("refunds", help="Inspect refunds that the gateway has not confirmed.")


@command_group.command("list")
def list_refunds() -> None:
    """Print payment id, Hyperswitch id, cents, date and failure count, oldest first."""
    for refund in refunds.list_unconfirmed_refunds():
        cells = [
            str(refund.payment_id),
            encode_reference("pay", refund.payment_id),
            f"{refund.amount} {refund.payment.currency}",
            refund.created_at.isoformat(timespec="minutes"),
            str(refund.failure_count),
        ]
        click.echo("\t".join(cells))


@command_group.command("confirm")
@click.argument("payment_id", type=click.UUID)
def confirm_refund(payment_id: uuid.UUID) -> None:
    """Record that you have returned the money of PAYMENT_ID by hand, which ends the retries."""
    if not refunds.confirm_refund(payment_id, get_now()):
        raise click.ClickException(f"Payment {payment_id} has no unconfirmed refund")
    click.echo(f"Confirmed the refund of payment {payment_id}")
