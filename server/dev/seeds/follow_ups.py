from datetime import time, timedelta

from dev.articles import read_article
from dev.seeding import patient_seed
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.local_time import get_local_date, get_local_instant
from ringwell.models.follow_up import FollowUp, FollowUpKind, FollowUpState
from ringwell.models.profile import Profile

CALL = {
    "title": "Follow-up call",
    "body": "I will call to go through your blood test and your nights. It takes about "
    "**15 minutes**.\n\n## Please have ready\n\n- Your medicines\n- Your questions",
}
WELCOME_CALL = {
    "title": "Welcome call",
    "body": "We will get to know each other and set up your ring.",
    "outcome": "You will wear the ring day and night and take your blood pressure each morning.",
}
MEDICINE_REVIEW = {
    "title": "Medicine review",
    "body": "We will check that your list of medicines is up to date.",
}

# Days from today, kind, state, texts.
SAMPLE_FOLLOW_UPS = [
    (-21, FollowUpKind.CALL, FollowUpState.DONE, WELCOME_CALL),
    (-12, FollowUpKind.EDUCATION, FollowUpState.DONE, read_article("eating-less-salt")),
    (-5, FollowUpKind.REVIEW, FollowUpState.MISSED, MEDICINE_REVIEW),
    (2, FollowUpKind.CALL, FollowUpState.PLANNED, CALL),
    (5, FollowUpKind.EDUCATION, FollowUpState.PLANNED, read_article("blood-pressure-at-home")),
]


@patient_seed("follow-ups", order=41)
def seed_follow_ups(profile: Profile) -> None:
    today = get_local_date(get_now(), profile.time_zone)
    for day_offset, kind, state, texts in SAMPLE_FOLLOW_UPS:
        due_at = get_local_instant(today + timedelta(days=day_offset), time(10), profile.time_zone)
        completed_at = due_at if state is FollowUpState.DONE else None
        db.session.add(
            FollowUp(
                user_id=profile.id,
                kind=kind,
                state=state,
                due_at=due_at,
                completed_at=completed_at,
                **texts,
            )
        )
