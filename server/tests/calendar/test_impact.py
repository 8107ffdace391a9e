from types import SimpleNamespace

from tidemark.calendar.impact import compute_impact_score, compute_stars, sort_by_impact


def list_stars(scores):
    return [compute_stars(score, scores) for score in scores]


def test_score_is_the_mean_magnitude_and_skips_nulls():
    assert compute_impact_score([0.5, None, -1.5]) == 1


def test_score_is_null_without_a_measurement():
    assert compute_impact_score([None]) is None


def test_fifteen_distinct_scores_get_three_indicators_per_star():
    assert list_stars(range(15, 0, -1)) == [5, 5, 5, 4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1]


def test_tied_scores_get_equal_stars_across_a_quintile_boundary():
    assert list_stars([15, 14, 13, 13, 13, *range(10, 0, -1)])[:7] == [5, 5, 5, 5, 5, 4, 3]


def test_indicator_without_a_score_has_no_stars():
    assert list_stars([1, None]) == [5, None]


def test_order_is_by_score_then_code_with_nulls_last():
    scores = {"cpi": None, "ppi": 0.4, "gdp": 0, "corePpi": 0.4, "fomc": 0.9}
    indicators = [SimpleNamespace(code=code, impact_score=score) for code, score in scores.items()]

    codes = [indicator.code for indicator in sort_by_impact(indicators)]

    assert codes == ["fomc", "corePpi", "ppi", "gdp", "cpi"]
