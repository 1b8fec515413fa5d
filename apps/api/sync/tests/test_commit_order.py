from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from django.db import connection, transaction

from common.tests.concurrency import wait_until_blocked_or_done
from farms.tests.factories import FarmFactory, VineyardUnitFactory
from field_logs.tests.factories import TreatmentFactory
from sync.tests.helpers import pull_page, pull_records

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_S = 30


def write_treatment(unit, product, before_commit=lambda: None):
    try:
        with transaction.atomic():
            TreatmentFactory(unit=unit, product=product)
            before_commit()
    finally:
        connection.close()


@pytest.mark.parametrize("is_same_farm", [True, False])
def test_pull_between_two_overlapping_transactions_misses_neither(create_client, owner, unit, is_same_farm):
    second_unit = unit if is_same_farm else VineyardUnitFactory(farm=FarmFactory(owner=owner))
    client = create_client(owner)
    first_has_written, first_may_commit = Event(), Event()

    def delay_commit():
        first_has_written.set()
        first_may_commit.wait(TIMEOUT_S)

    with ThreadPoolExecutor() as executor:
        executor.submit(write_treatment, unit, "Started first", delay_commit)
        first_has_written.wait(TIMEOUT_S)
        second_write = executor.submit(write_treatment, second_unit, "Started second")
        wait_until_blocked_or_done(second_write)
        page = pull_page(client)
        first_may_commit.set()

    records = [change["record"] for change in page["changes"] if change["entity"] == "treatment"]
    records += pull_records(client, "treatment", page["cursor"])
    assert sorted(record["product"] for record in records) == ["Started first", "Started second"]
