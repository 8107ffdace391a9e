"""The simulated reports: their release dates and the series that each one publishes."""

from dataclasses import dataclass
from datetime import date, time, timedelta
from typing import Literal

from dateutil.relativedelta import FR, TH, TU, WE, relativedelta

from tidemark.calendar.schemas import IndicatorCode

ScheduleName = Literal["labor", "accounts", "dates", "meetings"]

# Release number 0 of every report falls in or shortly after this month.
ORIGIN = date(2020, 1, 1)

_FIRST_CLAIMS_DATE = date(2020, 1, 2)
_MEETING_WEEKS = (3, 10, 16, 23, 29, 36, 42, 48)


@dataclass(frozen=True)
class Series:
    """`growth` compounds by `mean` percent a period; `level` moves around `start`."""

    code: IndicatorCode
    model: Literal["growth", "level", "rate"]
    start: float
    mean: float
    deviation: float
    decimal_places: int


@dataclass(frozen=True)
class Report:
    id: str
    title: str
    schedule: ScheduleName
    release_time: time
    series: tuple[Series, ...]
    cadence: Literal["monthly", "weekly", "estimates", "meetings"] = "monthly"
    month_offset: relativedelta | None = None
    """From the first of the month to the release date."""

    def get_release_date(self, number: int) -> date:
        if self.cadence == "weekly":
            return _FIRST_CLAIMS_DATE + timedelta(weeks=number)
        if self.cadence == "meetings":
            year_count, index = divmod(number, len(_MEETING_WEEKS))
            offset = relativedelta(years=year_count, weeks=_MEETING_WEEKS[index], weekday=WE)
            return ORIGIN + offset
        return ORIGIN + relativedelta(months=number) + (self.month_offset or relativedelta())

    def get_period_index(self, number: int) -> int:
        """Three consecutive estimates describe the same quarter."""
        return number // 3 if self.cadence == "estimates" else number

    def get_period(self, period_index: int) -> date:
        if self.cadence == "weekly":
            return self.get_release_date(period_index) - timedelta(days=5)
        month_count = 3 if self.cadence == "estimates" else 1
        return ORIGIN + relativedelta(months=month_count * (period_index - 1))


_MORNING = time(8, 30)

REPORTS = (
    Report(
        "consumer-prices",
        "Consumer Price Index",
        "labor",
        _MORNING,
        (
            Series("cpi", "growth", 262, 0.24, 0.12, 3),
            Series("coreCpi", "growth", 268, 0.25, 0.07, 3),
        ),
        month_offset=relativedelta(day=9, weekday=WE),
    ),
    Report(
        "producer-prices",
        "Producer Price Index",
        "labor",
        _MORNING,
        (
            Series("ppi", "growth", 124, 0.22, 0.25, 3),
            Series("corePpi", "growth", 122, 0.25, 0.2, 3),
        ),
        month_offset=relativedelta(day=11, weekday=FR),
    ),
    Report(
        "employment",
        "Employment Situation",
        "labor",
        _MORNING,
        (
            Series("nonfarmPayrolls", "growth", 151_000, 0.07, 0.055, 0),
            Series("unemploymentRate", "level", 4.2, 0, 0.09, 1),
            Series("averageHourlyEarnings", "growth", 29.4, 0.3, 0.09, 2),
        ),
        month_offset=relativedelta(day=2, weekday=FR),
    ),
    Report(
        "job-openings",
        "Job Openings and Labor Turnover Survey",
        "labor",
        time(10),
        (Series("jolts", "level", 7_350, 0, 190, 0),),
        month_offset=relativedelta(day=30, weekday=TU),
    ),
    Report(
        "income",
        "Personal Income and Outlays",
        "accounts",
        _MORNING,
        (
            Series("pce", "growth", 106, 0.22, 0.1, 3),
            Series("corePce", "growth", 105, 0.23, 0.07, 3),
        ),
        month_offset=relativedelta(day=31, weekday=FR(-1)),
    ),
    Report(
        "output",
        "Gross Domestic Product",
        "accounts",
        _MORNING,
        (Series("gdp", "growth", 21_000, 0.58, 0.25, 3),),
        cadence="estimates",
        month_offset=relativedelta(day=22, weekday=WE),
    ),
    Report(
        "retail",
        "Advance Monthly Sales for Retail and Food Services",
        "dates",
        _MORNING,
        (Series("retailSales", "growth", 590_000, 0.3, 0.45, 0),),
        month_offset=relativedelta(day=13, weekday=TU),
    ),
    Report(
        "production",
        "Industrial Production and Capacity Utilization",
        "dates",
        time(9, 15),
        (Series("industrialProduction", "growth", 99, 0.06, 0.35, 4),),
        month_offset=relativedelta(day=14, weekday=TH),
    ),
    Report(
        "claims",
        "Unemployment Insurance Weekly Claims",
        "dates",
        _MORNING,
        (Series("initialClaims", "level", 224_000, 0, 9_000, -3),),
        cadence="weekly",
    ),
    Report(
        "rate-decision",
        "FOMC Meeting",
        "meetings",
        time(14),
        (Series("fomc", "rate", 4.25, 0, 0.75, 2),),
        cadence="meetings",
    ),
)

REPORTS_BY_CODE: dict[str, Report] = {
    series.code: report for report in REPORTS for series in report.series
}
SERIES_BY_CODE: dict[str, Series] = {
    series.code: series for report in REPORTS for series in report.series
}
