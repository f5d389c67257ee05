from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.measurement import Measurement
from ringwell.models.profile import Profile
from ringwell.models.report import Report
from ringwell.schemas.measurements import MeasurementSchema
from ringwell.schemas.reports import ReportSchema
from ringwell.services.export_archive import ExportArchive

MEASUREMENT_COLUMNS = (
    "measuredAt",
    "kind",
    "systolic",
    "diastolic",
    "glucose",
    "glucoseUnit",
    "mealTiming",
)


def write_export(archive: ExportArchive, profile: Profile) -> None:
    reports = db.session.scalars(
        select(Report).filter_by(user_id=profile.id).order_by(Report.last_date, Report.period)
    )
    archive.add_json("reports.json", ReportSchema(many=True).dump(reports))

    measurements = db.session.scalars(
        select(Measurement).filter_by(user_id=profile.id).order_by(Measurement.measured_at)
    )
    archive.add_csv(
        "blood-pressure-and-glucose.csv",
        MEASUREMENT_COLUMNS,
        (
            [row[column] for column in MEASUREMENT_COLUMNS]
            for row in MeasurementSchema(many=True).dump(measurements)
        ),
    )
