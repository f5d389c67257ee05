import pytest

from ringwell.services.addresses import MAX_ADDRESS_COUNT
from tests.factories.accounts import ProfileFactory
from tests.factories.pharmacy import ADDRESS_FIELDS, AddressFactory


def post_address(client, **fields):
    return client.post("/addresses", json=ADDRESS_FIELDS | fields)


def list_default_cities(client):
    return [item["city"] for item in client.get("/addresses").json["items"] if item["isDefault"]]


def test_first_address_is_the_default(client):
    post_address(client, city="First")
    post_address(client, city="Second")

    assert list_default_cities(client) == ["First"]


def test_resent_address_is_stored_once(client):
    post_address(client)
    post_address(client)

    assert len(client.get("/addresses").json["items"]) == 1


def test_new_default_replaces_the_old_one(client):
    post_address(client, city="First")
    post_address(client, city="Second", isDefault=True)

    assert list_default_cities(client) == ["Second"]


def test_editing_the_default_keeps_it_the_default(client):
    address_id = post_address(client, city="First").json["id"]
    post_address(client, city="Second")

    client.put(f"/addresses/{address_id}", json=ADDRESS_FIELDS | {"city": "Edited"})

    assert list_default_cities(client) == ["Edited"]


def test_deleting_the_default_promotes_another(client):
    address_id = post_address(client, city="First").json["id"]
    post_address(client, city="Second")

    client.delete(f"/addresses/{address_id}")

    assert list_default_cities(client) == ["Second"]


def test_phone_is_normalized(client):
    assert post_address(client, phone="(202) 555-0101").json["phone"] == "+12025550101"


@pytest.mark.parametrize("fields", [{"line": "  "}, {"phone": "12"}, {"city": "x" * 101}])
def test_invalid_field_is_named(client, fields):
    assert post_address(client, **fields).json["details"]["fields"].keys() == fields.keys()


def test_address_past_the_limit_is_refused(client, patient):
    AddressFactory.create_batch(MAX_ADDRESS_COUNT, user_id=patient.id)

    assert post_address(client, city="Elsewhere").json["code"] == "address_limit"


def test_another_persons_address_cannot_be_deleted(client):
    address = AddressFactory(user_id=ProfileFactory().id)

    assert client.delete(f"/addresses/{address.id}").status_code == 404
