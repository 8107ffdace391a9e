"""The 15 indicators: their names, and how each headline figure derives from its series."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from tidemark.calendar.schemas import IndicatorBasis, IndicatorCode, IndicatorUnit
from tidemark.core.clock import DAY_MS

Frequency = Literal["daily", "weekly", "monthly", "quarterly"]

HISTORY_RELEASE_COUNT = 12
# Covers 12 releases of every indicator, and the year that precedes them for `yearOnYear`.
HISTORY_DURATION_MS = 3 * 365 * DAY_MS

_UNIT_SUFFIXES: dict[IndicatorUnit, str] = {"percent": "%", "thousands": "K", "millions": "M"}
_UNIT_SIZES: dict[IndicatorUnit, int] = {"thousands": 1_000, "millions": 1_000_000}
_KOREAN_MYRIAD = 10_000


@dataclass(frozen=True, slots=True)
class IndicatorDefinition:
    code: IndicatorCode
    english_name: str
    korean_name: str
    basis: IndicatorBasis
    """Selects the transform from the series to the headline figure."""
    unit: IndicatorUnit = "percent"
    frequency: Frequency = "monthly"
    decimal_places: int = 1
    divisor: int = 1
    """Converts the unit of the series to `unit`."""
    estimate_count: int = 1
    """The count of releases for one reference period."""

    def get_name(self, language: str) -> str:
        return self.korean_name if language == "ko" else self.english_name


_DEFINITIONS = (
    IndicatorDefinition("cpi", "CPI", "소비자물가지수(CPI)", "yearOnYear"),
    IndicatorDefinition("coreCpi", "Core CPI", "근원 CPI", "yearOnYear"),
    IndicatorDefinition("ppi", "PPI", "생산자물가지수(PPI)", "monthOnMonth"),
    IndicatorDefinition("corePpi", "Core PPI", "근원 PPI", "monthOnMonth"),
    IndicatorDefinition("pce", "PCE prices", "PCE 물가지수", "monthOnMonth"),
    IndicatorDefinition("corePce", "Core PCE prices", "근원 PCE 물가지수", "monthOnMonth"),
    IndicatorDefinition(
        "averageHourlyEarnings", "Average hourly earnings", "시간당 평균 임금", "monthOnMonth"
    ),
    IndicatorDefinition("retailSales", "Retail sales", "소매판매", "monthOnMonth"),
    IndicatorDefinition(
        "industrialProduction", "Industrial production", "산업생산", "monthOnMonth"
    ),
    IndicatorDefinition(
        "nonfarmPayrolls",
        "Nonfarm payrolls",
        "비농업 고용",
        "change",
        "thousands",
        decimal_places=0,
    ),
    IndicatorDefinition("unemploymentRate", "Unemployment rate", "실업률", "level"),
    IndicatorDefinition(
        "jolts",
        "JOLTS job openings",
        "JOLTS 구인 건수",
        "level",
        "millions",
        decimal_places=3,
        divisor=1_000,
    ),
    IndicatorDefinition(
        "initialClaims",
        "Initial jobless claims",
        "신규 실업수당 청구",
        "level",
        "thousands",
        frequency="weekly",
        decimal_places=0,
        divisor=1_000,
    ),
    IndicatorDefinition(
        "gdp", "GDP", "GDP 성장률", "annualised", frequency="quarterly", estimate_count=3
    ),
    IndicatorDefinition(
        "fomc", "FOMC rate decision", "FOMC 금리 결정", "level", frequency="daily", decimal_places=2
    ),
)

INDICATORS: dict[str, IndicatorDefinition] = {
    definition.code: definition for definition in _DEFINITIONS
}


def format_indicator_value(code: str, value: Decimal, language: str) -> str:
    """Return `value` with its unit: `2.9%`, `+22K` or `7.181M`; in Korean, counts use 만."""
    definition = INDICATORS[code]
    sign = "+" if definition.basis == "change" and value > 0 else ""
    if language == "ko" and definition.unit in _UNIT_SIZES:
        myriad_count = value * _UNIT_SIZES[definition.unit] / _KOREAN_MYRIAD
        return f"{sign}{myriad_count.normalize():,f}만"
    return f"{sign}{value:,.{definition.decimal_places}f}{_UNIT_SUFFIXES[definition.unit]}"
