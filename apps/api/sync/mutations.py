"""Writes mutations of one entity in one transaction: locks, authorises, resolves conflicts and validates."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework import serializers
from rest_framework.exceptions import NotFound

from accounts.models import User
from common.errors import ConflictError
from common.serializers import validate_field
from sync.entities import Record, WritableSyncEntity
from sync.models import AppliedMutation, Change
from sync.scopes import get_followed_scope_ids


class Operation(StrEnum):
    UPSERT = "upsert"
    DELETE = "delete"


@dataclass(frozen=True)
class Mutation:
    mutation_id: str
    entity: str
    operation: Operation
    record: Record


@dataclass(frozen=True)
class Upsert:
    record_id: UUID
    scope_id: UUID
    instance: Any  # None for a new record.
    record: Record


@transaction.atomic
def write_records(user: User, entity: WritableSyncEntity[Any], mutations: Mapping[UUID, Mutation]) -> None:
    """Apply all of `mutations`, which are keyed by record id, or raise and apply none."""
    scope_ids = find_scope_ids(entity, mutations)
    for scope_id in sorted({scope_ids[record_id] or record_id for record_id in mutations}):
        entity.lock_scope(scope_id)
    # Membership and the records are read after the lock, so a concurrent removal or edit is seen.
    mutations = exclude_applied_mutations(user, mutations)
    if not {scope_ids[record_id] for record_id in mutations} <= {None, *get_followed_scope_ids(user)}:
        raise NotFound
    instances = {instance.pk: instance for instance in entity.filter_by_ids(mutations)}

    upserts = []
    for record_id, mutation in mutations.items():
        instance = instances.get(record_id)
        if mutation.operation == Operation.UPSERT:
            upserts.append(Upsert(record_id, scope_ids[record_id] or record_id, instance, mutation.record))
        elif instance is not None:
            entity.authorize_delete(user, entity.get_scope_id(instance), instance)
            entity.delete_record(instance)
    upsert_records(user, entity, upserts)
    AppliedMutation.objects.bulk_create(
        AppliedMutation(user=user, mutation_id=mutation.mutation_id) for mutation in mutations.values()
    )


def exclude_applied_mutations(user: User, mutations: Mapping[UUID, Mutation]) -> dict[UUID, Mutation]:
    mutation_ids = [mutation.mutation_id for mutation in mutations.values()]
    receipts = AppliedMutation.objects.filter(user=user, mutation_id__in=mutation_ids)
    applied_ids = set(receipts.values_list("mutation_id", flat=True))
    return {id: mutation for id, mutation in mutations.items() if mutation.mutation_id not in applied_ids}


def find_scope_ids(
    entity: WritableSyncEntity[Any], mutations: Mapping[UUID, Mutation]
) -> dict[UUID, UUID | None]:
    """Map each record to the scope that holds, held or would hold it; to None if it opens a new scope."""
    scope_ids = {instance.pk: entity.get_scope_id(instance) for instance in entity.filter_by_ids(mutations)}
    scope_ids |= find_published_scope_ids(entity, mutations.keys() - scope_ids.keys())
    new_ids = [record_id for record_id in mutations if record_id not in scope_ids]
    if any(mutations[record_id].operation == Operation.DELETE for record_id in new_ids):
        raise NotFound
    new_scope_ids = entity.find_new_record_scope_ids([mutations[record_id].record for record_id in new_ids])
    return scope_ids | dict(zip(new_ids, new_scope_ids, strict=True))


def find_published_scope_ids(
    entity: WritableSyncEntity[Any], record_ids: Collection[UUID]
) -> dict[UUID, UUID]:
    """Map each of `record_ids` that the change feed lists, even as a tombstone, to its scope."""
    changes = Change.objects.filter(entity=entity.name, record_id__in=record_ids)
    return dict(changes.order_by("pk").distinct("record_id").values_list("record_id", "scope_id"))


def upsert_records(user: User, entity: WritableSyncEntity[Any], upserts: list[Upsert]) -> None:
    for scope_id, instance in {(upsert.scope_id, upsert.instance) for upsert in upserts}:
        entity.authorize_upsert(user, scope_id, instance)
    serializer = entity.serializer_class()
    new_records = {}
    for upsert in upserts:
        updated_at = read_edit_time(upsert.record)
        if upsert.instance is not None and updated_at < upsert.instance.updated_at:
            continue
        fields = serializer.run_validation(upsert.record) | {"updated_at": updated_at}
        if upsert.instance is not None:
            entity.update_record(user, upsert.instance, fields)
        else:
            new_records[upsert.record_id] = fields
    if find_published_scope_ids(entity, new_records):
        raise ConflictError("This entry has been deleted.", "deleted")
    entity.create_records(user, new_records)


def read_edit_time(record: Record) -> datetime:
    """Return `updated_at`, capped at the server's time so that a clock in the future cannot win for ever."""
    now = timezone.now()
    updated_at: datetime = validate_field(record, "updated_at", serializers.DateTimeField(default=now))
    return min(updated_at, now)
