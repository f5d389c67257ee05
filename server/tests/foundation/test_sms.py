from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.gateways.kannel import KannelSmsGateway
from ringwell.gateways.sms import SmsRejectedError, SmsUnavailableError
from ringwell.services.sms import send_sms
from tests.support.jobs import run_job

PHONE = "+12025550170"
VALIDITY = timedelta(minutes=10)


@pytest.fixture
def postponed_message(gateways):
    gateways.sms.is_available = False
    send_sms(PHONE, "Hello", validity=VALIDITY)
    db.session.commit()
    gateways.sms.is_available = True


@pytest.mark.usefixtures("postponed_message")
def test_message_is_sent_once_after_an_outage(gateways, time_machine):
    for _ in range(2):
        time_machine.move_to(get_now() + timedelta(minutes=1))
        run_job("retry_pending_sms")

    assert gateways.sms.list_texts(PHONE) == ["Hello"]


@pytest.mark.usefixtures("postponed_message")
def test_expired_message_is_not_sent(gateways, time_machine):
    time_machine.move_to(get_now() + VALIDITY)

    run_job("retry_pending_sms")

    assert gateways.sms.messages == []


def send_through_kannel(httpserver, status, text="Hello", answer=""):
    httpserver.expect_request("/cgi-bin/sendsms").respond_with_data(answer, status)
    gateway = KannelSmsGateway(httpserver.url_for("/"), "ringwell", "secret", None)
    gateway.send_message(PHONE, text, VALIDITY)
    return httpserver.log[0][0].args


def test_kannel_receives_the_number_with_its_plus_sign(httpserver):
    assert send_through_kannel(httpserver, 202)["to"] == PHONE


def test_kannel_sends_non_ascii_text_as_ucs2(httpserver):
    parameters = send_through_kannel(httpserver, 202, "王芳 & co")

    assert (parameters["text"], parameters["coding"]) == ("王芳 & co", "2")


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [(400, SmsRejectedError), (403, SmsUnavailableError), (503, SmsUnavailableError)],
)
def test_kannel_failure_says_whether_to_retry(httpserver, status, expected_error):
    with pytest.raises(expected_error):
        send_through_kannel(httpserver, status)


def test_unroutable_number_is_not_retried(httpserver):
    with pytest.raises(SmsRejectedError):
        send_through_kannel(httpserver, 403, answer="Not routable. Do not try again.")
