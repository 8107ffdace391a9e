from decimal import Decimal
from typing import get_args

import pytest

from tidemark.calendar.catalog import INDICATORS, format_indicator_value
from tidemark.calendar.schemas import IndicatorCode


def test_catalog_defines_every_indicator_code():
    assert tuple(INDICATORS) == get_args(IndicatorCode)


@pytest.mark.parametrize(
    ("code", "value", "language", "expected"),
    [
        ("cpi", "2.9", "en", "2.9%"),
        ("fomc", "4.5", "ko", "4.50%"),
        ("nonfarmPayrolls", "22", "en", "+22K"),
        ("nonfarmPayrolls", "-92", "ko", "-9.2만"),
        ("initialClaims", "200", "ko", "20만"),
        ("jolts", "7.181", "en", "7.181M"),
    ],
)
def test_value_is_formatted_with_its_unit(code, value, language, expected):
    assert format_indicator_value(code, Decimal(value), language) == expected
