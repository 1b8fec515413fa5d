from functools import cache
from typing import Any

from common.discovery import collect_declarations
from sync.entities import Entity, ReferenceEntity, SyncEntity


@cache
def get_entities() -> list[Entity]:
    return collect_declarations("sync_entities", "SYNC_ENTITIES")


def get_sync_entities() -> dict[str, SyncEntity[Any]]:
    return {entity.name: entity for entity in get_entities() if isinstance(entity, SyncEntity)}


def get_reference_entities() -> list[ReferenceEntity]:
    return [entity for entity in get_entities() if isinstance(entity, ReferenceEntity)]
