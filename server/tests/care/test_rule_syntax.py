import pytest

from ringwell.text_rules.syntax import NARROW_WINDOW, WIDE_WINDOW, Rule


@pytest.mark.parametrize(("operator", "window"), [("&", NARROW_WINDOW), ("&&", WIDE_WINDOW)])
def test_operands_match_in_either_order_up_to_the_window(operator, window):
    rule = Rule(f"chest {operator} pain")

    assert rule.matches(f"chest {'x ' * window}pain")
    assert rule.matches(f"pain {'x ' * window}chest")
    assert not rule.matches(f"chest {'x ' * (window + 1)}pain")


def test_one_word_does_not_satisfy_two_operands():
    assert not Rule("dizzy & dizzy|sick").matches("i am dizzy")


def test_negated_operand_suppresses_a_match_in_its_clause():
    assert not Rule("tight ! ring").matches("the ring is tight")


@pytest.mark.parametrize("boundary", [".", "but"])
def test_negated_operand_does_not_reach_into_another_clause(boundary):
    assert Rule("tight ! ring").matches(f"nice ring {boundary} i feel tight")
