"""Rule-based answers to manager chat questions."""

from ringwell.gateways.chat_facts import ChatFacts


def answer_question(question: str, facts: ChatFacts) -> str | None:
    """Return an answer to `question`, or None to hand it to staff."""
    return None
