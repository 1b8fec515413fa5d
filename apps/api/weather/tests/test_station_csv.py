from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from weather.station_csv.errors import StationCsvError
from weather.station_csv.options import CsvOptions, DateOrder, FileUnits, LoggerClock
from weather.station_csv.reader import read_station_csv
from weather.tests.helpers import NOW, list_values

HEADER = "time,airTempC,relHumidityPct,rainMm,leafWetnessMin\n"
ROWS = "2025-05-20T10:00:00Z,12.5,80,0.2,0\n2025-05-20T10:10:00Z,-1.5,81,1.4,10\n"
CLEAN = HEADER + ROWS
EXPECTED_ROWS = [("05-20 10:00", [12.5, 80, 0.2, 0]), ("05-20 10:10", [-1.5, 81, 1.4, 10])]


def read_text(text, **options):
    return read_station_csv(text.encode(), CsvOptions(time_zone=ZoneInfo("Europe/Zurich"), **options))


def read_rows(text, **options):
    readings = read_text(text, **options).readings
    return [
        (f"{readings.get_time(index):%m-%d %H:%M}", list_values(values.round(3)))
        for index, values in enumerate(readings.values)
    ]


def read_error(text, **options):
    with pytest.raises(StationCsvError) as error:
        read_text(text, **options)
    return error.value


def build_rain_file(*times):
    return "time;rainMm\n" + "".join(f"{time};{index}\n" for index, time in enumerate(times))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN, id="clean"),
        pytest.param(CLEAN.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(CLEAN.replace("12.5", '"12,5"'), id="quoted decimal comma"),
        pytest.param("\ufeff" + CLEAN.replace("\n", "\r\n"), id="byte order mark and CRLF"),
        pytest.param(CLEAN.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN.replace("\n", "\n\n,,,,\n"), id="blank rows"),
        pytest.param('sep=,\nStation "North", May; 2025\n\n' + CLEAN, id="title"),
        pytest.param(HEADER.upper() + ROWS, id="header case"),
        pytest.param("Timestamp,Temperature (℃),RH %,Rain [mm],leaf_wetness_min\n" + ROWS, id="other names"),
        pytest.param("time,Temp,RH,Rain,Wetness\nUTC,°C,%,mm,min\n" + ROWS, id="unit row"),
        pytest.param(CLEAN.replace("\n", ",Indoor temperature\n"), id="extra column"),
        pytest.param(CLEAN.replace(",", " , "), id="padding"),
        pytest.param(CLEAN.replace("12.5,80", "54.5 °F,80%"), id="units in cells"),
        pytest.param(CLEAN + CLEAN, id="concatenated exports"),
        pytest.param(CLEAN + "Total,,,1.6,10\n", id="total row"),
    ],
)
def test_a_saved_variant_reads_like_the_clean_file(text):
    assert read_rows(text) == EXPECTED_ROWS


@given(st.permutations(range(5)), st.sampled_from(",;\t"), st.booleans())
def test_column_and_row_order_do_not_matter(column_order, delimiter, is_reversed):
    header, *rows = (line.split(",") for line in CLEAN.splitlines())
    lines = [header, *(rows[::-1] if is_reversed else rows)]

    text = "\n".join(delimiter.join(cells[index] for index in column_order) for cells in lines)

    assert read_rows(text) == EXPECTED_ROWS


@given(st.text(alphabet='0123456789-/.:,;"TZ+ \n\0eMay', max_size=40))
def test_arbitrary_rows_are_read_or_refused_with_a_line_number(text):
    try:
        line_numbers = [problem.line_number for problem in read_text(CLEAN + text).dropped_values]
    except StationCsvError as error:
        line_numbers = [problem.line_number for problem in error.problems]

    assert all(line_number >= 4 for line_number in line_numbers)


@pytest.mark.parametrize(
    "time",
    [
        "2025-05-20 14:00",
        "2025-05-20T08:00:00-04:00",
        "2025-05-20 12:00:00 UTC",
        "2025/5/20 14:00",
        "20.05.2025 14:00",
        "20/05/25 14:00",
        "5/20/2025 2:00 PM",
        "20 May 2025 14:00",
        "20-May-25 14:00",
        "May 20, 2025, 2:00 pm",
    ],
)
def test_a_time_is_read_in_the_zone_of_the_unit_unless_it_names_another(time):
    assert read_rows(build_rain_file(time))[0][0] == "05-20 12:00"


def test_separate_date_and_time_columns_are_joined():
    assert read_rows("Time,Date,rainMm\n24:00,20.05.2025,1\n")[0][0] == "05-20 22:00"


def test_a_header_can_declare_utc():
    assert read_rows("Time (UTC),rainMm\n2025-05-20 14:00,1\n")[0][0] == "05-20 14:00"


def test_dates_valid_in_both_orders_are_refused():
    error = read_error(build_rain_file("03/04/2025 10:00"))

    assert error.code == "ambiguous_date_order"
    assert str(error) == 'Line 2: The date "03/04/2025" could start with the day or with the month.'


