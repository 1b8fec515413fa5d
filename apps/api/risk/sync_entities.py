from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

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
    def load_records(self, record_ids: Collection[UUID]) -> dict[UUID, Record]:
        return dict(self.queryset.filter(pk__in=record_ids).values_list("pk", "record"))


class RiskSnapshotEntity(ComputedEntity[UnitRiskSnapshot]):
    name = "riskSnapshot"
    serializer_class = UnitRiskSnapshotSerializer
    queryset = UnitRiskSnapshot.objects.all()


class InfectionEventEntity(ComputedEntity[StoredInfectionEvent]):
    name = "infectionEvent"
    serializer_class = InfectionEventRecordSerializer
    queryset = StoredInfectionEvent.objects.all()


class RiskSummaryEntity(ComputedEntity[RiskSummary]):
    name = "riskSummary"
    serializer_class = RiskSummarySerializer
    queryset = RiskSummary.objects.all()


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
