"""Imports `$REFERENCE_DATA_DIR/drugs/catalog.csv` and measures search quality on it."""

import csv
import json
import string
from collections import Counter
from random import Random

import pytest

from ringwell.models.drug import Drug
from ringwell.services.catalog.search import search_drugs
from tests.support.database import count_rows, delete_all_rows
from tests.support.reference_data import get_reference_directory

MIN_HIT_RATE = 0.97
GENERATED_CASE_COUNT = 200
SEED = 2027


@pytest.fixture(scope="module")
def rows(migrated_app):
    """The file's rows, imported once for this module."""
    path = get_reference_directory("drugs") / "catalog.csv"
    with migrated_app.app_context(), path.open(newline="", encoding="utf-8") as stream:
        arguments = ["catalog", "import", str(path), "--default-stock", "10"]
        migrated_app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
        yield list(csv.DictReader(stream))
        delete_all_rows()


def is_hit(query, expected_substring):
    drugs = search_drugs(query, limit=5).items
    return any(expected_substring.lower() in f"{d.name} {d.generic_name}".lower() for d in drugs)


def assert_hit_rate(label, cases):
    misses = [case for case in cases if not is_hit(*case)]
    print(f"\n{label}: {len(cases) - len(misses)} of {len(cases)}; misses: {misses}")  # noqa: T201
    assert 1 - len(misses) / len(cases) >= MIN_HIT_RATE


def misspell_word(word, random):
    index = random.randrange(1, len(word) - 1)
    head, letter, tail = word[:index], word[index], word[index + 1 :]
    other_letter = random.choice(string.ascii_lowercase.replace(letter, ""))
    edits = [tail, letter * 2 + tail, other_letter + tail, tail[0] + letter + tail[1:]]
    return head + random.choice(edits)


def get_substance(row):
    return row["generic_name"].split()[0].strip(",")


def sample_rows(rows, random):
    """Return single-ingredient items of distinct substances."""
    candidates = [r for r in rows if "/" not in r["generic_name"] and len(get_substance(r)) > 5]
    random.shuffle(candidates)
    rows_by_substance = {get_substance(row): row for row in candidates}
    return random.sample(list(rows_by_substance.values()), GENERATED_CASE_COUNT)


QUERY_BUILDERS = {
    "exact": lambda row, random: row["generic_name"],
    "brand": lambda row, random: row["brand_name"] or row["name"],
    "prefix": lambda row, random: get_substance(row)[: random.randint(5, 7)],
    "misspelling": lambda row, random: misspell_word(get_substance(row), random),
    "case_or_spacing": lambda row, random: f"  {row['generic_name'].replace(' ', '', 1).upper()} ",
    "name_with_strength": lambda row, random: f"{get_substance(row)} {row['strength']}",
}


def test_every_row_is_imported_with_its_prescription_status(rows):
    expected_counts = Counter(row["rx_only"] == "true" for row in rows)

    assert {status: count_rows(Drug, rx_only=status) for status in (True, False)} == expected_counts


def test_every_scheduled_item_is_controlled(rows):
    assert count_rows(Drug, is_controlled=True) == sum(bool(row["dea_schedule"]) for row in rows)


def test_reference_queries_hit_in_the_top_five(rows):
    cases = json.loads(
        (get_reference_directory("drugs") / "search-queries.json").read_text(encoding="utf-8")
    )

    assert_hit_rate("reference", [(case["query"], case["expected_substring"]) for case in cases])


@pytest.mark.parametrize("kind", QUERY_BUILDERS)
def test_generated_queries_hit_in_the_top_five(rows, kind):
    random = Random(f"{SEED}-{kind}")
    build_query = QUERY_BUILDERS[kind]

    assert_hit_rate(
        kind, [(build_query(r, random), get_substance(r)) for r in sample_rows(rows, random)]
    )


def test_requested_strength_ranks_first(rows):
    misses = [
        query
        for row in sample_rows(
            [row for row in rows if row["strength"].endswith(" mg")], Random(SEED)
        )
        if row["strength"]
        not in search_drugs(query := f"{get_substance(row)} {row['strength']}").items[0].strength
    ]

    assert misses == []
