"""Labels a typed message by the rules of a TOML file here. `syntax` describes the rules."""

import re

from ringwell.text_matching import SpellingCorrector
from ringwell.text_rules.lexicon import EVERYDAY_WORDS
from ringwell.text_rules.syntax import Rule, compile_pattern, read_definition


class RuleSet:
    """The `spellings`, `exclusions` and labelled `rules` of the file `name`.toml."""

    def __init__(self, name: str) -> None:
        definition = read_definition(name)
        self._exclusions = [compile_pattern(rule) for rule in definition.get("exclusions", [])]
        self._rules = [
            (str(label), Rule(rule))
            for label, rules in definition["rules"].items()
            for rule in rules
        ]
        rule_patterns = (pattern for _, rule in self._rules for pattern in rule.patterns)
        source = " ".join(pattern.pattern for pattern in (*self._exclusions, *rule_patterns))
        self._rule_words = set(re.findall(r"(?<!\\)[a-z]+", source))
        self.corrector = SpellingCorrector(
            definition["spellings"].split(), self.is_known_word, self._rule_words
        )

    def is_known_word(self, word: str) -> bool:
        return word in self._rule_words or word in EVERYDAY_WORDS

    def find_label(self, text: str) -> str | None:
        """Return the label of the first rule that matches `text`, or None."""
        words = " ".join(self.corrector.correct_words(text))
        for exclusion in self._exclusions:
            words = exclusion.sub("_", words)
        return next((label for label, rule in self._rules if rule.matches(words)), None)
