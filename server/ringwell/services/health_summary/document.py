"""The summary as worded text, so that the doctor, the preview and the PDF show the same."""

from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True)
class Entry:
    label: str
    value: str | None = None
    detail: str | None = None


@dataclass(frozen=True)
class Section:
    key: str
    title: str
    entries: list[Entry]
    empty_text: str


@dataclass(frozen=True)
class HealthSummary:
    patient_name: str
    patient_details: str
    first_date: date
    last_date: date
    sections: list[Section]


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"
