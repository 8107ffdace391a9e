"""Rules for the impact score, the stars and the order of indicators."""

from collections.abc import Collection, Iterable
from statistics import fmean

from tidemark.calendar.schemas import Indicator

_MAX_STARS = 5
_DECIMAL_PLACES = 6


def compute_impact_score(post_60_changes: Iterable[float | None]) -> float | None:
    magnitudes = [abs(change) for change in post_60_changes if change is not None]
    return round(fmean(magnitudes), _DECIMAL_PLACES) if magnitudes else None


def compute_stars(score: float | None, all_scores: Collection[float | None]) -> int | None:
    if score is None:
        return None
    higher_count = sum(other is not None and other > score for other in all_scores)
    return _MAX_STARS - _MAX_STARS * higher_count // len(all_scores)


def sort_by_impact(indicators: Iterable[Indicator]) -> list[Indicator]:
    """Highest score first, equal scores by code, and indicators without a score last."""
    return sorted(
        indicators,
        key=lambda item: (item.impact_score is None, -(item.impact_score or 0), item.code),
    )
