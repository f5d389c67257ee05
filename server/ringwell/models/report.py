"""Generated reports, and how far generation has progressed for each patient."""

import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.calendar_periods import PeriodKind
from ringwell.extensions import Base
from ringwell.models.base import CreatedAt, EncryptedText, OwnedMixin, create_profile_foreign_key
from ringwell.models.measurement import GlucoseUnit

MIN_WEAR_MINUTES = 6 * 60


class Report(OwnedMixin, Base):
    __tablename__ = "report"
    __table_args__ = (
        UniqueConstraint("user_id", "last_date", "period"),
        Index(None, "explanation_due_at", postgresql_where=text("explanation_due_at IS NOT NULL")),
    )

    period: Mapped[PeriodKind]
    first_date: Mapped[date]
    last_date: Mapped[date]
    # The patient's zone when the statistics were computed.
    time_zone: Mapped[str]
    wear_minutes: Mapped[int]
    # A serialized `MeasureStatistics` or null for hr, spo2, sleep, systolic, diastolic and glucose.
    stats: Mapped[dict[str, Any]] = mapped_column(JSONB)
    glucose_unit: Mapped[GlucoseUnit | None]
    ai_text: Mapped[str] = mapped_column(EncryptedText, default="")
    # Null once the report is explained, needs no explanation, or has used all its attempts.
    explanation_due_at: Mapped[datetime | None]
    explanation_attempt_count: Mapped[int] = mapped_column(default=0)
    shared_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def has_enough_data(self) -> bool:
        return self.wear_minutes >= MIN_WEAR_MINUTES

    @property
    def is_explanation_pending(self) -> bool:
        return self.explanation_due_at is not None


class ReportProgress(Base):
    __tablename__ = "report_progress"

    user_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), primary_key=True)
    # Every period that ends on or before this local date has been processed.
    generated_through: Mapped[date]
    # Data from before this instant can change a processed period.
    covered_until: Mapped[datetime]
    # The earliest manual reading changed since; `Device.reports_stale_from` covers ring readings.
    stale_from: Mapped[datetime | None]
