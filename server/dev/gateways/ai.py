"""The rule-based AI gateway, with a switch that makes it fail."""

from ringwell.gateways.ai import AiGatewayError, ReportFacts
from ringwell.gateways.chat_facts import ChatFacts
from ringwell.gateways.rule_based_ai import RuleBasedAiGateway


class FakeAiGateway(RuleBasedAiGateway):
    def __init__(self) -> None:
        self.is_failing = False

    def explain_report(self, facts: ReportFacts) -> str:
        self._raise_if_failing()
        return super().explain_report(facts)

    def answer_question(self, question: str, facts: ChatFacts) -> str | None:
        self._raise_if_failing()
        return super().answer_question(question, facts)

    def _raise_if_failing(self) -> None:
        if self.is_failing:
            raise AiGatewayError("FakeAiGateway.is_failing is True")
