from dev.engine_thresholds import compute_black_rot_wet_hours, compute_botrytis_wet_hours


def test_botrytis_wet_hours_are_rounded_up() -> None:
    # At 20 °C, Broome's index gains 0.2527 an hour, and rises from -2.648 to 0.5 in 12.5 h.
    assert compute_botrytis_wet_hours(20.0) == 13


def test_black_rot_wet_hours_are_those_of_a_moderate_infection() -> None:
    # Spotts' table gives 12 h at 13 °C for a light infection.
    assert compute_black_rot_wet_hours(13.0) == 18
