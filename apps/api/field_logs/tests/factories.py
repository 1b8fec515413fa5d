import factory
from django.utils import timezone

from farms.tests.factories import VineyardUnitFactory
from field_logs.models import Scan, Scouting, Treatment
from sync.feed import record_changes


class FieldRecordFactory(factory.django.DjangoModelFactory):
    class Meta:
        abstract = True
        skip_postgeneration_save = True

    unit = factory.SubFactory(VineyardUnitFactory)
    author = factory.SelfAttribute("unit.farm.owner")

    @factory.post_generation
    def publish_record(self, _create, _extracted):
        record_changes(self.unit.farm_id, self._meta.model_name, [self.id])


class TreatmentFactory(FieldRecordFactory):
    class Meta:
        model = Treatment

    applied_at = factory.LazyFunction(timezone.now)
    product = "Copper 20 WG"
    active_ingredient = "Copper hydroxide"
    dose = 2.0
    dose_unit = "kg/ha"
    area_ha = factory.SelfAttribute("unit.area_ha")
    target_disease = "downy_mildew"


class ScoutingFactory(FieldRecordFactory):
    class Meta:
        model = Scouting

    date = factory.LazyFunction(timezone.localdate)
    symptoms = False
    disease = "downy_mildew"


class ScanFactory(FieldRecordFactory):
    class Meta:
        model = Scan

    taken_at = factory.LazyFunction(timezone.now)
    sample_count = 12
    ndvi = 0.8
    pri = 0.01
    file_name = "scan.csv"
