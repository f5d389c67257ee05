"""The chat-completions client, against a local fake model server."""

import json
import socket
from datetime import date

import pytest

from ringwell.gateways.ai import AiGatewayError, ReportFacts
from ringwell.gateways.chat_completions import ChatCompletionsAiGateway
from ringwell.gateways.chat_facts import ChatFacts
from ringwell.measure_statistics import MeasureStatistics

PATH = "/v1/chat/completions"
DAY = date(2026, 1, 5)
FACTS = ReportFacts("day", DAY, DAY, 45, 120, 90, MeasureStatistics(52, 71, 102, DAY, DAY, 288))


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


def create_gateway(base_url, api_key="test-key", timeout_seconds=10):
    return ChatCompletionsAiGateway(base_url, "test-model", api_key, timeout_seconds)


@pytest.fixture
def respond_with(httpserver):
    def create_responding_gateway(body, status=200):
        httpserver.expect_request(PATH, method="POST").respond_with_json(body, status=status)
        return create_gateway(httpserver.url_for("/"))

    return create_responding_gateway


def test_explanation_is_the_content_of_the_first_choice(respond_with):
    assert respond_with(build_completion("Steady.")).explain_report(FACTS) == "Steady."


def test_request_carries_the_key_the_model_and_the_facts(respond_with, httpserver):
    respond_with(build_completion("Steady.")).explain_report(FACTS)

    request = httpserver.log[0][0]
    assert request.headers["Authorization"] == "Bearer test-key"
    assert (request.json["model"], request.json["stream"]) == ("test-model", False)
    assert json.loads(request.json["messages"][1]["content"])["heart_rate_bpm"]["avg"] == 71


def test_request_has_no_authorization_header_without_a_key(respond_with, httpserver):
    respond_with(build_completion("Steady."))

    create_gateway(httpserver.url_for("/"), api_key=None).explain_report(FACTS)

    assert "Authorization" not in httpserver.log[0][0].headers


def test_base_url_may_end_with_the_version_prefix(respond_with, httpserver):
    respond_with(build_completion("Steady."))

    assert create_gateway(httpserver.url_for("/v1/")).explain_report(FACTS) == "Steady."


@pytest.mark.parametrize(
    "completion",
    [
        build_completion("<think>Maybe\nill?</think>\nSteady."),
        build_completion("Maybe ill?</think>Steady."),
        build_completion("Steady.", reasoning_content="Maybe ill?"),
        build_completion("Steady.", reasoning="Maybe ill?"),
    ],
)
def test_reasoning_is_not_part_of_the_text(respond_with, completion):
    assert respond_with(completion).explain_report(FACTS) == "Steady."


@pytest.mark.parametrize(
    ("status", "error"),
    [
        (503, {"code": 503, "message": "Loading model", "type": "unavailable_error"}),
        (400, {"code": 400, "message": "Too long", "type": "exceed_context_size_error"}),
        (400, {"message": "Bad", "type": "invalid_request_error", "param": None, "code": None}),
        (404, {"message": "No model", "type": "not_found_error", "param": None, "code": None}),
        (500, {"message": "Crashed", "type": "api_error", "param": None, "code": None}),
        (401, "Unauthorized"),
    ],
)
def test_error_status_raises_a_gateway_error(respond_with, status, error):
    with pytest.raises(AiGatewayError, match=f"status {status}"):
        respond_with({"error": error}, status).explain_report(FACTS)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (build_completion(None), "empty"),
        (build_completion("  "), "empty"),
        (build_completion("<think>Only reasoning"), "empty"),
        (build_completion("Your heart ra", finish_reason="length"), "length"),
        ({"choices": []}, "no choices"),
        ({"unexpected": True}, "malformed"),
    ],
)
def test_unusable_completion_raises(respond_with, body, expected_message):
    with pytest.raises(AiGatewayError, match=expected_message):
        respond_with(body).explain_report(FACTS)


def test_non_json_response_raises(httpserver):
    httpserver.expect_request(PATH).respond_with_data("<html>Proxy</html>")

    with pytest.raises(AiGatewayError, match="malformed"):
        create_gateway(httpserver.url_for("/")).explain_report(FACTS)


def test_unresponsive_server_raises_after_the_timeout():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"

        with pytest.raises(AiGatewayError, match="ReadTimeout"):
            create_gateway(base_url, timeout_seconds=0.05).explain_report(FACTS)


def test_refused_connection_raises():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        base_url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"

        with pytest.raises(AiGatewayError, match="ConnectError"):
            create_gateway(base_url).explain_report(FACTS)


def test_question_is_sent_as_the_user_message(respond_with, httpserver):
    answer = respond_with(build_completion("72.")).answer_question("My pulse?", ChatFacts())

    assert answer == "72."
    assert httpserver.log[0][0].json["messages"][1] == {"role": "user", "content": "My pulse?"}


def test_handoff_marker_means_no_answer(respond_with):
    gateway = respond_with(build_completion("HANDOFF."))

    assert gateway.answer_question("Is the clinic open?", ChatFacts()) is None
