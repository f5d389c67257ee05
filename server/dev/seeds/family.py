from datetime import timedelta

from dev.seeding import create_sample_patient, create_sample_phone, patient_seed
from dev.settings import ACCOUNTS
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.audit import AuditAction, AuditEntry, AuditResource
from ringwell.models.encouragement import Encouragement
from ringwell.models.profile import Profile
from ringwell.models.share_grant import GrantState, Scope, ShareGrant

MESSAGES_BY_AGE_IN_DAYS = {
    1: "Proud of you, Mom!",
    4: "Your sleep looks better this week. See you on Sunday!",
    9: "Call me when you can",
}


def create_daughter(patient: Profile) -> Profile:
    """Create the viewer. The demo patient's daughter has the demo viewer's login."""
    is_demo_patient = patient.phone == ACCOUNTS["patient"]["phone"]
    return create_sample_patient(
        ACCOUNTS["viewer"]["phone"] if is_demo_patient else create_sample_phone(),
        [],
        name=ACCOUNTS["viewer"]["name"],
        birth_year=None,
        sex=None,
        conditions=[],
        allergies=[],
        time_zone="America/Los_Angeles",
        is_viewer_only=True,
    )


@patient_seed("family", order=5)
def seed_family(patient: Profile) -> None:
    """Add a daughter who follows everything, a pending invite and an expired one."""
    now = get_now()
    daughter = create_daughter(patient)
    db.session.add(
        ShareGrant(
            owner_id=patient.id,
            viewer_phone=daughter.phone,
            viewer_id=daughter.id,
            scopes=list(Scope),
            state=GrantState.ACCEPTED,
            invited_at=now - timedelta(days=30),
            accepted_at=now - timedelta(days=30),
        )
    )
    for state, age_in_days in ((GrantState.PENDING, 2), (GrantState.EXPIRED, 34)):
        db.session.add(
            ShareGrant(
                owner_id=patient.id,
                viewer_phone=create_sample_phone(),
                scopes=[Scope.REPORTS],
                state=state,
                invited_at=now - timedelta(days=age_in_days),
            )
        )
    for age_in_days, text in MESSAGES_BY_AGE_IN_DAYS.items():
        at = now - timedelta(days=age_in_days)
        db.session.add(Encouragement(user_id=patient.id, sender_id=daughter.id, text=text, at=at))
        db.session.add(
            AuditEntry(
                user_id=patient.id,
                viewer_id=daughter.id,
                action=AuditAction.READ,
                resource=AuditResource.VITALS,
                is_repeat=False,
                at=at,
            )
        )
