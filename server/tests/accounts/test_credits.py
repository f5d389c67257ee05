import uuid

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from ringwell.extensions import db
from ringwell.models.credit import CreditEntry, CreditReason
from ringwell.services.credits import add_credit_entry, grant_signup_credits


def spend_credits(patient, credit_count):
    add_credit_entry(patient.id, -credit_count, CreditReason.ORDER, "Order", ref_id=uuid.uuid4())
    db.session.commit()


def test_balance_cannot_go_negative(patient):
    with pytest.raises(IntegrityError, match="credit_balance_not_negative"):
        spend_credits(patient, 101)


def test_signup_credits_cannot_be_granted_twice(patient):
    grant_signup_credits(patient.id)

    with pytest.raises(IntegrityError):
        db.session.commit()


@pytest.mark.parametrize("statement", [update(CreditEntry).values(delta=5), delete(CreditEntry)])
def test_ledger_is_append_only(patient, statement):
    with pytest.raises(IntegrityError, match="append-only"):
        db.session.execute(statement)


def test_pages_hold_each_entry_once_newest_first(client, patient):
    for credit_count in (1, 2, 3):
        spend_credits(patient, credit_count)

    first_page = client.get("/credits?limit=2").json
    second_page = client.get(f"/credits?limit=2&cursor={first_page['nextCursor']}").json

    entries = first_page["items"] + second_page["items"]
    assert [entry["delta"] for entry in entries] == [-3, -2, -1, 100]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["cursor=abc", "cursor=WzFd", "cursor=é", "limit=0", "limit=x"])
def test_malformed_page_query_is_a_422(client, query):
    assert client.get(f"/credits?{query}").status_code == 422
