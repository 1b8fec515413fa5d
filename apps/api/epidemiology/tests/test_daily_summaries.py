from datetime import date

from epidemiology.engine import evaluate_unit
from epidemiology.tests.scenarios import Scenario


def summarize_downy_mildew(scenario, first_date=date(2024, 6, 8)):
    summaries = evaluate_unit(scenario.analyze_weather(), scenario.create_unit(), first_date).daily_summaries
    return [
        (day.date.day, day.rain_mm, day.diseases[0].max_score, day.diseases[0].level) for day in summaries
    ]


def test_rain_and_the_highest_score_are_split_at_local_midnight():
    assert summarize_downy_mildew(Scenario().add_rain(-14)) == [
        (8, 0.0, 0, "low"),
        (9, 4.0, 8, "low"),
        (10, 6.0, 60, "medium"),
    ]


def test_today_leaves_out_the_forecast():
    assert summarize_downy_mildew(Scenario().add_rain(0))[-1] == (10, 0.0, 0, "low")


def test_a_day_without_weather_is_unknown_instead_of_low():
    assert summarize_downy_mildew(Scenario().remove_weather(-34, 24))[1] == (9, None, 0, None)


def test_medium_stands_on_a_day_with_too_little_weather():
    assert summarize_downy_mildew(Scenario().remove_weather(-60, 50).add_rain(-10))[-1] == (
        10,
        10.0,
        60,
        "medium",
    )


def test_days_before_the_first_weather_are_left_out():
    summaries = summarize_downy_mildew(Scenario(past_days=2), first_date=date(2020, 1, 1))

    assert [day for day, *_ in summaries] == [8, 9, 10]
