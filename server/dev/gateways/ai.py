"""The rule-based AI gateway, with switches that make it fail."""

from ringwell.gateways.ai import AiGatewayError, ReportFacts
from ringwell.gateways.chat_facts import ChatFacts
from ringwell.gateways.rule_based_ai import RuleBasedAiGateway


class FakeAiGateway(RuleBasedAiGateway):
    def __init__(self) -> None:
        self.is_failing = False
        # Fails explanations only, so that a chat test on the same server is unaffected.
        self.is_report_failing = False

    def explain_report(self, facts: ReportFacts) -> str:
        if self.is_failing or self.is_report_failing:
            raise AiGatewayError("FakeAiGateway is set to fail explain_report")
        return super().explain_report(facts)

    def answer_question(self, question: str, facts: ChatFacts) -> str | None:
        if self.is_failing:
            raise AiGatewayError("FakeAiGateway is set to fail answer_question")
        return super().answer_question(question, facts)
