"""Labels a typed message by the rules of a TOML file in this directory.

A rule is a regular expression over lower-case, spelling-corrected words without apostrophes, in
which "." is a word that stands for any punctuation. It has these extensions:

    {name}    any term of that entry of vocabularies.toml
    stem*     any word ending; *suffix is any word beginning
    a ... b   a, then b, with at most `SEQUENCE_WINDOW` words of one clause between them
    a & b     a and b in either order, with at most `PROXIMITY_WINDOW` words between them

`&` has the lowest precedence. A line break and its indentation are ignored.
"""

import re
import tomllib
from importlib.resources import files
from typing import Any

from ringwell.text_matching import SpellingCorrector

SEQUENCE_WINDOW = 4
PROXIMITY_WINDOW = 7


def _read_toml(name: str) -> dict[str, Any]:
    return tomllib.loads(files(__name__).joinpath(f"{name}.toml").read_text(encoding="utf-8"))


_VOCABULARIES: dict[str, str] = _read_toml("vocabularies")


def _expand_vocabularies(rule: str) -> str:
    def expand_reference(reference: re.Match[str]) -> str:
        terms = (" ".join(term.split()) for term in _VOCABULARIES[reference[1]].split(","))
        return f"({_expand_vocabularies('|'.join(terms))})"

    return re.sub(r"\{([a-z_]+)\}", expand_reference, rule)


def _translate_rule(rule: str) -> str:
    """Return `rule` as a standard regular expression."""
    pattern = _expand_vocabularies(re.sub(r"\n\s*", "", rule))
    # After a closing parenthesis, "*" keeps its standard meaning.
    pattern = re.sub(r"(?<!\))\*", r"\\w*", pattern)
    pattern = pattern.replace(" ... ", rf"( \w\S*){{0,{SEQUENCE_WINDOW}}}? ")
    if " & " in pattern:
        first, second = pattern.split(" & ")
        gap = rf"( \S+){{0,{PROXIMITY_WINDOW}}}? "
        pattern = f"({first}){gap}({second})|({second}){gap}({first})"
    # Non-capturing groups match faster.
    return re.sub(r"\((?!\?)", "(?:", rf"\b(?=\w)({pattern})\b")


class RuleSet:
    """The `spellings`, `exclusions` and labelled `rules` of the file `name`.toml."""

    def __init__(self, name: str) -> None:
        definition = _read_toml(name)
        self._exclusions = [
            re.compile(_translate_rule(rule)) for rule in definition.get("exclusions", [])
        ]
        self._expressions = [
            (str(label), re.compile(_translate_rule(rule)))
            for label, rules in definition["rules"].items()
            for rule in rules
        ]
        expressions = [*self._exclusions, *(expression for _, expression in self._expressions)]
        source = " ".join(expression.pattern for expression in expressions)
        self._corrector = SpellingCorrector(
            definition["spellings"].split(), known_words=re.findall(r"(?<!\\)[a-z]+", source)
        )

    def find_label(self, text: str) -> str | None:
        """Return the label of the first rule that matches `text`, or None."""
        words = " ".join(self._corrector.correct_words(text))
        for exclusion in self._exclusions:
            words = exclusion.sub("_", words)
        return next((label for label, rule in self._expressions if rule.search(words)), None)
