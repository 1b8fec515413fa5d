from uuid import UUID

from accounts.models import User
from field_logs.sync_entities import SYNC_ENTITIES
from sync.feed import record_changes


def get_authored_farm_ids(author: User) -> set[UUID]:
    """Return the farms that hold a record by `author`, including farms that they have left."""
    return {
        farm_id
        for entity in SYNC_ENTITIES
        for farm_id in entity.queryset.filter(author=author)
        .values_list("unit__farm_id", flat=True)
        .distinct()
    }


def remove_authorship(author: User) -> None:
    for farm_id in get_authored_farm_ids(author):
        for entity in SYNC_ENTITIES:
            records = entity.queryset.filter(author=author, unit__farm_id=farm_id)
            record_changes(farm_id, entity.name, records.values_list("id", flat=True))
            records.update(author=None)
