import json
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

FIRST_TIME = datetime(2024, 5, 1, 1, tzinfo=UTC)
RAIN_START = datetime(2024, 5, 6, 22, tzinfo=UTC)
SITE_ARGUMENTS = ("--latitude", "46.4", "--longitude", "6.2", "--budburst", "2024-04-10")


def write_weather_file(path, rain_starts=(RAIN_START,), dry_temp_c=15):
    """Write ten dry days in which 30 mm fall at 15 °C in the ten hours from each of `rain_starts`."""
    rows = ["time,airTempC,relHumidityPct,rainMm,leafWetnessMin"]
    for hour in range(240):
        time = FIRST_TIME + timedelta(hours=hour)
        is_raining = any(start < time <= start + timedelta(hours=10) for start in rain_starts)
        rows.append(f"{time:%Y-%m-%dT%H:%M:%SZ}," + ("15,97,3,60" if is_raining else f"{dry_temp_c},60,0,0"))
    path.write_text("\n".join(rows))
    return path


def run_replay(path, *arguments, stderr=None):
    stdout = StringIO()
    call_command("replay_season", path, *SITE_ARGUMENTS, *arguments, stdout=stdout, stderr=stderr)
    return stdout.getvalue()


def run_json_replay(path, *arguments):
    return json.loads(run_replay(path, "--json", *arguments))


@pytest.fixture
def weather_path(tmp_path):
    return write_weather_file(tmp_path / "weather.csv")


def test_the_grower_sprays_once_in_the_window_before_the_rain(weather_path):
    assert run_json_replay(weather_path)["sprays"] == ["2024-05-06T05:00:00Z"]


def test_a_washed_off_spray_is_renewed_before_the_next_rain(tmp_path):
    path = write_weather_file(tmp_path / "weather.csv", (RAIN_START, RAIN_START + timedelta(days=2)))

    assert run_json_replay(path)["sprays"] == ["2024-05-06T05:00:00Z", "2024-05-08T05:00:00Z"]


def test_the_grower_sprays_once_before_two_rains_without_a_window_between_them(tmp_path):
    path = write_weather_file(tmp_path / "weather.csv", (RAIN_START, RAIN_START + timedelta(hours=12)))

    assert run_json_replay(path)["sprays"] == ["2024-05-06T05:00:00Z"]


def test_nothing_is_sprayed_if_no_hour_is_fit(tmp_path):
    report = run_json_replay(write_weather_file(tmp_path / "weather.csv", dry_temp_c=29))

    assert (report["sprays"], report["infectionEvents"][0]["actionable"]) == ([], True)


def test_events_are_those_of_an_unsprayed_unit(weather_path):
    assert run_json_replay(weather_path)["infectionEvents"][0] == {
        "disease": "downy_mildew",
        "startedAt": "2024-05-06T22:00:00Z",
        "infectedAt": "2024-05-07T02:00:00Z",
        "endedAt": "2024-05-07T08:00:00Z",
        "strength": "moderate",
        "firstWarnedAt": "2024-05-05T00:00:00Z",
        "symptomsFrom": "2024-05-16T21:00:00Z",
        "symptomsTo": "2024-05-20T03:00:00Z",
        "actionable": True,
        "paths": ["rain_splash"],
        "rainMm": 30.0,
    }


def test_a_rain_that_the_forecast_missed_is_neither_sprayed_nor_warned_of(weather_path, tmp_path):
    forecast_path = write_weather_file(tmp_path / "forecast.csv", rain_starts=())

    report = run_json_replay(weather_path, "--forecast", forecast_path)

    assert (report["sprays"], report["infectionEvents"][0]["firstWarnedAt"]) == ([], None)


def test_a_forecast_rain_that_never_fell_costs_a_spray_and_leaves_no_event(weather_path, tmp_path):
    dry_path = write_weather_file(tmp_path / "dry.csv", rain_starts=())

    report = run_json_replay(dry_path, "--forecast", weather_path)

    assert (report["sprays"], report["infectionEvents"]) == (["2024-05-06T05:00:00Z"], [])


def test_each_selected_day_has_a_noon_assessment_of_each_disease(weather_path):
    assessments = run_json_replay(weather_path, "--from", "2024-05-07", "--to", "2024-05-08")["assessments"]

    assert len(assessments) == 8
    assert assessments[0] == {
        "disease": "downy_mildew",
        "computedAt": "2024-05-07T12:00:00Z",
        "score": 60,
        "level": "medium",
        "primaryInfection": True,
        "enoughData": True,
    }


def test_the_table_has_a_row_per_day_with_its_spray(weather_path):
    rows = [" ".join(line.split()) for line in run_replay(weather_path).splitlines()]

    assert rows[1] == "2024-05-01 - no data - no data - no data - no data"
    assert rows[6] == "2024-05-06 0 low 0 low 0 low 0 low SPRAY at 05:00"


def test_an_impossible_value_is_dropped_and_reported(weather_path):
    weather_path.write_text(weather_path.read_text().replace("Z,15,", "Z,-7999,", 1))
    stderr = StringIO()

    run_replay(weather_path, stderr=stderr)

    assert "weather.csv. Line 2: Temperature of -7999 °C" in stderr.getvalue()


@pytest.mark.parametrize(
    ("arguments", "message"),
    [
        (("--latitude", "91"), "--latitude must be within"),
        (("--longitude", "nan"), "--longitude within"),
        (("--budburst", "2023-04-10"), "no weather in the season of --budburst 2023-04-10"),
        (("--from", "2024-06-01"), "select no day of the weather, 2024-05-01 to 2024-05-10"),
        (("--forecast", "missing.csv"), "Cannot read missing.csv"),
    ],
)
def test_bad_arguments_get_a_clear_error(weather_path, arguments, message):
    with pytest.raises(CommandError, match=message):
        run_replay(weather_path, *arguments)


def test_a_malformed_file_is_refused_with_its_line_number(weather_path):
    weather_path.write_text(weather_path.read_text().replace("Z,15,", "Z,warm,", 1))

    with pytest.raises(CommandError, match="Line 2"):
        run_replay(weather_path)
