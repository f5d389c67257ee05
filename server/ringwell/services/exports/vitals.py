from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertCorrection
from ringwell.models.device import Device
from ringwell.models.profile import Profile
from ringwell.models.reading import READING_UNITS, Reading
from ringwell.schemas.alert_limits import AlertLimitsSchema
from ringwell.schemas.alerts import AlertSchema, ExportedAlertCorrectionSchema
from ringwell.schemas.devices import DeviceSchema
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.export_archive import ExportArchive

READING_HEADER = ("deviceId", "kind", "value", "unit", "sleepStage", "isActive", "startAt", "endAt")
FETCH_SIZE = 5000


def write_export(archive: ExportArchive, profile: Profile) -> None:
    devices = db.session.scalars(select(Device).filter_by(user_id=profile.id))
    archive.add_json("devices.json", DeviceSchema(many=True).dump(devices))

    alerts = db.session.scalars(select(Alert).filter_by(user_id=profile.id).order_by(Alert.at))
    archive.add_json("alerts.json", AlertSchema(many=True).dump(alerts))
    corrections = db.session.scalars(
        select(AlertCorrection)
        .join(Alert)
        .where(Alert.user_id == profile.id)
        .order_by(AlertCorrection.corrected_at)
    )
    archive.add_json(
        "alert-corrections.json", ExportedAlertCorrectionSchema(many=True).dump(corrections)
    )
    archive.add_json("alert-limits.json", AlertLimitsSchema().dump(get_alert_limits(profile.id)))

    readings = db.session.execute(
        select(Reading.__table__)
        .where(Reading.belongs_to(profile.id))
        .order_by(Reading.start_at, Reading.kind)
        .execution_options(yield_per=FETCH_SIZE)
    )
    rows = (
        (
            reading.device_id,
            reading.kind,
            f"{reading.value:g}",
            READING_UNITS[reading.kind],
            reading.sleep_stage,
            reading.is_active,
            reading.start_at.isoformat(),
            reading.end_at.isoformat(),
        )
        for reading in readings
    )
    archive.add_csv("readings.csv", READING_HEADER, rows)
