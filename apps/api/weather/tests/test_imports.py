import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from risk.models import RecomputationRequest
from weather.imports import create_import, expire_imports, process_import
from weather.models import StationImport
from weather.stations import update_station
from weather.tasks import sweep_weather
from weather.tests.helpers import (
    HOUR,
    MINUTE,
    NOW,
    build_reading,
    load_stored_values,
    post_readings,
    sum_stored_rain,
)

# 11:30 and 12:00 UTC, in the unit's time zone.
HISTORY = "time,airTempC,rainMm\n2025-06-10 13:30,14,1\n2025-06-10 14:00,-7999,2\n"


@pytest.fixture
def client(station, owner, create_client):
    return create_client(owner)


def upload_file(client, station, text, **options):
    body = {"file": SimpleUploadedFile("history.csv", text.encode()), **options}
    return client.post(f"/stations/{station.id}/imports", body, format="multipart")


def import_file(client, station, text, **options):
    import_id = upload_file(client, station, text, **options).json()["id"]
    process_import(import_id, NOW)
    return client.get(f"/stations/{station.id}/imports/{import_id}").json()


def test_an_import_stores_the_hours_and_summarises_the_file(client, station):
    result = import_file(client, station, HISTORY)

    assert (result["status"], result["progress"], result["problems"][0]["lineNumber"]) == ("succeeded", 1, 3)
    assert result["summary"] == {
        "readingCount": 2,
        "droppedCount": 1,
        "firstReadingAt": "2025-06-10T11:30:00+00:00",
        "lastReadingAt": "2025-06-10T12:00:00+00:00",
        "variables": ["airTempC", "rainMm"],
        "rainMm": 3,
    }
    assert load_stored_values(station, "rain_mm") == [3]


def test_an_import_requests_a_recomputation_from_its_first_reading(client, station):
    import_file(client, station, HISTORY)

    assert RecomputationRequest.objects.latest("id").changed_from == NOW - 30 * MINUTE


def test_a_file_imported_twice_counts_once(client, station):
    import_file(client, station, HISTORY)
    import_file(client, station, HISTORY)

    station.refresh_from_db()
    assert (sum_stored_rain(station), station.reading_count) == (3, 2)


def test_a_file_that_overlaps_live_readings_adds_no_rain(client, station):
    post_readings(station, [build_reading(NOW - minutes * MINUTE, rainMm=1) for minutes in (40, 20, 0)])

    import_file(client, station, HISTORY)

    assert sum_stored_rain(station) == 3


def test_a_file_without_a_column_keeps_the_stored_values_of_it(client, station):
    post_readings(station, [build_reading(relHumidityPct=88)])

    import_file(client, station, HISTORY)

    assert load_stored_values(station, "rel_humidity_pct") == [88]


def test_a_few_live_readings_do_not_replace_an_imported_hour(client, station):
    rows = "".join(f"{(NOW - index * 30 * MINUTE).isoformat()},1\n" for index in range(6))
    import_file(client, station, f"time,rainMm\n{rows}")

    for minutes in (63, 62, 61, 60):
        post_readings(station, [build_reading(NOW - minutes * MINUTE)])

    assert sum_stored_rain(station) == 6


def test_live_readings_continue_the_hour_in_which_a_file_ends(client, station):
    import_file(client, station, "time,rainMm\n2025-06-10 13:10,1\n2025-06-10 13:20,2\n")

    post_readings(station, [build_reading(NOW - 30 * MINUTE, rainMm=4)])

    assert load_stored_values(station, "rain_mm") == [7]


@pytest.mark.parametrize("step", [1, -1])
def test_consecutive_files_that_meet_within_an_hour_lose_no_rain(client, station, step):
    first_file = "time,rainMm\n2025-05-31 23:20,1\n2025-05-31 23:40,2\n"
    second_file = "time,rainMm\n2025-06-01 00:00,4\n2025-06-01 00:20,8\n"

    for text in [first_file, second_file][::step] * 2:
        import_file(client, station, text)

    assert sum_stored_rain(station) == 15


def test_a_malformed_file_stores_nothing(client, station):
    result = import_file(client, station, HISTORY + "2025-06-10 13:00,mild,0\n")

    assert (result["status"], result["errorCode"], result["problems"][0]["lineNumber"]) == (
        "failed",
        "malformed",
        4,
    )
    assert sum_stored_rain(station) == 0


def test_an_option_resolves_an_ambiguous_file(client, station):
    text = "time,rainMm\n10/06/2025 14:00,2\n"

    assert import_file(client, station, text)["errorCode"] == "ambiguous_date_order"
    assert import_file(client, station, text, dateOrder="day_first")["status"] == "succeeded"


def test_the_content_is_deleted_after_processing(client, station):
    import_file(client, station, HISTORY)

    assert StationImport.objects.get().content == b""


def test_a_file_past_the_limit_is_refused_before_it_is_read(client, station):
    response = client.post(
        f"/stations/{station.id}/imports", {}, format="multipart", CONTENT_LENGTH=str(51 * 1024 * 1024)
    )

    assert (response.status_code, response.json()["message"]) == (413, "The limit is 50 MB.")


def test_a_station_without_units_cannot_import(client, station):
    update_station(station.id, {}, unit_ids=[])

    assert upload_file(client, station, HISTORY).json()["code"] == "no_linked_unit"


def test_the_sweep_starts_an_import_that_was_never_enqueued(
    station, forecast_service, django_capture_on_commit_callbacks
):
    create_import(station, HISTORY.encode(), {})

    with django_capture_on_commit_callbacks(execute=True):
        sweep_weather()

    assert StationImport.objects.get().status == "succeeded"


def test_an_import_whose_worker_died_fails(station):
    create_import(station, HISTORY.encode(), {})
    StationImport.objects.update(started_at=NOW)

    expire_imports(NOW + HOUR)

    assert StationImport.objects.get().status == "failed"
