"""The interface of the text generator behind report explanations and manager chat answers.

A gateway receives plain facts only, never a name, phone number or identifier. Its output is
untrusted until it has passed `ringwell.services.ai_text.finalize_ai_text`.
"""

from dataclasses import dataclass
from datetime import date
from typing import Protocol

from ringwell.gateways.chat_facts import ChatFacts
from ringwell.measure_statistics import MeasureStatistics


class AiGatewayError(Exception):
    """The gateway produced no usable text. The message contains no patient data."""


@dataclass(frozen=True)
class ReportFacts:
    """The input of a report explanation.

    It holds nothing derived from alerts, because viewers without the alerts scope read the text.
    """

    period: str
    first_date: date
    last_date: date
    heart_rate_low_limit: float
    heart_rate_high_limit: float
    blood_oxygen_low_limit: float
    heart_rate_bpm: MeasureStatistics | None = None
    blood_oxygen_percent: MeasureStatistics | None = None
    sleep_minutes_per_night: MeasureStatistics | None = None
    systolic_mmhg: MeasureStatistics | None = None
    diastolic_mmhg: MeasureStatistics | None = None
    glucose: MeasureStatistics | None = None
    glucose_unit: str | None = None


class AiGateway(Protocol):
    def explain_report(self, facts: ReportFacts) -> str:
        """Return a plain-language explanation of `facts`, or raise `AiGatewayError`."""

    def answer_question(self, question: str, facts: ChatFacts) -> str | None:
        """Return an answer to `question`, or None if `facts` do not answer it.

        Raises `AiGatewayError` if the gateway fails.
        """
