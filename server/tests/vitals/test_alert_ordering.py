"""The alerts must not depend on how readings are split, ordered or interleaved."""

import uuid
from datetime import datetime
from functools import partial
from itertools import accumulate

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.alert import Alert, AlertEpisode, AlertKind
from ringwell.models.reading import Reading
from tests.factories.accounts import ProfileFactory
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.jobs import run_concurrently
from tests.support.readings import HOUR, MINUTE, NOW, RingClient, build_reading, build_series

SERIES_START = NOW - 60 * HOUR


def create_series_strategy(kind, values, gap_minutes):
    def build_readings(steps):
        offsets = accumulate(gap for gap, _ in steps)
        return [
            build_reading(kind, value, SERIES_START + offset * MINUTE)
            for offset, (_, value) in zip(offsets, steps, strict=True)
        ]

    step = st.tuples(st.sampled_from(gap_minutes), st.sampled_from(values))
    return st.lists(step, min_size=6, max_size=20).map(build_readings)


series_strategy = st.one_of(
    create_series_strategy("hr", [130, 130, 150, 121, 120], [2, 5, 5, 6, 7]),
    create_series_strategy("hr", [40, 40, 33, 44, 45], [2, 5, 5, 6, 7]),
    create_series_strategy("spo2", [88, 88, 80, 89, 90], [1, 60, 120, 121]),
)


def list_qualifying_intervals(readings):
    """Return every interval of consecutive readings that meets a rule, by exhaustive search."""
    times = [datetime.fromisoformat(reading["startAt"]) for reading in readings]
    intervals = []
    for first in range(len(readings)):
        for last in range(first + 1, len(readings)):
            values = [reading["value"] for reading in readings[first : last + 1]]
            largest_gap = max(times[index + 1] - times[index] for index in range(first, last))
            if readings[0]["kind"] == "spo2":
                qualifies = max(values) < 90 and len(values) >= 3 and largest_gap <= 2 * HOUR
            else:
                is_beyond_limit = min(values) > 120 or max(values) < 45
                is_long_enough = times[last] - times[first] >= 10 * MINUTE
                qualifies = is_beyond_limit and is_long_enough and largest_gap <= 6 * MINUTE
            if qualifies:
                intervals.append((times[first], times[last]))
    return intervals


def upload_in_batches(readings, batch_size):
    """Upload `readings` for a new patient, and return the stored episodes' intervals."""
    patient = ProfileFactory()
    ring = RingClient(create_client(patient))
    for index in range(0, len(readings), batch_size):
        ring.upload_readings(readings[index : index + batch_size])
    return db.session.execute(
        select(AlertEpisode.start_at, AlertEpisode.end_at)
        .join(Alert)
        .where(Alert.user_id == patient.id)
    ).all()


def is_covered(interval, other_intervals):
    return any(start <= interval[0] and interval[1] <= end for start, end in other_intervals)


@settings(max_examples=20)
@given(readings=series_strategy, batch_size=st.integers(1, 8), data=st.data())
def test_every_episode_is_alerted_in_any_upload_order(app, readings, batch_size, data):
    stored_intervals = upload_in_batches(data.draw(st.permutations(readings)), batch_size)

    for interval in list_qualifying_intervals(readings):
        assert is_covered(interval, stored_intervals)


@settings(max_examples=20)
@given(readings=series_strategy, batch_size=st.integers(1, 8), is_reversed=st.booleans())
def test_a_sorted_upload_alerts_exactly_the_episodes(app, readings, batch_size, is_reversed):
    intervals = set(list_qualifying_intervals(readings))
    expected = {
        interval for interval in intervals if not is_covered(interval, intervals - {interval})
    }

    stored_intervals = upload_in_batches(readings[::-1] if is_reversed else readings, batch_size)

    assert sorted(map(tuple, stored_intervals)) == sorted(expected)


def test_a_first_reading_that_arrives_last_completes_its_episode(ring):
    first_reading, *later_readings = build_series("spo2", [88, 88, 88])
    ring.upload_readings(later_readings)

    assert len(ring.upload_readings([first_reading])["alerts"]) == 1


def test_concurrent_uploads_from_three_rings_raise_one_alert(patient):
    rings = [RingClient(create_client(patient), str(uuid.uuid4())) for _ in range(3)]
    readings = build_series("spo2", [88, 88, 88])

    run_concurrently(
        [
            partial(ring.upload_readings, [reading])
            for ring, reading in zip(rings, readings, strict=True)
        ]
    )

    assert count_rows(Alert, kind=AlertKind.SPO2_LOW) == 1
    assert rings[0].count_notifications() == 1


def test_concurrent_copies_of_a_batch_store_and_notify_once(patient):
    rings = [RingClient(create_client(patient)) for _ in range(4)]
    readings = build_series("hr", [130] * 10)
    orders = [readings, readings[::-1]] * 2

    results = run_concurrently(
        [partial(ring.upload_readings, order) for ring, order in zip(rings, orders, strict=True)]
    )

    assert sorted(result["storedCount"] for result in results) == [0, 0, 0, 10]
    assert (count_rows(Reading), count_rows(Alert), rings[0].count_notifications()) == (10, 1, 1)
