"""Builds reading batches and uploads them through the API."""

from datetime import UTC, datetime, timedelta

NOW = datetime(2026, 3, 10, 14, 0, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


def build_reading(kind, value, start_at, end_at=None, **fields):
    end_at = end_at or start_at
    return {
        "kind": kind,
        "value": value,
        "startAt": start_at.isoformat(),
        "endAt": end_at.isoformat(),
        **fields,
    }


def build_series(kind, values, start_at=NOW - HOUR, interval=5 * MINUTE):
    return [
        build_reading(kind, value, start_at + index * interval)
        for index, value in enumerate(values)
    ]


def build_sleep(stage, start_at, end_at):
    return build_reading("sleep", (end_at - start_at) / MINUTE, start_at, end_at, sleepStage=stage)


class RingClient:
    """A patient's phone with a paired ring."""

    def __init__(self, client, ble_id="ring-1"):
        self.client = client
        response = client.post("/devices", json={"bleId": ble_id, "model": "Colmi R02"})
        self.device_id = response.json["id"]

    def post_batch(self, readings, **fields):
        body = {"deviceId": self.device_id, "readings": readings, **fields}
        return self.client.post("/readings", json=body)

    def upload_readings(self, readings, **fields):
        response = self.post_batch(readings, **fields)
        assert response.status_code == 200, response.json
        return response.json

    def upload_series(self, *args, **kwargs):
        return self.upload_readings(build_series(*args, **kwargs))

    def list_alerts(self):
        return self.client.get("/alerts").json["items"]

    def acknowledge_open_alert(self):
        (alert,) = self.client.get("/alerts?state=open").json["items"]
        return self.client.post(f"/alerts/{alert['id']}/acknowledge").json

    def count_notifications(self):
        return len(self.client.get("/notifications").json["items"])

    def get_vitals(self):
        return self.client.get("/home").json["vitals"]
