"""The operations of the OpenAPI document, and requests that are valid apart from their sender."""

import uuid
from collections import defaultdict
from dataclasses import dataclass

from flask import current_app

ANY_ID = str(uuid.UUID(int=1))
MESSAGE = {"id": ANY_ID, "text": "Hello"}
# An invalid request would be refused with 422 before the owner of its resource is checked.
REQUEST_BODIES = {
    "issuePrescription": {"items": [{"drugId": ANY_ID, "dose": "One a day", "qty": 1}]},
    "recordDose": {
        "doseTimeId": ANY_ID,
        "date": "2026-01-01",
        "status": "taken",
        "recordedAt": "2026-01-01T08:00:00Z",
    },
    "sendConsultMessage": MESSAGE,
    "sendDoctorReply": MESSAGE,
    "sendEncouragement": MESSAGE,
    "setConsultationAlertLimits": {"hrHigh": 120, "hrLow": 45, "spo2Low": 88},
    "setMedicationState": {"state": "paused"},
    "setMedicationSupply": {"supplyUnits": 1},
    "updateAddress": {"recipient": "A", "phone": "+12025550170", "line": "B", "city": "C"},
    "updateMeasurement": {"kind": "blood_pressure", "systolic": 120, "diastolic": 80},
    "updateMedication": {"unit": "tablet", "weekdays": [1], "doseTimes": []},
    "updateShareGrant": {"scopes": ["vitals"]},
}
QUERY_STRINGS = {
    "getPatientTrend": "kind=hr&range=day",
    "getPaymentQuote": "price=100",
    "getSharedTrend": "kind=hr&range=day",
    "getTrend": "kind=hr&range=day",
    "listMeasurements": "kind=glucose",
    "listSharedMeasurements": "kind=glucose",
}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str

    def send_request(self, client, path_parameters=None):
        parameters = defaultdict(lambda: ANY_ID, {"variant": "full"} | (path_parameters or {}))
        return client.open(
            self.path.format_map(parameters),
            method=self.method,
            json=REQUEST_BODIES.get(self.id),
            query_string=QUERY_STRINGS.get(self.id),
        )


def list_operations():
    return [
        Operation(operation["operationId"], method.upper(), path)
        for path, path_item in current_app.extensions["api"].spec.to_dict()["paths"].items()
        for method, operation in path_item.items()
        if method != "parameters"
    ]


def collect_statuses(operations, client, path_parameters=None):
    """Return the ids of `operations`, grouped by the status that each gives to `client`."""
    ids_by_status = defaultdict(set)
    for operation in operations:
        ids_by_status[operation.send_request(client, path_parameters).status_code].add(operation.id)
    return dict(ids_by_status)


def collect_ids(operations):
    return {operation.id for operation in operations}
