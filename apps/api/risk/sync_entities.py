from typing import TypeVar

from django.db.models import TextField
from django.db.models.functions import Cast

from epidemiology.ingredients.catalogue import INGREDIENT_CATALOGUE
from risk.encoding import convert_to_json
from risk.models import ComputedRecord, RiskSummary, StoredInfectionEvent, UnitRiskSnapshot
from risk.serializers import (
    InfectionEventRecordSerializer,
    IngredientCatalogueSerializer,
    RiskSummarySerializer,
    UnitRiskSnapshotSerializer,
)
from sync.entities import DatabaseJsonEntity, Record, ReferenceEntity

ComputedRecordT = TypeVar("ComputedRecordT", bound=ComputedRecord)


class ComputedEntity(DatabaseJsonEntity[ComputedRecordT]):
    json_expression = Cast("record", TextField())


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
