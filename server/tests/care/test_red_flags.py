import tomllib
from pathlib import Path

import pytest

from ringwell.services.red_flags import RedFlag, build_emergency_advice, detect_red_flag

MESSAGES = tomllib.loads(Path(__file__).with_name("red_flag_messages.toml").read_text("utf-8"))


@pytest.mark.parametrize(
    ("text", "expected"),
    [(text, red_flag) for red_flag in RedFlag for text in MESSAGES[red_flag]],
)
def test_detects_red_flag(text, expected):
    assert detect_red_flag(text) is expected


@pytest.mark.parametrize(
    "template", ["Good morning sorry to bother you {} thanks", "{}. Also, where is my order?"]
)
def test_routine_words_around_a_report_do_not_hide_it(template):
    reports = [text for red_flag in RedFlag for text in MESSAGES[red_flag] if text != "HELP"]

    assert [text for text in reports if detect_red_flag(template.format(text)) is None] == []


@pytest.mark.parametrize("text", MESSAGES["routine"])
def test_routine_message_has_no_red_flag(text):
    assert detect_red_flag(text) is None


@pytest.mark.parametrize("red_flag", RedFlag)
def test_advice_names_the_emergency_number(red_flag):
    assert "112 now" in build_emergency_advice(red_flag, "112")


def test_red_flag_at_the_end_of_a_long_message_is_detected():
    assert detect_red_flag("We had a nice day. " * 100 + "I cant breathe") is RedFlag.BREATHLESSNESS
