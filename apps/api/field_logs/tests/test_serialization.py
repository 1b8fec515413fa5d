import json
from datetime import UTC, datetime

import pytest

from common.renderers import JsonBodyRenderer, StoredDataRenderer
from field_logs.sync_entities import ScanEntity, ScoutingEntity, TreatmentEntity
from field_logs.tests.factories import ScanFactory, ScoutingFactory, TreatmentFactory


@pytest.mark.parametrize(
    ("entity", "factory", "fields"),
    [
        (TreatmentEntity(), TreatmentFactory, {"applied_at": datetime(2025, 7, 15, 23, 0, tzinfo=UTC)}),
        (TreatmentEntity(), TreatmentFactory, {"applied_at": datetime(2025, 1, 5, 0, 5, 0, 120000, UTC)}),
        (TreatmentEntity(), TreatmentFactory, {"notes": '{"a_b" : "18 °C"} \\ \n 🍇', "author": None}),
        (ScoutingEntity(), ScoutingFactory, {"photo_urls": []}),
        (ScoutingEntity(), ScoutingFactory, {"photo_urls": ["/photos/1", "/photos/2"]}),
        (ScanEntity(), ScanFactory, {"ndvi": 0.1 + 0.2, "pri": -1e-7}),
    ],
)
def test_synced_record_equals_the_output_of_its_serializer(db, entity, factory, fields):
    instance = entity.queryset.get(id=factory(**fields).id)

    body = StoredDataRenderer().render(entity.load_records([instance.id])[instance.id])

    assert json.loads(body) == json.loads(JsonBodyRenderer().render(entity.serializer_class(instance).data))


def test_records_of_several_units_load_in_one_query(db, django_assert_num_queries):
    record_ids = [treatment.id for treatment in TreatmentFactory.create_batch(3)]

    with django_assert_num_queries(1):
        records = TreatmentEntity().load_records(record_ids)

    assert len(records) == 3
