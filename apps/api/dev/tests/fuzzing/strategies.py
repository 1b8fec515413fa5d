"""Strategies for the inputs that no operation of openapi.yaml describes: sync records and console uploads."""

from datetime import UTC, datetime, timedelta

from hypothesis import strategies as st

from common.fields import CLOCK_TOLERANCE, EARLIEST_RECORD_TIME
from dev.tests.fuzzing.harness import load_api_schema

SMALLEST_POSITIVE_FLOAT = 5e-324
# The schema cannot state the lower limit of these fields, which a validator enforces.
POSITIVE_FIELDS = {"areaHa", "dose"}

INVALID_SCALARS = [
    "\x00",
    "\ud800",
    "NaN",
    "1e999",
    10**400,
    "0001-01-01T00:00+14:00",
    "9999-12-31T23:59-12:00",
]
json_values = st.recursive(
    st.sampled_from(INVALID_SCALARS)
    | st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text()
    | st.uuids().map(str),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=3,
)

console_uploads = st.fixed_dictionaries(
    {
        "dateutc": st.just("now")
        | st.datetimes().map(lambda time: time.isoformat(" ", "seconds"))
        | st.text(),
        **dict.fromkeys(
            ("tempf", "humidity", "dailyrainin", "yearlyrainin", "leafwetness"),
            st.floats(0, 100) | st.floats() | st.text(),
        ),
    }
)

# Midsummer in each hemisphere, a leap day, a clock change, and the first minutes of a season.
current_times = st.sampled_from(
    [
        datetime(2026, 6, 21, 12, tzinfo=UTC),
        datetime(2026, 12, 21, 12, tzinfo=UTC),
        datetime(2028, 2, 29, 23, 59, tzinfo=UTC),
        datetime(2026, 10, 25, 1, tzinfo=UTC),
        datetime(2027, 1, 1, 0, 1, tzinfo=UTC),
        datetime(2026, 6, 30, 12, 1, tzinfo=UTC),
    ]
)


def get_writable_properties(component_name):
    properties = load_api_schema().raw_schema["components"]["schemas"][component_name]["properties"]
    return {name: schema for name, schema in properties.items() if not schema.get("readOnly")}


def generate_numbers(minimum, maximum):
    return st.sampled_from([maximum, minimum]) | st.floats(minimum, maximum)


def generate_times(now):
    oldest_age = now - EARLIEST_RECORD_TIME
    ages = (
        st.timedeltas(timedelta(0), timedelta(days=10))
        | st.sampled_from([oldest_age, -CLOCK_TOLERANCE])
        | st.timedeltas(-CLOCK_TOLERANCE, oldest_age)
    )
    return ages.map(lambda age: now - age)


def generate_values(name, schema, now):
    match schema:
        case {"enum": choices}:
            return st.sampled_from(choices)
        case {"format": "date-time"}:
            return generate_times(now)
        case {"format": "date"}:
            return generate_times(now).map(datetime.date)
        case {"format": "uuid"}:
            return st.uuids()
        case {"format": "email"}:
            return st.from_regex(r"[a-z0-9'+_-]{1,64}@example\.com", fullmatch=True)
        case {"type": "number"}:
            minimum = SMALLEST_POSITIVE_FLOAT if name in POSITIVE_FIELDS else schema["minimum"]
            return generate_numbers(minimum, schema["maximum"])
        case {"type": "integer"}:
            return st.integers(schema["minimum"], schema["maximum"])
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "array"}:
            return st.lists(generate_values(name, schema["items"], now), min_size=1)
    return st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=schema["maxLength"]).filter(
        str.strip
    )


def generate_valid_records(component_name, now, **field_strategies):
    """Return a strategy for records that the server must accept. `field_strategies` replace the schema's."""
    strategies = {"id": st.uuids()} | field_strategies
    for name, schema in get_writable_properties(component_name).items():
        if name not in strategies:
            values = generate_values(name, schema, now)
            strategies[name] = values | st.none() if schema.get("nullable") else values
    return st.fixed_dictionaries(strategies)
