import json

import pytest

from common.renderers import JsonBodyRenderer, StoredDataRenderer
from field_logs.sync_entities import ScanEntity, ScoutingEntity, TreatmentEntity
from field_logs.tests.factories import ScanFactory, ScoutingFactory, TreatmentFactory


@pytest.mark.parametrize(
    ("entity", "factory"),
    [(TreatmentEntity(), TreatmentFactory), (ScoutingEntity(), ScoutingFactory), (ScanEntity(), ScanFactory)],
)
@pytest.mark.parametrize("renderer", [JsonBodyRenderer(), StoredDataRenderer()])
def test_synced_record_equals_the_output_of_its_serializer(db, entity, factory, renderer):
    instance = entity.queryset.get(id=factory().id)

    body = renderer.render(entity.load_records([instance.id])[instance.id])

    assert json.loads(body) == json.loads(JsonBodyRenderer().render(entity.serializer_class(instance).data))


def test_records_of_several_units_load_in_one_query(db, django_assert_num_queries):
    record_ids = [treatment.id for treatment in TreatmentFactory.create_batch(3)]

    with django_assert_num_queries(1):
        records = TreatmentEntity().load_records(record_ids)

    assert len(records) == 3
