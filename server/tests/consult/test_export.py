import io
import json
import uuid
from zipfile import ZipFile

from ringwell.services.export_archive import ExportArchive
from ringwell.services.exports.consultations import write_export
from tests.factories.consult import PrescriptionFactory
from tests.support.payments import create_waiting_consultation


def test_export_holds_messages_prescriptions_and_payments(client, patient):
    consultation = create_waiting_consultation(client, patient)
    message = {"id": str(uuid.uuid4()), "text": "Thank you"}
    client.post(f"/consultations/{consultation.id}/messages", json=message)
    PrescriptionFactory(user_id=patient.id, consultation=consultation)

    with ZipFile(io.BytesIO(), "w") as zip_file:
        write_export(ExportArchive(zip_file), patient)
        (exported,) = json.loads(zip_file.read("consultations.json"))
        (payment,) = json.loads(zip_file.read("payments.json"))

    assert exported["messages"][0]["text"] == "Thank you"
    assert exported["prescriptions"][0]["items"][0]["dose"] == "One tablet each morning"
    assert payment["amount"] == 1700
