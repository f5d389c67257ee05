import pytest

from ringwell.services.catalog.ingredients import parse_active_ingredients
from ringwell.services.catalog.tokens import extract_amounts, parse_query


@pytest.mark.parametrize(
    ("query", "expected_words", "expected_amounts"),
    [
        ("  METFORMIN  ", ["metformin"], []),
        ("metformin500mg", ["metformin"], ["500mg"]),
        ("Metformin ER 1,000 mg tablets", ["metformin", "extended", "tablet"], ["1000mg"]),
        ("metformin 1 g", ["metformin"], ["1000mg"]),
        ("levothyroxine 50 µg", ["levothyroxine"], ["0.05mg"]),
        ("amlodipine 2,5", ["amlodipine"], ["2.5"]),
        ("tamsulosin .4mg", ["tamsulosin"], ["0.4mg"]),
        ("ａｓｐｉｒｉｎ ８１", ["aspirin"], ["81"]),
        ("aspirin ٨١", ["aspirin"], ["81"]),
        ("amlodipine/benazepril 5/20", ["amlodipine", "benazepril"], ["5", "20"]),
        ("amoxicillin 250mg/5ml", ["amoxicillin"], ["250mg"]),
        ("Children’s ibuprofén", ["childrens", "ibuprofen"], []),
        ("% _ ' \" 💊", [], []),
    ],
)
def test_query_is_split_into_words_and_amounts(query, expected_words, expected_amounts):
    parsed_query = parse_query(query)

    assert (parsed_query.words, parsed_query.amounts) == (expected_words, expected_amounts)


def test_denominator_is_not_an_amount():
    assert "5" not in extract_amounts("1 mg/5 mL")


def test_concentration_is_also_a_percentage():
    assert "1%" in extract_amounts("10 mg/g")


@pytest.mark.parametrize(
    ("generic_name", "expected_ingredients"),
    [
        ("Metoprolol Succinate", ["metoprolol"]),
        ("paroxetine hydrochloride hemihydrate", ["paroxetine"]),
        ("losartan potassium / hydrochlorothiazide", ["losartan", "hydrochlorothiazide"]),
        ("norethindrone acetate and ethinyl estradiol", ["norethindrone", "ethinyl estradiol"]),
        ("potassium chloride", ["potassium"]),
        ("sodium chloride", ["sodium chloride"]),
        ("insulin glargine", ["insulin glargine"]),
        ("Paracetamol", ["acetaminophen"]),
    ],
)
def test_active_ingredients_have_no_salts(generic_name, expected_ingredients):
    assert parse_active_ingredients(generic_name) == expected_ingredients
