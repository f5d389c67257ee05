"""A bounded upload and payment load for one patient, which remembers what the server confirmed."""

from datetime import timedelta

from ringwell.clock import get_now

MAX_ROUND_COUNT = 150
HEART_RATE_COUNT = 50
# More than the two hours that would join two rounds' low readings into one episode.
ROUND_SPAN = timedelta(hours=5)


class PatientLoad:
    def __init__(self, deployment):
        self.deployment = deployment
        self.patient = deployment.create_patient()
        self.id = self.patient.get("/me")["id"]
        self.device_id = self.patient.post("/devices", {"bleId": "ring", "model": "R02"})["id"]
        self.socket = deployment.connect_socket(self.patient)
        self.round_count = 0
        self.confirmed_reading_count = 0
        self._start_at = get_now() - (MAX_ROUND_COUNT + 1) * ROUND_SPAN

    def run_rounds(self, stop_event):
        while self.round_count < MAX_ROUND_COUNT and not stop_event.is_set():
            self.upload_episode()
            self.pay_for_consultation()
            self.round_count += 1

    def upload_episode(self):
        """Upload normal heart rates and one low-oxygen episode."""
        start_at = self._start_at + self.round_count * ROUND_SPAN
        times = [(start_at + timedelta(minutes=i)).isoformat() for i in range(HEART_RATE_COUNT)]
        readings = [{"kind": "hr", "value": 70, "startAt": at, "endAt": at} for at in times]
        readings += [reading | {"kind": "spo2", "value": 88} for reading in readings[:3]]
        self.patient.post("/readings", {"deviceId": self.device_id, "readings": readings})
        self.confirmed_reading_count += len(readings)

    def pay_for_consultation(self):
        """Pay, and cancel for a refund in four rounds of five, so that credits keep moving."""
        consultation_id = self.deployment.create_consultation(self.patient)
        payment = self.deployment.complete_payment(
            self.patient, {"consultationId": consultation_id}
        )
        if payment["state"] != "succeeded" or self.round_count % 5 != 4:
            self.patient.post(f"/consultations/{consultation_id}/cancel")
