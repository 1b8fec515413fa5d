from datetime import timedelta

import pytest
from django.utils import timezone

from sync.tests.helpers import build_scan_record, pull_page, pull_records, push_delete, push_upsert


@pytest.fixture
def save_scan(owner_client, unit):
    def push_scan(ndvi, age_days):
        record = build_scan_record(unit, ndvi=ndvi, takenAt=timezone.now() - timedelta(days=age_days))
        return push_upsert(owner_client, "scan", record)["record"]

    return push_scan


def test_first_scan_has_no_flag(save_scan):
    scan = save_scan(0.3, age_days=0)

    assert (scan["baselineNdvi"], scan["stressFlag"]) == (None, False)


@pytest.mark.parametrize(("ndvi", "expected_flag"), [(0.7, False), (0.69, True)])
def test_flag_needs_a_drop_of_more_than_a_tenth_below_the_mean(save_scan, ndvi, expected_flag):
    save_scan(0.85, age_days=20)
    save_scan(0.75, age_days=10)

    assert save_scan(ndvi, age_days=0)["stressFlag"] is expected_flag


def test_scan_older_than_30_days_is_no_baseline(save_scan):
    save_scan(0.85, age_days=31)

    assert save_scan(0.6, age_days=0)["stressFlag"] is False


def test_earlier_scan_that_arrives_late_flags_the_later_one(owner_client, save_scan):
    later_scan = save_scan(0.6, age_days=0)
    cursor = pull_page(owner_client)["cursor"]

    save_scan(0.85, age_days=5)

    assert [scan["id"] for scan in pull_records(owner_client, "scan", cursor) if scan["stressFlag"]] == [
        later_scan["id"]
    ]


def test_deleting_the_baseline_clears_the_flag(owner_client, save_scan):
    baseline_scan = save_scan(0.85, age_days=5)
    save_scan(0.6, age_days=0)

    push_delete(owner_client, "scan", baseline_scan["id"])

    assert [scan["stressFlag"] for scan in pull_records(owner_client, "scan")] == [False]
