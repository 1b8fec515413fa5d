from collections.abc import Iterable
from typing import TypeVar

from epidemiology.ingredients.catalogue import INGREDIENT_CATALOGUE
from risk.encoding import convert_to_json
from risk.models import ComputedRecord, RiskSummary, StoredInfectionEvent, UnitRiskSnapshot
from risk.serializers import (
    InfectionEventRecordSerializer,
    IngredientCatalogueSerializer,
    RiskSummarySerializer,
    UnitRiskSnapshotSerializer,
)
from sync.entities import Record, ReferenceEntity, SyncEntity

ComputedRecordT = TypeVar("ComputedRecordT", bound=ComputedRecord)


class ComputedEntity(SyncEntity[ComputedRecordT]):
    def serialize_records(self, instances: Iterable[ComputedRecordT]) -> list[Record]:
        return [instance.record for instance in instances]


class RiskSnapshotEntity(ComputedEntity[UnitRiskSnapshot]):
    name = "riskSnapshot"
    serializer_class = UnitRiskSnapshotSerializer
    queryset = UnitRiskSnapshot.objects.all()


class InfectionEventEntity(ComputedEntity[StoredInfectionEvent]):
    name = "infectionEvent"
    serializer_class = InfectionEventRecordSerializer
    queryset = StoredInfectionEvent.objects.only("record")


class RiskSummaryEntity(ComputedEntity[RiskSummary]):
    name = "riskSummary"
    serializer_class = RiskSummarySerializer
    queryset = RiskSummary.objects.only("record")


class IngredientCatalogueEntity(ReferenceEntity):
    name = "ingredientCatalogue"
    serializer_class = IngredientCatalogueSerializer

    def build_record(self) -> Record:
        return convert_to_json(INGREDIENT_CATALOGUE)


SYNC_ENTITIES = [
    RiskSnapshotEntity(),
    InfectionEventEntity(),
    RiskSummaryEntity(),
    IngredientCatalogueEntity(),
]
