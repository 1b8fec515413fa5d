import json
from datetime import UTC, datetime
from uuid import UUID

import msgspec
import numpy as np
from hypothesis import example, given
from hypothesis import strategies as st

from common.renderers import JsonBodyRenderer, StoredDataRenderer

JSON_VALUES = st.recursive(
    st.text('a_":\\{, '),
    lambda children: st.lists(children) | st.dictionaries(st.text("ab1_", max_size=8), children),
)


def test_keys_are_camel_case_at_every_depth_and_values_are_unchanged():
    data = {"unit_risk": [{"score_series": ({"first_time": "downy_mildew"}, [{"max_score": None}])}]}

    assert JsonBodyRenderer().render(data) == (
        b'{"unitRisk":[{"scoreSeries":[{"firstTime":"downy_mildew"},[{"maxScore":null}]]}]}'
    )


def test_list_index_of_a_field_error_is_a_valid_key():
    assert JsonBodyRenderer().render({"photo_urls": {0: ["Invalid."]}}) == b'{"photoUrls":{"0":["Invalid."]}}'


def test_lone_surrogate_is_escaped():
    assert JsonBodyRenderer().render({"message": "\ud800"}) == b'{"message":"\\ud800"}'


def test_stored_data_renderer_gives_the_same_values_as_the_default_renderer():
    data = {
        "unit_id": UUID(int=1),
        "applied_at": datetime(2025, 7, 15, 10, 5, 0, 123456, tzinfo=UTC),
        "log_entries": [{"area_ha": 0.1 + 0.2, "notes": '"18 °C" \\ \n 🍇', "bbch_stage": None}],
        "rain_mm": np.float64(0.2),
    }

    assert json.loads(StoredDataRenderer().render(data)) == json.loads(JsonBodyRenderer().render(data))


@given(JSON_VALUES)
@example('{"unit_id": 1}')
@example({"file_name": "scan_a\\", "a_b": ":"})
def test_stored_data_renderer_converts_no_string_value_that_resembles_a_key(value):
    data = {"log_entry": value}

    assert json.loads(StoredDataRenderer().render(data)) == json.loads(JsonBodyRenderer().render(data))


def test_stored_data_renderer_converts_the_keys_of_raw_json():
    data = {"record": msgspec.Raw('{"days": [{"max_score": 10, "disease": "black_rot"}]}')}

    assert json.loads(StoredDataRenderer().render(data)) == {
        "record": {"days": [{"maxScore": 10, "disease": "black_rot"}]}
    }
