"""Detection of alert episodes in a series of samples. Pure: no database and no clock."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from typing import NamedTuple

from ringwell.models.alert import AlertKind
from ringwell.models.alert_limits import AlertLimits
from ringwell.models.reading import MAX_SAMPLE_DURATION, ReadingKind


class Sample(NamedTuple):
    value: float
    start_at: datetime
    end_at: datetime
    is_active: bool | None = None


@dataclass(frozen=True)
class Episode:
    """A run of samples beyond a limit; `value` is the most extreme of them."""

    start_at: datetime
    end_at: datetime
    value: float
    secondary_value: float | None = None


@dataclass(frozen=True)
class EpisodeRule:
    alert_kind: AlertKind
    limit: int
    max_gap: timedelta
    min_span: timedelta = timedelta(0)
    min_sample_count: int = 1
    requires_rest: bool = False

    @property
    def context_duration(self) -> timedelta:
        """How far from a sample to read in order to decide whether its run is an episode."""
        return self.min_span + self.min_sample_count * (self.max_gap + MAX_SAMPLE_DURATION)

    @cached_property
    def is_lower_limit(self) -> bool:
        return self.alert_kind.is_lower_worse

    def is_beyond_limit(self, value: float, is_active: bool | None) -> bool:
        if self.requires_rest and is_active:
            return False
        return value < self.limit if self.is_lower_limit else value > self.limit


HEART_RATE_MAX_GAP = timedelta(minutes=6)
HEART_RATE_MIN_SPAN = timedelta(minutes=10)
SPO2_MAX_GAP = timedelta(hours=2)
SPO2_MIN_SAMPLE_COUNT = 3


def build_episode_rules(limits: AlertLimits) -> dict[ReadingKind, list[EpisodeRule]]:
    """Return the rules that apply to each reading kind under a patient's `limits`."""
    return {
        ReadingKind.HR: [
            EpisodeRule(
                AlertKind.HR_HIGH,
                limits.hr_high,
                HEART_RATE_MAX_GAP,
                min_span=HEART_RATE_MIN_SPAN,
                requires_rest=True,
            ),
            EpisodeRule(
                AlertKind.HR_LOW, limits.hr_low, HEART_RATE_MAX_GAP, min_span=HEART_RATE_MIN_SPAN
            ),
        ],
        ReadingKind.SPO2: [
            EpisodeRule(
                AlertKind.SPO2_LOW,
                limits.spo2_low,
                SPO2_MAX_GAP,
                min_sample_count=SPO2_MIN_SAMPLE_COUNT,
            )
        ],
    }


def find_episodes(rule: EpisodeRule, samples: Iterable[Sample]) -> list[Episode]:
    """Return the episodes of `rule` in `samples`, which must be sorted by `start_at`."""
    episodes = []
    for run in _split_runs(rule, samples):
        episode = _summarize_run(rule, run)
        if len(run) >= rule.min_sample_count and episode.end_at - episode.start_at >= rule.min_span:
            episodes.append(episode)
    return episodes


def _split_runs(rule: EpisodeRule, samples: Iterable[Sample]) -> Iterator[list[Sample]]:
    run: list[Sample] = []
    for sample in samples:
        is_beyond_limit = rule.is_beyond_limit(sample.value, sample.is_active)
        if run and (not is_beyond_limit or sample.start_at - run[-1].end_at > rule.max_gap):
            yield run
            run = []
        if is_beyond_limit:
            run.append(sample)
    if run:
        yield run


def _summarize_run(rule: EpisodeRule, run: Sequence[Sample]) -> Episode:
    return Episode(
        start_at=run[0].start_at,
        end_at=max(sample.end_at for sample in run),
        value=rule.alert_kind.get_extreme(sample.value for sample in run),
    )
