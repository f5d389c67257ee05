"""A local fake of Kannel's sendsms interface."""

from flask import Flask, request

USERNAME = "ringwell"
PASSWORD = "kannel-test-password"


class FakeKannel:
    def __init__(self):
        self.messages = []
        self.app = Flask(__name__)
        self.app.get("/cgi-bin/sendsms")(self._send_sms)

    def list_texts(self, phone):
        return [text for recipient, text in self.messages if recipient == phone]

    def _send_sms(self):
        if (request.args.get("username"), request.args.get("password")) != (USERNAME, PASSWORD):
            return "Authorization failed for sendsms", 403
        if not request.args.get("to"):
            return "Missing receiver number, rejected", 400
        self.messages.append((request.args["to"], request.args["text"]))
        return "0: Accepted for delivery", 202
