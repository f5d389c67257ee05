"""An `AiGateway` for the operator's own model server (llama.cpp, Ollama or vLLM)."""

import dataclasses
import json
import re

import httpx
import msgspec

from ringwell.gateways.ai import AiGatewayError, ReportFacts
from ringwell.gateways.chat_facts import ChatFacts

MAX_TOKENS = 400
TEMPERATURE = 0.2
HANDOFF_MARKER = "HANDOFF"

COMMON_INSTRUCTIONS = (
    "You write for an older adult who wears a health ring. Use short sentences, plain words and "
    "no Markdown. State only what the JSON facts support. Never name a disease, a diagnosis, a "
    "part of the body, a medicine or a dose, and do not guess at causes. Add no disclaimer."
)
REPORT_INSTRUCTIONS = (
    f"{COMMON_INSTRUCTIONS} Explain the period in at most 120 words, and compare it with the "
    "previous one where previous_avg is given. If a reading is beyond its limit, suggest raising "
    "it with the health manager. Do not mention alerts or state the limits."
)
CHAT_INSTRUCTIONS = (
    f"{COMMON_INSTRUCTIONS} Answer the question in at most 80 words. If the facts do not answer "
    f"it, reply with only the word {HANDOFF_MARKER}."
)

# llama.cpp can leave the model's reasoning in `content`, with or without the opening tag.
REASONING_PATTERN = re.compile(r"^.*</think>|<think>.*$", re.DOTALL)


class _Message(msgspec.Struct):
    content: str | None = None


class _Choice(msgspec.Struct):
    message: _Message
    finish_reason: str | None = None


class _Completion(msgspec.Struct):
    choices: list[_Choice]


class ChatCompletionsAiGateway:
    def __init__(
        self, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._model = model
        self._client = httpx.Client(
            # Servers document their address both with and without the /v1 prefix.
            base_url=base_url.rstrip("/").removesuffix("/v1"),
            headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
            timeout=timeout_seconds,
        )

    def explain_report(self, facts: ReportFacts) -> str:
        return self._request_completion(REPORT_INSTRUCTIONS, _serialize_facts(facts))

    def answer_question(self, question: str, facts: ChatFacts) -> str | None:
        instructions = f"{CHAT_INSTRUCTIONS}\n\nFacts: {_serialize_facts(facts)}"
        answer = self._request_completion(instructions, question)
        return None if HANDOFF_MARKER in answer else answer

    def _request_completion(self, instructions: str, user_content: str) -> str:
        request_body = {
            "model": self._model,
            "messages": [
                {"role": "system", "content": instructions},
                {"role": "user", "content": user_content},
            ],
            "max_tokens": MAX_TOKENS,
            "temperature": TEMPERATURE,
            "stream": False,
        }
        try:
            response = self._client.post("/v1/chat/completions", json=request_body)
        except httpx.HTTPError as error:
            raise AiGatewayError(f"Completion request failed: {type(error).__name__}") from error
        # Error bodies differ between servers and can echo the prompt, so only the status is read.
        if response.status_code != httpx.codes.OK:
            raise AiGatewayError(f"Completion request returned status {response.status_code}")
        return _parse_content(response.content)


def _serialize_facts(facts: ReportFacts | ChatFacts) -> str:
    return json.dumps(dataclasses.asdict(facts), default=str)


def _parse_content(response_body: bytes) -> str:
    try:
        choices = msgspec.json.decode(response_body, type=_Completion).choices
    except msgspec.DecodeError as error:
        raise AiGatewayError("Completion response is malformed") from error
    if not choices:
        raise AiGatewayError("Completion response has no choices")
    if choices[0].finish_reason != "stop":
        raise AiGatewayError(f"Completion ended with finish_reason={choices[0].finish_reason!r}")
    content = REASONING_PATTERN.sub("", choices[0].message.content or "").strip()
    if not content:
        raise AiGatewayError("Completion content is empty")
    return content
