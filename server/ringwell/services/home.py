"""The Home payloads of a patient and of her viewers."""

from datetime import datetime
from typing import Any

from ringwell.models.profile import Profile
from ringwell.models.share_grant import Scope, ShareGrant
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.alerts import list_open_alerts
from ringwell.services.encouragements import find_recent_encouragement
from ringwell.services.follow_ups import find_next_follow_up
from ringwell.services.manager_chat import count_unread_messages
from ringwell.services.vitals import get_vitals


def build_home(profile: Profile, now: datetime) -> dict[str, Any]:
    limits = get_alert_limits(profile.id)
    return {
        "credit_balance": profile.credit_balance,
        "vitals": get_vitals(profile, limits, now),
        "alert_limits": limits,
        "open_alerts": list_open_alerts(profile.id),
        "next_follow_up": find_next_follow_up(profile.id, now),
        "unread_message_count": count_unread_messages(profile.id),
        "encouragement": find_recent_encouragement(profile.id, now),
    }


def build_shared_home(grant: ShareGrant, now: datetime) -> dict[str, Any]:
    """Return what the viewer of `grant` may see of its owner."""
    owner = grant.owner
    home: dict[str, Any] = {
        "owner_id": owner.id,
        "name": owner.display_name,
        "phone": owner.phone,
        "time_zone": owner.time_zone,
        "scopes": [Scope(scope) for scope in grant.scopes],
    }
    if Scope.VITALS in grant.scopes:
        home["vitals"] = get_vitals(owner, get_alert_limits(owner.id), now)
    if Scope.ALERTS in grant.scopes:
        home["open_alerts"] = list_open_alerts(owner.id)
    return home
