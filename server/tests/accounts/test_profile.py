import pytest

from ringwell.models.profile import Consent
from tests.factories.accounts import ProfileFactory
from tests.support.clients import create_client
from tests.support.database import count_rows


def test_display_mode_change_is_stored(client):
    client.patch("/me", json={"displayMode": "large"})

    assert client.get("/me").json["displayMode"] == "large"


def test_whitespace_in_a_name_is_collapsed(client):
    assert client.patch("/me", json={"name": "  Ruth \n Adler "}).json["name"] == "Ruth Adler"


def test_repeated_condition_is_stored_once(client):
    response = client.patch("/me", json={"conditions": ["COPD", "Gout", "copd"]})

    assert response.json["conditions"] == ["COPD", "Gout"]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"birthYear": 1851}, "birthYear"),
        ({"birthYear": 2951}, "birthYear"),
        ({"name": "   "}, "name"),
        ({"name": "Ruth\x00"}, "name"),
        ({"name": "Ruth\ud800"}, "name"),
        ({"conditions": ["Gout", "x" * 81]}, "conditions.1"),
        ({"timeZone": "../etc/passwd"}, "timeZone"),
        ({"creditBalance": 5000}, "creditBalance"),
    ],
)
def test_invalid_change_names_its_field(client, changes, expected_field):
    response = client.patch("/me", json=changes)

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [expected_field]


def test_consent_is_recorded_once_per_version(app):
    client = create_client(ProfileFactory(accepted_notice_version=None))

    client.post("/me/consent", json={"noticeVersion": 1})
    response = client.post("/me/consent", json={"noticeVersion": 1})

    assert (response.json["needsConsent"], count_rows(Consent)) == (False, 1)


def test_consent_to_another_version_is_refused(client):
    assert client.post("/me/consent", json={"noticeVersion": 0}).status_code == 422
