"""Applies a device's mutations, each in its own transaction."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, NotFound, PermissionDenied, ValidationError

from accounts.models import User
from common.errors import ConflictError, build_error_body
from common.serializers import validate_field, validate_input
from sync.entities import Record, WritableSyncEntity
from sync.models import AppliedMutation, Change
from sync.registry import get_entities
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


def apply_mutation(user: User, mutation: Mutation) -> Record:
    """Return the mutation's HTTP status, its error if any, and the record as the server now holds it."""
    result: Record = {
        "mutation_id": mutation.mutation_id,
        "status": status.HTTP_200_OK,
        "error": None,
        "record": None,
    }
    try:
        entity = get_writable_entity(mutation.entity)
        record_id = validate_field(mutation.record, "id", serializers.UUIDField())
    except APIException as error:
        return result | describe_rejection(error)
    try:
        write_record(user, entity, record_id, mutation)
    except APIException as error:
        result |= describe_rejection(error)
    return result | {"record": find_visible_record(user, entity, record_id)}


def describe_rejection(error: APIException) -> Record:
    return {"status": error.status_code, "error": build_error_body(error)}


def get_writable_entity(entity_name: str) -> WritableSyncEntity[Any]:
    entity = next((entity for entity in get_entities() if entity.name == entity_name), None)
    if entity is None:
        raise ValidationError({"entity": f"{entity_name!r} is not a sync entity."})
    if not isinstance(entity, WritableSyncEntity):
        raise PermissionDenied(f"Records of entity {entity_name!r} are read-only in POST /sync.")
    return entity


@transaction.atomic
def write_record(user: User, entity: WritableSyncEntity[Any], record_id: UUID, mutation: Mutation) -> None:
    scope_id = find_scope_id(entity, record_id, mutation)
    entity.lock_scope(scope_id or record_id)
    # Membership and the record are read after the lock, so a concurrent removal or edit is seen.
    if AppliedMutation.objects.filter(user=user, mutation_id=mutation.mutation_id).exists():
        return
    if scope_id is not None and scope_id not in get_followed_scope_ids(user):
        raise NotFound
    instance = entity.queryset.filter(pk=record_id).first()

    if mutation.operation == Operation.UPSERT:
        entity.authorize_upsert(user, scope_id or record_id, instance)
        upsert_record(user, entity, record_id, instance, mutation.record)
    elif instance is not None:
        entity.authorize_delete(user, entity.get_scope_id(instance), instance)
        entity.delete_record(instance)
    AppliedMutation.objects.create(user=user, mutation_id=mutation.mutation_id)


def find_scope_id(entity: WritableSyncEntity[Any], record_id: UUID, mutation: Mutation) -> UUID | None:
    """Return the scope that holds, held or would hold the record; None if the record opens a new scope."""
    instance = entity.queryset.filter(pk=record_id).first()
    if instance is not None:
        return entity.get_scope_id(instance)
    earlier_change = Change.objects.filter(entity=entity.name, record_id=record_id).first()
    if earlier_change is not None:
        return earlier_change.scope_id
    if mutation.operation == Operation.DELETE:
        raise NotFound
    return entity.find_new_record_scope_id(mutation.record)


def upsert_record(
    user: User, entity: WritableSyncEntity[Any], record_id: UUID, instance: Any, record: Record
) -> None:
    updated_at = read_edit_time(record)
    if instance is not None and updated_at < instance.updated_at:
        return
    fields = validate_input(entity.serializer_class, record) | {"updated_at": updated_at}
    if instance is not None:
        entity.update_record(user, instance, fields)
    elif Change.objects.filter(entity=entity.name, record_id=record_id).exists():
        raise ConflictError("This entry has been deleted.", "deleted")
    else:
        entity.create_record(user, record_id, fields)


def read_edit_time(record: Record) -> datetime:
    """Return `updated_at`, capped at the server's time so that a clock in the future cannot win for ever."""
    now = timezone.now()
    updated_at: datetime = validate_field(record, "updated_at", serializers.DateTimeField(default=now))
    return min(updated_at, now)


def find_visible_record(user: User, entity: WritableSyncEntity[Any], record_id: UUID) -> Record | None:
    instance = entity.queryset.filter(pk=record_id).first()
    if instance is None or entity.get_scope_id(instance) not in get_followed_scope_ids(user):
        return None
    return entity.serialize_records([instance])[0]
