from tests.support.clients import create_client


def test_list_marks_the_current_phone(client, patient):
    create_client(patient)

    phones = client.get("/me/sessions").json["items"]

    assert [phone["isCurrent"] for phone in phones] == [False, True]


def test_remote_sign_out_revokes_the_other_phone(client, patient):
    other_client = create_client(patient)
    other_phone = client.get("/me/sessions").json["items"][0]

    client.delete(f"/me/sessions/{other_phone['id']}")

    assert (other_client.get("/me").status_code, client.get("/me").status_code) == (401, 200)
