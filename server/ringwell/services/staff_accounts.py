"""Staff accounts and their sign-in."""

from dataclasses import dataclass

from sqlalchemy import select

from ringwell.errors import StatusError
from ringwell.extensions import db
from ringwell.models.auth import AuthSession, CodePurpose
from ringwell.models.staff import StaffMember, StaffRole
from ringwell.services.codes import consume_code, issue_code
from ringwell.services.sessions import revoke_sessions, start_session


@dataclass(frozen=True)
class StaffSignIn:
    token: str
    staff_member: StaffMember


def find_staff_member(phone: str) -> StaffMember | None:
    return db.session.scalar(select(StaffMember).filter_by(phone=phone))


def list_staff_members() -> list[StaffMember]:
    return list(
        db.session.scalars(select(StaffMember).order_by(StaffMember.role, StaffMember.name))
    )


def create_staff_member(phone: str, name: str, role: StaffRole) -> StaffMember:
    staff_member = StaffMember(phone=phone, name=name, role=role)
    db.session.add(staff_member)
    db.session.commit()
    return staff_member


def set_staff_enabled(staff_member: StaffMember, is_enabled: bool) -> None:
    staff_member.is_enabled = is_enabled
    if not is_enabled:
        revoke_sessions(AuthSession.staff_id == staff_member.id)
    db.session.commit()


def issue_staff_code(phone: str) -> None:
    """Text a code to an enabled member. The caller cannot tell whether `phone` belongs to one."""
    staff_member = find_staff_member(phone)
    is_enabled = staff_member is not None and staff_member.is_enabled
    issue_code(phone, CodePurpose.STAFF_SIGN_IN, should_send=is_enabled)


def sign_in_staff(phone: str, code: str, device_name: str | None) -> StaffSignIn:
    consume_code(phone, code, CodePurpose.STAFF_SIGN_IN)
    staff_member = find_staff_member(phone)
    if staff_member is None or not staff_member.is_enabled:
        raise StatusError(403)
    return StaffSignIn(start_session(staff_member, device_name), staff_member)
