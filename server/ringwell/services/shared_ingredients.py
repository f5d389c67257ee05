"""Finds medicines that share an active ingredient, which risks a double dose."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from ringwell.models.drug import Drug
from ringwell.services.catalog.tokens import parse_query
from ringwell.services.medications.queries import list_current_medications


@dataclass(frozen=True)
class CurrentMedicine:
    name: str
    # As `parse_active_ingredients` returns them: without salts.
    active_ingredients: Sequence[str]


@dataclass(frozen=True)
class SharedIngredient:
    ingredient: str
    item_names: list[str]
    current_medicine_names: list[str]


def list_current_medicines(user_id: uuid.UUID) -> list[CurrentMedicine]:
    """Return what the patient takes now, for the checkout warning and the pharmacist."""
    return [
        CurrentMedicine(medication.name, medication.active_ingredients)
        for medication in list_current_medications(user_id)
    ]


def find_shared_ingredients(
    drugs: Sequence[Drug], current_medicines: Sequence[CurrentMedicine]
) -> list[SharedIngredient]:
    """Return each ingredient that is in two `drugs`, or in one and in another current medicine.

    A current medicine with the name of one of `drugs` is being refilled, so it is left out.
    """
    ordered_names = [parse_query(drug.display_name).words for drug in drugs]
    other_medicines = [
        medicine
        for medicine in current_medicines
        if parse_query(medicine.name).words not in ordered_names
    ]
    shared_ingredients = []
    for ingredient in dict.fromkeys(name for drug in drugs for name in drug.active_ingredients):
        item_names = [d.display_name for d in drugs if ingredient in d.active_ingredients]
        medicine_names = [m.name for m in other_medicines if ingredient in m.active_ingredients]
        if len(item_names) + len(medicine_names) > 1:
            shared_ingredients.append(SharedIngredient(ingredient, item_names, medicine_names))
    return shared_ingredients
