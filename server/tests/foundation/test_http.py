import pytest
import structlog

from ringwell.logs import describe_exception
from ringwell.openapi import Blueprint


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/missing").json.keys() == {"code", "message"}


def test_oversized_body_is_a_413(client):
    assert client.patch("/me", json={"name": "x" * 300_000}).status_code == 413


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000])
def test_malformed_json_is_a_400(client, body):
    assert client.patch("/me", data=body, content_type="application/json").status_code == 400


def test_request_id_is_echoed(client):
    response = client.get("/me", headers={"X-Request-Id": "trace-12345678"})

    assert response.headers["X-Request-Id"] == "trace-12345678"


def test_responses_are_not_cacheable(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"


def test_default_rate_limit_counts_per_account(client, settings):
    settings.default_rate_limit = "1 per minute"

    assert [client.get("/me").status_code for _ in range(2)] == [200, 429]


def test_request_log_omits_the_query_string(client):
    with structlog.testing.capture_logs() as log_entries:
        client.get("/drugs?q=metformin")

    assert [entry["event"] for entry in log_entries] == ["request"]
    assert "metformin" not in str(log_entries)


def test_exception_log_omits_the_message():
    event = describe_exception(None, "error", {"exc_info": ValueError("+12025550101")})

    assert event == {"error_type": "ValueError", "frames": []}


def test_view_without_an_access_policy_cannot_be_registered():
    with pytest.raises(TypeError, match="no access decorator"):
        Blueprint("unguarded", __name__).get("/unguarded")(lambda: {})
