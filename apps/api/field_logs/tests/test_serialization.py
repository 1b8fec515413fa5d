import pytest

from field_logs.sync_entities import ScanEntity, ScoutingEntity, TreatmentEntity
from field_logs.tests.factories import ScanFactory, ScoutingFactory, TreatmentFactory


@pytest.mark.parametrize(
    ("entity", "factory"),
    [(TreatmentEntity(), TreatmentFactory), (ScoutingEntity(), ScoutingFactory), (ScanEntity(), ScanFactory)],
)
def test_synced_record_equals_the_output_of_its_serializer(db, entity, factory):
    instance = entity.queryset.get(id=factory().id)

    assert entity.serialize_records([instance]) == [entity.serializer_class(instance).data]
