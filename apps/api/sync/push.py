"""Applies a device's mutations in order and reports the result of each."""

import logging
from collections.abc import Iterator, Sequence
from itertools import groupby, islice
from typing import Any
from uuid import UUID

from django.db import InterfaceError, OperationalError
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, PermissionDenied, ValidationError

from accounts.models import User
from common.errors import ApiError, build_error_body
from common.serializers import validate_field
from sync.entities import Record, WritableSyncEntity
from sync.mutations import Mutation, write_records
from sync.registry import get_entities
from sync.scopes import get_followed_scope_ids

logger = logging.getLogger(__name__)

REFERENCE_FIELDS = ("id", "farm_id", "unit_id")
# Limits the time for which one transaction holds a farm's lock.
MAX_GROUP_SIZE = 100


class FailedDependencyError(ApiError):
    status_code = status.HTTP_424_FAILED_DEPENDENCY
    default_code = "failed_dependency"
    default_detail = "This change is waiting for an earlier one that could not be saved yet."


def apply_mutations(user: User, mutations: Sequence[Mutation]) -> list[Record]:
    """Return one result per mutation. A device retries the statuses 424 and 500.

    An unexpected exception gives 500 for its mutation alone. A later mutation that is not found because
    of it gives 424, since 404 would make the device discard it.
    """
    results = []
    failed_record_ids: set[str] = set()
    for group in group_mutations(mutations):
        for mutation, result in zip(group, apply_group(user, group), strict=True):
            referenced_ids = {str(mutation.record.get(field_name)) for field_name in REFERENCE_FIELDS}
            if result["status"] == status.HTTP_404_NOT_FOUND and referenced_ids & failed_record_ids:
                result |= build_result(mutation, FailedDependencyError())
            if result["status"] in (status.HTTP_424_FAILED_DEPENDENCY, status.HTTP_500_INTERNAL_SERVER_ERROR):
                failed_record_ids.add(str(mutation.record["id"]))
            results.append(result)
    return results


def group_mutations(mutations: Sequence[Mutation]) -> Iterator[list[Mutation]]:
    """Yield the runs of consecutive mutations that may share a transaction."""
    groupable_names = {
        entity.name
        for entity in get_entities()
        if isinstance(entity, WritableSyncEntity) and entity.is_groupable
    }
    for (entity_name, _), run in groupby(mutations, lambda mutation: (mutation.entity, mutation.operation)):
        while group := list(islice(run, MAX_GROUP_SIZE if entity_name in groupable_names else 1)):
            yield group


def apply_group(user: User, group: list[Mutation]) -> list[Record]:
    """Apply `group` in one transaction. If that fails, bisect it until each failing mutation is alone."""
    try:
        return write_group(user, group) if len(group) > 1 else [apply_mutation(user, group[0])]
    except (InterfaceError, OperationalError):
        raise
    except Exception:
        if len(group) == 1:
            logger.exception("A mutation of entity %s failed", group[0].entity)
            return [build_result(group[0], APIException())]
    middle_index = len(group) // 2
    return apply_group(user, group[:middle_index]) + apply_group(user, group[middle_index:])


def apply_mutation(user: User, mutation: Mutation) -> Record:
    try:
        return write_group(user, [mutation])[0]
    except APIException as error:
        return build_rejection(user, mutation, error)


def write_group(user: User, group: list[Mutation]) -> list[Record]:
    """Write every mutation of `group` and return their results, or write none and raise."""
    entity = get_writable_entity(group[0].entity)
    mutations = {read_record_id(mutation): mutation for mutation in group}
    if len(mutations) < len(group):
        # `apply_group` bisects the group, which separates them.
        raise ValueError("group holds several mutations of one record")
    write_records(user, entity, mutations)
    records = load_visible_records(user, entity, list(mutations))
    return [build_result(mutation, None, records.get(record_id)) for record_id, mutation in mutations.items()]


def build_rejection(user: User, mutation: Mutation, error: APIException) -> Record:
    try:
        entity, record_id = get_writable_entity(mutation.entity), read_record_id(mutation)
    except APIException:
        return build_result(mutation, error)
    return build_result(mutation, error, load_visible_records(user, entity, [record_id]).get(record_id))


def build_result(mutation: Mutation, error: APIException | None, record: Record | None = None) -> Record:
    """Return the mutation's HTTP status, its error if any, and the record as the server now holds it."""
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


def read_record_id(mutation: Mutation) -> UUID:
    record_id: UUID = validate_field(mutation.record, "id", serializers.UUIDField())
    return record_id


def load_visible_records(
    user: User, entity: WritableSyncEntity[Any], record_ids: list[UUID]
) -> dict[UUID, Record]:
    instances = list(entity.filter_by_ids(record_ids))
    if not instances:
        return {}
    scope_ids = get_followed_scope_ids(user)
    return entity.serialize_instances(
        instance for instance in instances if entity.get_scope_id(instance) in scope_ids
    )
