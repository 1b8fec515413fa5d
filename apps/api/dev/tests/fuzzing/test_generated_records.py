import json
from datetime import timedelta

import pytest
from django.core.serializers.json import DjangoJSONEncoder
from hypothesis import given
from hypothesis import strategies as st

from dev.tests.fuzzing.harness import isolate_example, limit_examples, run_enqueued_tasks
from dev.tests.fuzzing.strategies import (
    SMALLEST_POSITIVE_FLOAT,
    current_times,
    generate_numbers,
    generate_times,
    generate_valid_records,
    json_values,
)
from risk.tasks import fan_out_hourly_job
from risk.tests.helpers import build_readings, post_readings
from sync.entities import WritableSyncEntity
from sync.registry import get_entities
from sync.tests.helpers import (
    build_mutation,
    build_scan_record,
    build_scouting_record,
    build_treatment_record,
    build_unit_record,
    pull_records,
    push_upsert,
)
from weather.readings import AIR_TEMPERATURE, HUMIDITY

WRITABLE_ENTITY_NAMES = [entity.name for entity in get_entities() if isinstance(entity, WritableSyncEntity)]


def save_record(client, entity_name, record):
    result = push_upsert(client, entity_name, record)
    assert result["status"] == 200, result["error"]
    return result["record"]


def post_storm_readings(client, unit_id):
    station = client.post("/stations", {"externalId": "WS-2", "name": "Hilltop", "unitId": unit_id}).json()
    post_readings(station, build_readings(air_temp_c=20, rain_mm=24, wet_hour_count=12))
    return station


def fetch_unit_statuses(client, unit_id):
    """Return the statuses of the requests that read the unit's computed results."""
    paths = ["/sync", *(f"/units/{unit_id}/{name}" for name in ("risk", "forecast", "readings"))]
    answer = client.post("/assistant", {"text": "Should I spray?", "unitId": unit_id})
    answer.getvalue()
    return {answer.status_code, *(client.get(path).status_code for path in paths)}


def generate_readings(now):
    reading = {
        "time": generate_times(now),
        "airTempC": generate_numbers(AIR_TEMPERATURE.minimum, AIR_TEMPERATURE.maximum),
        "relHumidityPct": generate_numbers(HUMIDITY.minimum, HUMIDITY.maximum),
        "rainMm": generate_numbers(0, 300) | st.none(),
        "leafWetnessMin": generate_numbers(0, 60) | st.none(),
    }
    return st.lists(st.fixed_dictionaries(reading), min_size=1)


@pytest.mark.parametrize(("lat", "lon"), [(90, 180), (-90, -180), (1.9, -157.4)])
def test_smallest_unit_is_computed_at_a_pole_and_at_the_date_line(client, farm, lat, lon):
    record = build_unit_record(farm, lat=lat, lon=lon, areaHa=SMALLEST_POSITIVE_FLOAT)

    with isolate_example():
        with run_enqueued_tasks():
            post_storm_readings(client, save_record(client, "unit", record)["id"])

        assert fetch_unit_statuses(client, record["id"]) == {200}


@limit_examples(2)
@given(now=current_times, data=st.data())
def test_extreme_valid_records_are_accepted_and_computed(client, owner, clock, now, data):
    def save_generated_record(entity_name, component_name, **field_strategies):
        record = data.draw(generate_valid_records(component_name, now, **field_strategies), label=entity_name)
        return save_record(client, entity_name, record)

    clock.move_to(now, tick=False)
    owner.session_tokens.update(last_used_at=now)
    with isolate_example():
        with run_enqueued_tasks():
            save_generated_record("user", "User", id=st.just(owner.id))
            farm_id = st.just(save_generated_record("farm", "Farm")["id"])
            save_generated_record("membership", "Membership", farmId=farm_id)
            unit = save_generated_record("unit", "VineyardUnit", farmId=farm_id)
            unit_id, areas = st.just(unit["id"]), generate_numbers(SMALLEST_POSITIVE_FLOAT, unit["areaHa"])
            for _ in range(2):
                save_generated_record("treatment", "Treatment", unitId=unit_id, areaHa=areas)
                save_generated_record("scouting", "Scouting", unitId=unit_id, photoUrls=st.just([]))
                save_generated_record("scan", "Scan", unitId=unit_id)
            post_readings(post_storm_readings(client, unit["id"]), data.draw(generate_readings(now)))
        with run_enqueued_tasks():
            clock.shift(timedelta(days=1))
            fan_out_hourly_job()

        assert fetch_unit_statuses(client, unit["id"]) == {200}


@pytest.fixture
def stored_records(client, owner, unit):
    """One stored record of each writable entity, by entity name."""
    with run_enqueued_tasks():
        save_record(client, "user", {"id": owner.id, "displayName": "Owner"})
        save_record(client, "treatment", build_treatment_record(unit))
        save_record(client, "scouting", build_scouting_record(unit))
        save_record(client, "scan", build_scan_record(unit))
        post_storm_readings(client, unit.id)
    return {entity_name: pull_records(client, entity_name)[0] for entity_name in WRITABLE_ENTITY_NAMES}


@limit_examples(1)
@given(value=json_values)
def test_any_value_in_any_field_of_any_entity_is_accepted_or_rejected(client, stored_records, value):
    mutations = [
        build_mutation(entity_name, record | {field_name: value})
        for entity_name, record in stored_records.items()
        for field_name in record
    ]
    # The test client's renderer cannot encode a lone surrogate.
    body = json.dumps({"mutations": mutations}, cls=DjangoJSONEncoder)

    with isolate_example(), run_enqueued_tasks():
        results = client.post("/sync", body, content_type="application/json").json()["results"]

    assert {result["status"] for result in results} <= {200, 400, 403, 404, 409}
