import pytest

from ringwell.services.allergy_matches import find_allergy_matches
from tests.factories.pharmacy import DrugFactory, OtcDrugFactory


def list_matched_ingredients(allergy, generic_name):
    drug = DrugFactory(generic_name=generic_name)
    return [match.ingredient for match in find_allergy_matches([drug], [allergy])]


def test_matching_allergy_warns_without_blocking(shopper):
    shopper.client.patch("/me", json={"allergies": ["Latex", "Aspirin"]})

    preview = shopper.preview_cart({OtcDrugFactory(): 1})

    assert preview["blocks"] == []
    assert preview["allergyMatches"] == [
        {"allergy": "Aspirin", "ingredient": "aspirin", "itemName": "Aspirin 81 mg"}
    ]


@pytest.mark.parametrize(
    ("allergy", "generic_name", "expected_ingredient"),
    [
        ("CODEINE (rash)", "acetaminophen / codeine phosphate", "codeine"),
        ("allergic to asprin", "aspirin", "aspirin"),
        ("Paracetamol", "acetaminophen", "acetaminophen"),
        ("Insulin", "insulin glargine", "insulin glargine"),
        ("vit B12", "vitamin B12", "vitamin b12"),
        ("Penicillin", "amoxicillin / clavulanate potassium", "amoxicillin"),
        ("pennicilin", "amoxicillin", "amoxicillin"),
        ("Sulfa drugs", "sulfamethoxazole / trimethoprim", "sulfamethoxazole"),
        ("Sulfa drugs", "silver sulfadiazine", "silver sulfadiazine"),
        ("Sulphur drugs", "sulfamethoxazole", "sulfamethoxazole"),
        ("Ibuprofen", "naproxen sodium", "naproxen"),
        ("NSAIDs", "mefenamic acid", "mefenamic acid"),
        ("NSAIDs", "oxaprozin", "oxaprozin"),
        ("Aspirin", "salsalate", "salsalate"),
        ("Aspirin", "bismuth subsalicylate", "bismuth subsalicylate"),
        ("Anti-inflammatories", "ibuprofen", "ibuprofen"),
        ("ACE inhibitors", "lisinopril", "lisinopril"),
        ("statins", "atorvastatin calcium", "atorvastatin"),
    ],
)
def test_allergy_matches_an_ingredient(app, allergy, generic_name, expected_ingredient):
    assert list_matched_ingredients(allergy, generic_name) == [expected_ingredient]


@pytest.mark.parametrize(
    ("allergy", "generic_name"),
    [
        ("Sulfa drugs", "ferrous sulfate"),
        ("statins", "nystatin"),
        ("Latex, since April", "lisinopril"),
        ("Folic acid", "valproic acid"),
        ("Vitamin B12", "vitamin D3"),
        ("Hydralazine", "hydroxyzine"),
        ("?", "aspirin"),
    ],
)
def test_similar_name_does_not_match(app, allergy, generic_name):
    assert list_matched_ingredients(allergy, generic_name) == []


@pytest.mark.parametrize(
    "allergy",
    ["Tylenol allergy", "Latex, Tylenol", "Advil and Tylenol", "I had a bad reaction to Tylenol"],
)
def test_brand_matches_its_generic(app, allergy):
    OtcDrugFactory(name="Tylenol", brand_name="Tylenol PM", generic_name="acetaminophen")

    assert list_matched_ingredients(allergy, "acetaminophen") == ["acetaminophen"]


def test_food_does_not_match_a_brand_with_its_name(app):
    OtcDrugFactory(brand_name="Milk of Magnesia", generic_name="magnesium hydroxide")

    assert list_matched_ingredients("Milk", "magnesium hydroxide") == []
