from datetime import date

from sqlalchemy import select

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.medication import Medication
from ringwell.models.profile import Profile
from ringwell.schemas.medications import DoseRecordSchema, MedicationSchema
from ringwell.services.export_archive import ExportArchive
from ringwell.services.medications.queries import build_view, list_dose_records

DOSE_COLUMNS = ("date", "time", "units", "status", "recordedAt", "takenAt")


def write_export(archive: ExportArchive, profile: Profile) -> None:
    medications = db.session.scalars(
        select(Medication).filter_by(user_id=profile.id).order_by(Medication.created_at)
    ).all()
    views = [build_view(medication, profile.time_zone, get_now()) for medication in medications]
    archive.add_json("medicines.json", MedicationSchema(many=True).dump(views))

    names = {str(medication.id): medication.name for medication in medications}
    archive.add_csv(
        "doses.csv",
        ("medicine", *DOSE_COLUMNS),
        (
            [names[row["medicationId"]], *(row[column] for column in DOSE_COLUMNS)]
            for row in DoseRecordSchema(many=True).dump(list_dose_records(profile.id, date.min))
        ),
    )
