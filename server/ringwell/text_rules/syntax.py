"""The rule language of the TOML files in this directory.

A rule is a regular expression over lower-case words without apostrophes, in which "." is a word
that stands for punctuation. It has these extensions:

    {name}    any term of that entry of vocabularies.toml
    stem*     any word ending; *suffix is any word beginning
    a ... b   a, then b, with at most `SEQUENCE_WINDOW` words of one clause between them
    a & b     a and b in either order, with at most `NARROW_WINDOW` words between them
    a && b    the same with `WIDE_WINDOW`, which spans a few sentences
    a ! b     a, with no b within `NARROW_WINDOW` words of the same clause

`&`, `&&` and `!` have the lowest precedence. In `a & b ! c`, both b and c are measured from a. A
line break and its indentation are ignored.
"""

import re
import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

SEQUENCE_WINDOW = 4
NARROW_WINDOW = 7
WIDE_WINDOW = 22

_WINDOWS_BY_OPERATOR = {"&": NARROW_WINDOW, "&&": WIDE_WINDOW, "!": NARROW_WINDOW}
_CLAUSE_BOUNDARIES = frozenset({".", "but"})


def read_definition(name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(f"{name}.toml").read_text(encoding="utf-8"))


_VOCABULARIES: dict[str, str] = read_definition("vocabularies")


def _expand_vocabularies(rule: str) -> str:
    def expand_reference(reference: re.Match[str]) -> str:
        # A comma before a digit belongs to a quantifier such as {0,2}.
        terms = (
            " ".join(term.split()) for term in re.split(r",(?!\d)", _VOCABULARIES[reference[1]])
        )
        return f"({_expand_vocabularies('|'.join(terms))})"

    return re.sub(r"\{([a-z_]+)\}", expand_reference, rule)


def _join_lines(rule: str) -> str:
    return re.sub(r"\n\s*", "", rule)


@cache
def compile_pattern(rule: str) -> re.Pattern[str]:
    """Return `rule`, which is one operand, as a regular expression that matches whole words."""
    pattern = _expand_vocabularies(_join_lines(rule))
    # After a closing parenthesis, "*" keeps its standard meaning.
    pattern = re.sub(r"(?<!\))\*", r"\\w*", pattern)
    pattern = pattern.replace(" ... ", rf"( \w\S*){{0,{SEQUENCE_WINDOW}}}? ")
    # Non-capturing groups match faster.
    return re.compile(re.sub(r"\((?!\?)", "(?:", rf"\b(?=\w)({pattern})\b"))


def _find_word_ranges(pattern: re.Pattern[str], text: str) -> set[range]:
    """Return the word indexes of each match of `pattern` in `text`."""
    return {
        range(text.count(" ", 0, match.start()), text.count(" ", 0, match.end()) + 1)
        for match in pattern.finditer(text)
    }


def _is_near(first: range, second: range, operator: str, words: list[str]) -> bool:
    """Return whether two disjoint ranges of `words` are within the window of `operator`."""
    gap_start, gap_stop = min(first.stop, second.stop), max(first.start, second.start)
    if not 0 <= gap_stop - gap_start <= _WINDOWS_BY_OPERATOR[operator]:
        return False
    return operator != "!" or _CLAUSE_BOUNDARIES.isdisjoint(words[gap_start:gap_stop])


class Rule:
    def __init__(self, rule: str) -> None:
        first, *rest = re.split(r" (&&?|!) ", _join_lines(rule))
        self.patterns = [compile_pattern(operand) for operand in (first, *rest[1::2])]
        self._operators = rest[::2]

    def matches(self, text: str) -> bool:
        """Return whether the rule holds for `text`, whose words are separated by one space."""
        candidates = _find_word_ranges(self.patterns[0], text)
        for operator, pattern in zip(self._operators, self.patterns[1:], strict=True):
            if not candidates:
                break
            words, others = text.split(" "), _find_word_ranges(pattern, text)
            near_candidates = {
                candidate
                for candidate in candidates
                if any(_is_near(candidate, other, operator, words) for other in others)
            }
            candidates = candidates - near_candidates if operator == "!" else near_candidates
        return bool(candidates)
