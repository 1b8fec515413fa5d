from common.renderers import JsonBodyRenderer


def test_keys_are_camel_case_at_every_depth_and_values_are_unchanged():
    data = {"unit_risk": [{"score_series": ({"first_time": "downy_mildew"}, [{"max_score": None}])}]}

    assert JsonBodyRenderer().render(data) == (
        b'{"unitRisk":[{"scoreSeries":[{"firstTime":"downy_mildew"},[{"maxScore":null}]]}]}'
    )


def test_list_index_of_a_field_error_is_a_valid_key():
    assert JsonBodyRenderer().render({"photo_urls": {0: ["Invalid."]}}) == b'{"photoUrls":{"0":["Invalid."]}}'


def test_lone_surrogate_is_escaped():
    assert JsonBodyRenderer().render({"message": "\ud800"}) == b'{"message":"\\ud800"}'
