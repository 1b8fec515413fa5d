"""Writes to the change feed. Call these inside the transaction that changes the records.

A scope is a farm or a user. To avoid deadlocks, a transaction locks farm scopes before user scopes.
"""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from sync.models import Change, ScopeVersion


def lock_scopes(scope_ids: Iterable[UUID]) -> list[ScopeVersion]:
    """Lock the version counters of `scope_ids` in id order until the transaction ends."""
    unique_ids = sorted(set(scope_ids))
    counters = ScopeVersion.objects.select_for_update().filter(scope_id__in=unique_ids).order_by("scope_id")
    if len(counters) == len(unique_ids):
        return list(counters)
    ScopeVersion.objects.bulk_create([ScopeVersion(scope_id=id) for id in unique_ids], ignore_conflicts=True)
    return list(counters.all())


def record_changes(scope_id: UUID, entity: str, record_ids: Iterable[UUID]) -> None:
    """Publish the created or updated records to the devices that follow `scope_id`."""
    write_changes(scope_id, entity, record_ids, is_tombstone=False)


def create_tombstones(scope_id: UUID, entity: str, record_ids: Iterable[UUID]) -> None:
    """Remove the records from the devices that follow `scope_id`."""
    write_changes(scope_id, entity, record_ids, is_tombstone=True)


def delete_tombstone(scope_id: UUID, entity: str, record_id: UUID) -> None:
    Change.objects.filter(scope_id=scope_id, entity=entity, record_id=record_id, is_tombstone=True).delete()


def delete_scope(scope_id: UUID) -> None:
    Change.objects.filter(scope_id=scope_id).delete()
    ScopeVersion.objects.filter(scope_id=scope_id).delete()


@transaction.atomic(savepoint=False)
def write_changes(scope_id: UUID, entity: str, record_ids: Iterable[UUID], *, is_tombstone: bool) -> None:
    unique_ids = list(dict.fromkeys(record_ids))
    if not unique_ids:
        return
    [counter] = lock_scopes([scope_id])
    changes = [
        Change(record_id=id, entity=entity, scope_id=scope_id, version=version, is_tombstone=is_tombstone)
        for version, id in enumerate(unique_ids, start=counter.version + 1)
    ]
    Change.objects.bulk_create(
        changes,
        update_conflicts=True,
        unique_fields=["record_id", "entity", "scope_id"],
        update_fields=["version", "is_tombstone"],
    )
    counter.version += len(changes)
    counter.save(update_fields=["version"])
