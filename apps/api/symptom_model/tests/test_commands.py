import io
from datetime import date, timedelta

import pytest
from django.core.management import CommandError, call_command

from epidemiology.symptom_forecast.parameters import parse_parameters

RAIN_MM_BY_YEAR = {2017: 0.1, 2018: 4.5, 2019: 0.1, 2020: 4.5}
VISITS_HEADER = "fieldId,groupId,siteId,date,symptoms\n"
# Each year has one eligible visit, which finds symptoms in the wet years.
VISITS_CSV = VISITS_HEADER + "".join(
    f"north,valley,site,{year}-05-01,0\nnorth,valley,site,{year}-05-08,{int(rain_mm > 1)}\n"
    for year, rain_mm in RAIN_MM_BY_YEAR.items()
)
WEATHER_CSV = "siteId,date,meanTempC,meanRelHumidityPct,rainMm\n" + "".join(
    f"site,{date(year, 1, 1) + timedelta(days=day_index)},17.5,70,{rain_mm}\n"
    for year, rain_mm in RAIN_MM_BY_YEAR.items()
    for day_index in range(130)
)
EXPECTED_PREDICTIONS = """\
fieldId,date,probability
north,2017-05-08,0.017831
north,2018-05-08,0.275456
north,2019-05-08,0.017831
north,2020-05-08,0.275456
"""


@pytest.fixture
def run_command(tmp_path):
    def run_with_files(name, *arguments, visits_csv=VISITS_CSV, weather_csv=WEATHER_CSV):
        visits_path, weather_path = tmp_path / "visits.csv", tmp_path / "weather.csv"
        visits_path.write_text(visits_csv, encoding="utf-8")
        weather_path.write_text(weather_csv, encoding="utf-8")
        stdout = io.StringIO()
        call_command(name, "--visits", visits_path, "--weather", weather_path, *arguments, stdout=stdout)
        return stdout.getvalue()

    return run_with_files


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "output"


def test_evaluation_prints_the_auc_beside_the_baselines(run_command):
    output = run_command("evaluate_symptom_model")

    assert "4 eligible visits, 2 with symptoms." in output
    assert "| 3-10 rule | 0.500 |" in output
    assert "| Model, group scouting | 1.000 |" in output


def test_evaluation_writes_a_probability_for_every_eligible_visit(run_command, output_path):
    run_command("evaluate_symptom_model", "--predictions", output_path)

    assert output_path.read_text() == EXPECTED_PREDICTIONS


def test_spreadsheet_export_gives_the_same_predictions(run_command, output_path):
    exported_csv = (
        "\ufeff" + WEATHER_CSV.replace(",", ";").replace(".", ",").replace("\n", "\r\n") + ";;;;\r\n"
    )

    run_command("evaluate_symptom_model", "--predictions", output_path, weather_csv=exported_csv)

    assert output_path.read_text() == EXPECTED_PREDICTIONS


def test_visit_without_weather_is_reported_and_gets_the_base_rate(run_command, output_path):
    visits_csv = VISITS_HEADER + "north,valley,site,2024-05-01,0\nnorth,valley,site,2024-05-08,0\n"

    output = run_command("evaluate_symptom_model", "--predictions", output_path, visits_csv=visits_csv)

    assert "1 visits have too little weather" in output
    assert output_path.read_text().endswith("north,2024-05-08,0.062800\n")


@pytest.mark.parametrize(
    ("files", "expected_message"),
    [
        ({"visits_csv": ""}, "cannot be read as a UTF-8 CSV file"),
        ({"visits_csv": VISITS_HEADER}, "has no eligible visit"),
        ({"visits_csv": "fieldId,siteId,date,symptoms\n"}, "line 1: missing column groupId"),
        ({"visits_csv": VISITS_HEADER + "a,b,site,2020-05-01,yes\n"}, "line 2: symptoms must be 0 or 1"),
        ({"visits_csv": VISITS_HEADER + "a,b,site,01/05/2020,0\n"}, "line 2: Invalid isoformat string"),
        ({"visits_csv": VISITS_HEADER + "a,b,coast,2020-05-01,0\n"}, "no rows for siteId coast"),
        (
            {"weather_csv": WEATHER_CSV + "site,2021-01-01,-7999,70,0\n"},
            "line 522: meanTempC must be between",
        ),
        ({"weather_csv": WEATHER_CSV + "site,2021-01-01,9,5,70,0\n"}, "line 522: the row has more cells"),
        ({"weather_csv": WEATHER_CSV + "site,2020-01-01,9,70,0\n"}, "conflicting rows for siteId 'site'"),
    ],
)
def test_malformed_file_is_refused_with_its_cause(run_command, files, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_command("evaluate_symptom_model", **files)


def test_training_learns_that_rain_raises_the_probability(run_command, output_path):
    run_command("train_symptom_model", "--output", output_path)

    parameters = parse_parameters(output_path.read_text())
    assert parameters.base_rate == 0.5
    assert parameters.weather_only.terms["rain"].coefficient > 0


def test_training_reports_held_out_years_and_the_late_split(run_command, output_path):
    output = run_command("train_symptom_model", "--output", output_path)

    assert "| AUC | Each year held out | After 2018 |\n" in output
    assert "| Positive visits | 2 of 4 | 1 of 2 |" in output


def test_training_without_symptoms_writes_no_parameters(run_command, output_path):
    with pytest.raises(CommandError, match="0 of 4 have symptoms"):
        run_command(
            "train_symptom_model", "--output", output_path, visits_csv=VISITS_CSV.replace(",1\n", ",0\n")
        )

    assert not output_path.exists()