def test_the_date_order_option_resolves_the_ambiguity():
    assert (
        read_rows(build_rain_file("03/04/2025 10:00"), date_order=DateOrder.MONTH_FIRST)[0][0]
        == "03-04 09:00"
    )


def test_a_later_row_settles_the_date_order():
    assert read_rows(build_rain_file("12/05/2025 23:30", "13/05/2025 00:00"))[0][0] == "05-12 21:30"


@pytest.mark.parametrize(("step", "expected_rain_mm"), [(1, [0, 1, 2, 3, 4, 5]), (-1, [5, 4, 3, 2, 1, 0])])
def test_the_repeated_autumn_hour_is_resolved_by_row_order(step, expected_rain_mm):
    times = [f"2024-10-27 {time}" for time in ("01:30", "02:00", "02:30", "02:00", "02:30", "03:00")]

    assert [values[2] for _, values in read_rows(build_rain_file(*times[::step]))] == expected_rain_mm


def test_the_skipped_spring_hour_leaves_no_gap():
    rows = read_rows(build_rain_file("2025-03-30 01:30", "2025-03-30 03:00"))

    assert [time for time, _ in rows] == ["03-30 00:30", "03-30 01:00"]


def test_a_time_in_the_skipped_spring_hour_questions_the_clock():
    assert read_error(build_rain_file("2025-03-30 02:30")).code == "ambiguous_clock"


def test_a_logger_can_keep_standard_time():
    assert read_rows(build_rain_file("2025-05-20 14:00"), clock=LoggerClock.STANDARD)[0][0] == "05-20 13:00"


def test_imperial_headers_are_converted():
    rows = read_rows("time,Temperature (°F),Rain (in)\n2025-05-20T10:00Z,59,0.1\n")

    assert rows[0][1] == [15, None, 2.54, None]


UNITLESS = "time,Temp Out,Rain\n2025-05-20T10:00Z,50,0.1\n"


def test_a_header_without_a_unit_is_refused():
    assert read_error(UNITLESS).code == "ambiguous_units"


def test_the_units_option_resolves_the_ambiguity():
    assert read_rows(UNITLESS, units=FileUnits.IMPERIAL)[0][1] == [10, None, 2.54, None]


@pytest.mark.parametrize("marker", ["", "NA", "#N/A", "---", "NaN", "null"])
def test_a_missing_value_is_unknown(marker):
    assert read_rows(CLEAN.replace("0.2", marker))[0][1] == [12.5, 80, None, 0]


def test_an_impossible_value_is_dropped_with_its_line_number():
    station_file = read_text("Title\n\n" + CLEAN.replace("-1.5", "-7999.0"))

    assert list_values(station_file.readings.values[1]) == [None, 81, 1.4, 10]
    assert [str(problem) for problem in station_file.dropped_values] == [
        "Line 5: Temperature of -7999 °C is outside the possible range (-60 to 60 °C)."
    ]


def test_a_future_row_is_dropped():
    station_file = read_text(CLEAN + "2052-05-20T10:20:00Z,1,1,1,1\n", now=NOW)

    assert (len(station_file.readings), station_file.dropped_values[0].line_number) == (2, 4)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row was found."),
        (ROWS, "No header row was found."),
        (HEADER, "The file has no usable readings"),
        (CLEAN.replace("81", "wet"), 'Line 3: "wet" in the column "relHumidityPct" is not a number.'),
        (CLEAN.replace("12.5", "12,5"), "Line 2: This row has 6 columns and the header has 5."),
        (CLEAN.replace("12.5", '"12.5'), "Line 2: This row cannot be split"),
        (CLEAN.replace("10:10", "10:00"), "Line 3: This row has the same time as line 2"),
        (CLEAN.replace("relHumidityPct", "Temp C"), 'Line 1: Both "airTempC" and "Temp C" hold temperature.'),
        (CLEAN.replace("WetnessMin", "Wetness %"), 'Line 1: "leafWetness %" does not say that it counts'),
        (build_rain_file("45797.4166"), 'Line 2: "45797.4166" is not a date and time.'),
        (build_rain_file("20 May 14:00"), 'Line 2: "20 May 14:00" is not a date and time.'),
        (build_rain_file("25-05-20 14:00"), 'Line 2: "25-05-20 14:00" is not a date and time.'),
        (build_rain_file("2025-05-20", "2025-05-21"), "The readings are more than an hour apart."),
    ],
)
def test_a_malformed_file_is_refused_with_its_cause(text, expected_message):
    assert str(read_error(text)).startswith(expected_message)


def test_progress_is_reported_while_a_long_file_is_read():
    fractions = []

    read_station_csv((HEADER + ROWS * 25_000).encode(), CsvOptions(), fractions.append)

    assert fractions == pytest.approx([0.4, 0.8], abs=0.001)
