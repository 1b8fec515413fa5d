"""Applies a device's mutations, each in its own transaction."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db import InterfaceError, OperationalError, transaction
from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, NotFound, PermissionDenied, ValidationError

from accounts.models import User
from common.errors import ApiError, ConflictError, build_error_body
from common.serializers import validate_field, validate_input
from sync.entities import Record, WritableSyncEntity
from sync.models import AppliedMutation, Change
from sync.registry import get_entities
from sync.scopes import get_followed_scope_ids

logger = logging.getLogger(__name__)

REFERENCE_FIELDS = ("id", "farm_id", "unit_id")


class FailedDependencyError(ApiError):
    status_code = status.HTTP_424_FAILED_DEPENDENCY
    default_code = "failed_dependency"
    default_detail = "This change is waiting for an earlier one that could not be saved yet."


class Operation(StrEnum):
    UPSERT = "upsert"
    DELETE = "delete"


@dataclass(frozen=True)
class Mutation:
    mutation_id: str
    entity: str
    operation: Operation
    record: Record


def apply_mutations(user: User, mutations: Iterable[Mutation]) -> list[Record]:
    """Return one result per mutation. A device retries the statuses 424 and 500.

    An unexpected exception gives 500 for its mutation alone. A later mutation that is not found because
    of it gives 424, since 404 would make the device discard it.
    """
    results = []
    failed_record_ids: set[str] = set()
    for mutation in mutations:
        try:
            result = apply_mutation(user, mutation)
        except (InterfaceError, OperationalError):
            raise
        except Exception:
            logger.exception("A mutation of entity %s failed", mutation.entity)
            result = build_result(mutation, APIException())
        referenced_ids = {str(mutation.record.get(field_name)) for field_name in REFERENCE_FIELDS}
        if result["status"] == status.HTTP_404_NOT_FOUND and referenced_ids & failed_record_ids:
            result = build_result(mutation, FailedDependencyError())
        if result["status"] in (status.HTTP_424_FAILED_DEPENDENCY, status.HTTP_500_INTERNAL_SERVER_ERROR):
            failed_record_ids.add(str(mutation.record["id"]))
        results.append(result)
    return results


def apply_mutation(user: User, mutation: Mutation) -> Record:
    """Return the mutation's HTTP status, its error if any, and the record as the server now holds it."""
    try:
        entity = get_writable_entity(mutation.entity)
        record_id = validate_field(mutation.record, "id", serializers.UUIDField())
    except APIException as error:
        return build_result(mutation, error)
    try:
        write_record(user, entity, record_id, mutation)
    except APIException as error:
        return build_result(mutation, error, find_visible_record(user, entity, record_id))
    return build_result(mutation, None, find_visible_record(user, entity, record_id))


def build_result(mutation: Mutation, error: APIException | None, record: Record | None = None) -> Record:
    return {
        "mutation_id": mutation.mutation_id,
        "status": error.status_code if error else status.HTTP_200_OK,
        "error": build_error_body(error) if error else None,
        "record": record,
    }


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
    return entity.load_records([record_id]).get(record_id)
