from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.credit import CreditEntry
from ringwell.models.profile import Consent, Profile
from ringwell.schemas.credit import CreditEntrySchema
from ringwell.schemas.profile import ProfileSchema
from ringwell.services.export_archive import ExportArchive


def write_export(archive: ExportArchive, profile: Profile) -> None:
    archive.add_json("profile.json", ProfileSchema().dump(profile))

    entries = db.session.scalars(
        select(CreditEntry).filter_by(user_id=profile.id).order_by(CreditEntry.at)
    )
    archive.add_json("credits.json", CreditEntrySchema(many=True).dump(entries))

    consents = db.session.scalars(select(Consent).filter_by(user_id=profile.id))
    archive.add_json(
        "consents.json",
        [
            {"noticeVersion": consent.notice_version, "acceptedAt": consent.accepted_at.isoformat()}
            for consent in consents
        ],
    )
