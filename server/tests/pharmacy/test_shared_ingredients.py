from ringwell.services.shared_ingredients import (
    CurrentMedicine,
    SharedIngredient,
    find_shared_ingredients,
)
from tests.factories.pharmacy import DrugFactory, OtcDrugFactory


def test_two_items_with_one_ingredient_warn_without_blocking(shopper):
    cart = {
        OtcDrugFactory(name="Aleve", generic_name="naproxen sodium", strength="220 mg"): 1,
        OtcDrugFactory(name="Night Relief", generic_name="naproxen / doxylamine", strength=""): 1,
    }

    preview = shopper.preview_cart(cart)

    assert preview["blocks"] == []
    assert preview["sharedIngredients"] == [
        {
            "ingredient": "naproxen",
            "itemNames": ["Aleve 220 mg", "Night Relief"],
            "currentMedicineNames": [],
        }
    ]


def test_shared_salt_is_not_a_shared_ingredient(app):
    drugs = [
        DrugFactory(name="Metformin Hydrochloride"),
        DrugFactory(name="Sertraline Hydrochloride"),
    ]

    assert find_shared_ingredients(drugs, []) == []


def test_current_medicine_of_another_name_warns(app):
    medicines = [CurrentMedicine("Norvasc 5 mg", ["amlodipine"])]

    assert find_shared_ingredients([DrugFactory()], medicines) == [
        SharedIngredient("amlodipine", ["Amlodipine 5 mg"], ["Norvasc 5 mg"])
    ]


def test_refill_of_a_current_medicine_does_not_warn(app):
    medicines = [CurrentMedicine("amlodipine 5mg", ["amlodipine"])]

    assert find_shared_ingredients([DrugFactory()], medicines) == []
