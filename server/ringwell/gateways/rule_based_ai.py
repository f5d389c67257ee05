"""The built-in `AiGateway`, used when no model server is configured. It runs no model."""

from ringwell.gateways import rule_based_answers, rule_based_explanations
from ringwell.gateways.ai import ReportFacts
from ringwell.gateways.chat_facts import ChatFacts


class RuleBasedAiGateway:
    def explain_report(self, facts: ReportFacts) -> str:
        return rule_based_explanations.explain_report(facts)

    def answer_question(self, question: str, facts: ChatFacts) -> str | None:
        return rule_based_answers.answer_question(question, facts)
