"""Rebuilds the figures of a series as they were first published."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from tidemark.calendar.catalog import Frequency, IndicatorDefinition
from tidemark.sources.documents.series_document import Observation

_BASE_PERIOD_MONTHS = {"yearOnYear": 12, "annualised": 3, "monthOnMonth": 1, "change": 1}
_QUARTERS_PER_YEAR = 4


class Headline(NamedTuple):
    release_date: date
    period: date | None = None
    value: Decimal | None = None
    """None if the publication only revised the series, or lacks the base period."""


def round_figure(definition: IndicatorDefinition, figure: Decimal) -> Decimal:
    rounded = figure.quantize(Decimal(10) ** -definition.decimal_places, ROUND_HALF_UP)
    # A small negative figure rounds to -0.0.
    return abs(rounded) if rounded == 0 else rounded


def compute_figure(
    definition: IndicatorDefinition, series: Mapping[date, Decimal | None], period: date
) -> Decimal | None:
    value = series[period]
    if value is None:
        return None
    if definition.basis == "level":
        return round_figure(definition, value / definition.divisor)
    base_value = series.get(period - relativedelta(months=_BASE_PERIOD_MONTHS[definition.basis]))
    if not base_value:
        return None
    if definition.basis == "change":
        return round_figure(definition, (value - base_value) / definition.divisor)
    exponent = _QUARTERS_PER_YEAR if definition.basis == "annualised" else 1
    return round_figure(definition, ((value / base_value) ** exponent - 1) * 100)


def list_headlines(
    definition: IndicatorDefinition, observations: Iterable[Observation]
) -> list[Headline]:
    """Return one headline per vintage, oldest first.

    The oldest vintage is left out: providers date all earlier data to the start of the request.
    """
    vintages: defaultdict[date, dict[date, Decimal | None]] = defaultdict(dict)
    for observation in observations:
        vintages[observation.vintage_date][observation.period] = observation.value

    series: dict[date, Decimal | None] = {}
    estimate_counts: Counter[date] = Counter()
    headlines = []
    for vintage_date, changes in sorted(vintages.items()):
        series.update(changes)
        changed_periods = [period for period, value in changes.items() if value is not None]
        estimate_counts.update(changed_periods)
        period = max(estimate_counts, default=date.min)
        if period in changed_periods and estimate_counts[period] <= definition.estimate_count:
            figure = compute_figure(definition, series, period)
            headlines.append(Headline(vintage_date, period, figure))
        else:
            headlines.append(Headline(vintage_date))
    return headlines[1:]


def build_decision(definition: IndicatorDefinition, decision_date: date, rate: Decimal) -> Headline:
    return Headline(decision_date, decision_date, round_figure(definition, rate))


def list_decisions(
    definition: IndicatorDefinition,
    observations: Iterable[Observation],
    decision_dates: Iterable[date],
) -> list[Headline]:
    """Return each decision's rate from a daily series, in which it applies from the next day."""
    rates: dict[date, Decimal] = {}
    for observation in sorted(observations, key=lambda observation: observation.vintage_date):
        if observation.value is not None:
            rates.setdefault(observation.period, observation.value)
    return [
        build_decision(definition, decision_date, rate)
        for decision_date in decision_dates
        if (rate := rates.get(decision_date + timedelta(days=1))) is not None
    ]


def format_period(frequency: Frequency, period: date | None) -> str | None:
    if period is None or frequency == "daily":
        return None
    if frequency == "quarterly":
        return f"{period.year}-Q{(period.month + 2) // 3}"
    return period.isoformat() if frequency == "weekly" else f"{period:%Y-%m}"
