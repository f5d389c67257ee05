"""The rule language of the TOML files in this directory.

A rule is a regular expression over lower-case words without apostrophes, in which "." is a word
that stands for punctuation. It has these extensions:

    {name}    any term of that entry of vocabularies.toml
    stem*     any word ending; *suffix is any word beginning
    a ... b   a, then b, with at most `SEQUENCE_WINDOW` words of one clause between them
    a & b     a and b in either order, with at most `NARROW_WINDOW` words between them
    a && b    the same with `WIDE_WINDOW`, which spans a few sentences

`&` and `&&` have the lowest precedence. In `a & b & c`, both b and c are measured from a. A line
break and its indentation are ignored.
"""

import re
import tomllib
from collections.abc import Iterator
from functools import cache
from importlib.resources import files
from typing import Any

SEQUENCE_WINDOW = 4
NARROW_WINDOW = 7
WIDE_WINDOW = 22

_WINDOWS_BY_OPERATOR = {"&": NARROW_WINDOW, "&&": WIDE_WINDOW}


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
    """Return `rule`, which has no `&` or `&&`, as a regular expression that matches whole words."""
    pattern = _expand_vocabularies(_join_lines(rule))
    # After a closing parenthesis, "*" keeps its standard meaning.
    pattern = re.sub(r"(?<!\))\*", r"\\w*", pattern)
    pattern = pattern.replace(" ... ", rf"( \w\S*){{0,{SEQUENCE_WINDOW}}}? ")
    # Non-capturing groups match faster.
    return re.compile(re.sub(r"\((?!\?)", "(?:", rf"\b(?=\w)({pattern})\b"))


def _find_word_ranges(pattern: re.Pattern[str], words: str) -> Iterator[range]:
    """Yield the word indexes of each match of `pattern` in the space-separated `words`."""
    for match in pattern.finditer(words):
        yield range(words.count(" ", 0, match.start()), words.count(" ", 0, match.end()) + 1)


def _is_within(first: range, second: range, window: int) -> bool:
    """Return whether the ranges are disjoint, with at most `window` words between them."""
    return 0 <= second.start - first.stop <= window or 0 <= first.start - second.stop <= window


class Rule:
    def __init__(self, rule: str) -> None:
        first, *rest = re.split(r" (&&?) ", _join_lines(rule))
        self.patterns = [compile_pattern(operand) for operand in (first, *rest[1::2])]
        self._windows = [_WINDOWS_BY_OPERATOR[operator] for operator in rest[::2]]

    def matches(self, words: str) -> bool:
        candidates = list(_find_word_ranges(self.patterns[0], words))
        for pattern, window in zip(self.patterns[1:], self._windows, strict=True):
            if not candidates:
                break
            neighbors = list(_find_word_ranges(pattern, words))
            candidates = [
                candidate
                for candidate in candidates
                if any(_is_within(candidate, neighbor, window) for neighbor in neighbors)
            ]
        return bool(candidates)
