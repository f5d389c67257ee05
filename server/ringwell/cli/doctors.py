"""`flask doctors`: set and list doctors' titles, areas and fees."""

import click
from flask.cli import AppGroup

from ringwell.cli.staff import get_staff_member
from ringwell.models.doctor import ConditionArea, Doctor
from ringwell.models.staff import StaffRole
from ringwell.services import doctors

MAX_FEE = 1_000_000

command_group = AppGroup("doctors", help="Manage the doctors whom patients can consult.")


def format_doctor(doctor: Doctor) -> str:
    state = "disabled" if not doctor.is_available else "online" if doctor.online else "offline"
    cells = [doctor.name, doctor.title, ",".join(doctor.areas), str(doctor.fee), state]
    return "\t".join([doctor.staff_member.phone, *cells])


@command_group.command("set")
@click.argument("phone")
@click.option("--title", help="For example Cardiologist.")
@click.option(
    "--area",
    "areas",
    multiple=True,
    type=click.Choice([area.value for area in ConditionArea]),
    help="Repeat for several areas. Replaces the current ones.",
)
@click.option("--fee", type=click.IntRange(1, MAX_FEE), help="The fee in cents.")
def set_doctor(phone: str, title: str | None, areas: tuple[str, ...], fee: int | None) -> None:
    """List the staff account PHONE as a doctor, or change the given options of its listing."""
    staff_member = get_staff_member(phone)
    if staff_member.role is not StaffRole.DOCTOR:
        raise click.ClickException(f"{staff_member.name} has the role {staff_member.role}")
    title = (title or "").strip()
    if listing := doctors.find_doctor(staff_member.id):
        title, areas, fee = title or listing.title, areas or (*listing.areas,), fee or listing.fee
    if not (title and areas and fee):
        raise click.UsageError("A new listing needs --title, --area and --fee")
    click.echo(format_doctor(doctors.save_doctor(staff_member, title, areas, fee)))


@command_group.command("list")
def list_doctors() -> None:
    """Print phone, name, title, areas, fee in cents and state of every doctor."""
    for doctor in doctors.list_all_doctors():
        click.echo(format_doctor(doctor))
