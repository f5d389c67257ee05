from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.audit import AuditEntry
from ringwell.models.encouragement import Encouragement
from ringwell.models.profile import Profile
from ringwell.models.share_grant import ShareGrant
from ringwell.schemas.family import EncouragementSchema, ShareGrantSchema
from ringwell.services.export_archive import ExportArchive


def write_export(archive: ExportArchive, profile: Profile) -> None:
    grants = select(ShareGrant).order_by(ShareGrant.invited_at)
    messages = select(Encouragement).order_by(Encouragement.at)
    sections = {
        "grantsGiven": (ShareGrantSchema, grants.filter_by(owner_id=profile.id)),
        "grantsReceived": (ShareGrantSchema, grants.filter_by(viewer_id=profile.id)),
        "messagesReceived": (EncouragementSchema, messages.filter_by(user_id=profile.id)),
        "messagesSent": (EncouragementSchema, messages.filter_by(sender_id=profile.id)),
    }
    archive.add_json(
        "family.json",
        {
            name: schema(many=True).dump(db.session.scalars(statement))
            for name, (schema, statement) in sections.items()
        },
    )

    entries = db.session.scalars(
        select(AuditEntry).filter_by(user_id=profile.id).order_by(AuditEntry.at)
    )
    archive.add_csv(
        "access-log.csv",
        ["at", "name", "role", "action", "resource"],
        (
            [entry.at.isoformat(), entry.actor_name, entry.actor_role, entry.action, entry.resource]
            for entry in entries
        ),
    )
