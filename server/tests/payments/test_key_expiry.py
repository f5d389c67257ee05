from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.idempotency_key import IdempotencyKey
from tests.support.database import count_rows
from tests.support.jobs import run_job
from tests.support.payments import send_payment


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(29, 1), (31, 0)])
def test_idempotency_key_is_kept_for_30_days(client, consultation, age_in_days, expected_count):
    send_payment(client, consultation, key="pay")

    run_job("delete_expired_rows", get_now() + timedelta(days=age_in_days))

    assert count_rows(IdempotencyKey) == expected_count
