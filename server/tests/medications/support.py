from ringwell.clock import get_now


def build_body(times=("08:00",), units=1, **fields):
    dose_times = [{"time": time, "units": units} for time in times]
    return {"unit": "tablet", "weekdays": [1, 2, 3, 4, 5, 6, 7], "doseTimes": dose_times, **fields}


def list_dose_times(medication):
    return medication["schedules"][-1]["doseTimes"]


class MedicineList:
    """Calls the medication routes as one patient."""

    def __init__(self, client):
        self.client = client

    def post_medication(self, drug=None, **fields):
        source = {"drugId": str(drug.id)} if drug else {"name": "Amlodipine 5 mg"}
        return self.client.post("/medications", json=build_body(**source | fields))

    def add_medication(self, drug=None, **fields):
        response = self.post_medication(drug, **fields)
        assert response.status_code == 201, response.json
        return response.json

    def put_medication(self, medication, **fields):
        return self.client.put(f"/medications/{medication['id']}", json=build_body(**fields))

    def put_state(self, medication, state):
        return self.client.put(f"/medications/{medication['id']}/state", json={"state": state})

    def put_supply(self, medication, units, **fields):
        body = {"supplyUnits": units, **fields}
        return self.client.put(f"/medications/{medication['id']}/supply", json=body)

    def put_dose_record(self, medication, status="taken", **fields):
        body = {
            "doseTimeId": list_dose_times(medication)[0]["id"],
            "date": get_now().date().isoformat(),
            "status": status,
            "recordedAt": get_now().isoformat(),
        }
        return self.client.put(f"/medications/{medication['id']}/dose-record", json=body | fields)

    def list_medications(self):
        return self.client.get("/medications").json["items"]

    def list_dose_statuses(self):
        return [record["status"] for record in self.client.get("/medications").json["doseRecords"]]

    def get_renewal(self, medication):
        return self.client.get(f"/medications/{medication['id']}/renewal").json

    def count_notifications(self, kind):
        return sum(item["kind"] == kind for item in self.client.get("/notifications").json["items"])
