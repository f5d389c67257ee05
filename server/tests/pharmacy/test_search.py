import pytest

from ringwell.extensions import db
from ringwell.services.catalog.search_index import rebuild_search_index
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory

PRODUCTS = [
    {"name": "Amlodipine", "strength": "2.5 mg"},
    {"name": "Amlodipine", "strength": "5 mg"},
    {"name": "Amlodipine / Benazepril", "strength": "5 mg / 10 mg"},
    {"name": "Lipitor", "generic_name": "atorvastatin calcium", "strength": "10 mg"},
    {"name": "Hydralazine", "strength": "25 mg"},
    {"name": "Hydroxyzine", "strength": "25 mg"},
    {"name": "Hydrochlorothiazide", "strength": "25 mg"},
    {"name": "Insulin Glargine", "strength": "100 units/mL", "category": "Diabetes"},
    {"name": "Trazodone", "strength": "50 mg"},
    {"name": "Tramadol", "strength": "50 mg", "is_controlled": True},
]


def index_catalog():
    rebuild_search_index()
    db.session.commit()


def search_drugs(client, query, **parameters):
    return client.get("/drugs", query_string={"q": query, **parameters}).json


def list_names(page):
    return [item["displayName"] for item in page["items"]]


@pytest.fixture
def catalog(app):
    for product in PRODUCTS:
        DrugFactory(**product)
    index_catalog()


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("  LIPITOR ", "Lipitor 10 mg"),
        ("atorvastatin", "Lipitor 10 mg"),
        ("atorva", "Lipitor 10 mg"),
        ("amlodapine 5", "Amlodipine 5 mg"),
        ("5mg amlodipine tablets", "Amlodipine 5 mg"),
        ("amlodipine/benazepril", "Amlodipine / Benazepril 5 mg / 10 mg"),
        ("hydro chlorothiazide", "Hydrochlorothiazide 25 mg"),
        ("insulinglargine", "Insulin Glargine 100 units/mL"),
        ("liptior", "Lipitor 10 mg"),
    ],
)
def test_query_finds_the_medicine_first(client, catalog, query, expected_name):
    assert list_names(search_drugs(client, query))[0] == expected_name


def test_exact_name_is_not_mixed_with_a_similar_medicine(client, catalog):
    page = search_drugs(client, "hydralazine")

    assert list_names(page) == ["Hydralazine 25 mg"]
    assert page["correctedQuery"] is None


def test_correction_is_reported(client, catalog):
    assert search_drugs(client, "amlodapine 5")["correctedQuery"] == "amlodipine"


def test_controlled_medicine_is_shown_as_such_and_not_corrected_to_another(client, catalog):
    assert [item["availability"] for item in search_drugs(client, "tramadol")["items"]] == [
        "controlled"
    ]


def test_match_on_only_some_words_is_reported(client, catalog):
    page = search_drugs(client, "lipitor sunflower")

    assert (list_names(page), page["isPartialMatch"]) == (["Lipitor 10 mg"], True)


def test_partial_match_keeps_the_active_ingredient(client):
    DrugFactory(name="Baby Ointment", generic_name="zinc oxide")
    for strength in ("81 mg", "325 mg"):
        DrugFactory(name="Aspirin", strength=strength)
    index_catalog()

    assert list_names(search_drugs(client, "baby aspirin")) == ["Aspirin 81 mg", "Aspirin 325 mg"]


def test_category_filters_the_list(client, catalog):
    assert list_names(search_drugs(client, "", category="Diabetes")) == [
        "Insulin Glargine 100 units/mL"
    ]


def test_categories_come_from_the_catalog(client, catalog):
    names = [category["name"] for category in client.get("/drug-categories").json["items"]]

    assert names == ["Diabetes", "Heart & blood pressure"]


@pytest.mark.parametrize("query", ["", "hydr"])
def test_pages_have_no_gaps_or_repeats(client, catalog, query):
    names, cursor = [], ""
    while cursor is not None:
        page = search_drugs(client, query, limit=2, cursor=cursor)
        names += list_names(page)
        cursor = page["nextCursor"]

    assert names == list_names(search_drugs(client, query))


@pytest.mark.parametrize("query", ["%", "_", "'\"", "💊", "x" * 200, "9" * 200, "\\"])
def test_unusual_query_finds_nothing(client, catalog, query):
    assert search_drugs(client, query)["items"] == []


@pytest.mark.parametrize("parameters", [{"q": "a\x00"}, {"q": "a" * 10_000}, {"cursor": "-1"}])
def test_invalid_query_is_refused(client, parameters):
    assert client.get("/drugs", query_string=parameters).status_code == 422


def test_product_is_listed_once_as_its_cheapest_pack_in_stock(client):
    DrugFactory(pack="14 tablets", price=200, stock=0)
    DrugFactory(pack="30 tablets", price=420)
    DrugFactory(pack="90 tablets", price=1100)
    index_catalog()

    assert [item["pack"] for item in search_drugs(client, "amlodipine")["items"]] == ["30 tablets"]


def test_prescribed_pack_stands_for_its_product(client, patient):
    DrugFactory(pack="30 tablets", price=420)
    PrescriptionFactory(user_id=patient.id, drug=DrugFactory(pack="90 tablets", price=1100))
    index_catalog()

    assert [item["pack"] for item in search_drugs(client, "amlodipine")["items"]] == ["90 tablets"]


def test_detail_offers_each_pack_size_once_at_its_best_price(client):
    drug = DrugFactory(pack="30 tablets", price=420)
    DrugFactory(pack="100 tablets", price=1300)
    DrugFactory(pack="100 tablets", price=1100)

    packs = client.get(f"/drugs/{drug.id}").json["packs"]

    assert [(p["pack"], p["price"]) for p in packs] == [("30 tablets", 420), ("100 tablets", 1100)]
