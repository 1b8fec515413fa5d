"""Base classes of the entities that an app lists as SYNC_ENTITIES in its sync_entities module."""

import hashlib
import json
from abc import ABC, abstractmethod
from collections.abc import Collection, Iterable, Mapping, Sequence
from functools import cached_property
from typing import Any, Generic, TypeVar
from uuid import UUID

import msgspec
from django.db.models import Expression, F, Model, QuerySet
from rest_framework.exceptions import NotFound, PermissionDenied
from rest_framework.serializers import Serializer

from accounts.models import User
from common.json_expressions import build_json_expression
from common.lookups import EqualsAny
from sync.feed import lock_scopes

ModelT = TypeVar("ModelT", bound=Model)
Record = dict[str, Any]
# A record, or its JSON text.
RenderableRecord = Record | msgspec.Raw


class Entity:
    name: str
    serializer_class: type[Serializer[Any]]


class ReferenceEntity(Entity, ABC):
    """One record, the same for every user, that changes only with a release. Its id is RECORD_ID."""

    RECORD_ID = "current"

    @abstractmethod
    def build_record(self) -> Record: ...

    @cached_property
    def record(self) -> Record:
        return {**self.build_record(), "id": self.RECORD_ID}

    @cached_property
    def digest(self) -> str:
        return hashlib.sha256(json.dumps(self.record, sort_keys=True).encode()).hexdigest()[:12]


class SyncEntity(Entity, Generic[ModelT]):
    """Records that devices read through the change feed."""

    queryset: QuerySet[ModelT]

    def filter_by_ids(self, record_ids: Collection[UUID]) -> QuerySet[ModelT]:
        return self.queryset.filter(EqualsAny(F("pk"), list(record_ids)))

    def load_records(self, record_ids: Collection[UUID]) -> Mapping[UUID, RenderableRecord]:
        """Map each of `record_ids` that exists to its record, in the shape of `serializer_class`."""
        return self.serialize_instances(self.filter_by_ids(record_ids))

    def serialize_instances(self, instances: Iterable[ModelT]) -> dict[UUID, Record]:
        serializer = self.serializer_class()
        return {instance.pk: serializer.to_representation(instance) for instance in instances}


class DatabaseJsonEntity(SyncEntity[ModelT]):
    """Numerous or large records, which a pull reads as the JSON text that `json_expression` selects."""

    @cached_property
    def json_expression(self) -> Expression:
        return build_json_expression(self.serializer_class())

    def load_records(self, record_ids: Collection[UUID]) -> dict[UUID, msgspec.Raw]:
        rows = self.filter_by_ids(record_ids).values_list("pk", self.json_expression)
        return {record_id: msgspec.Raw(record_json) for record_id, record_json in rows}


class WritableSyncEntity(SyncEntity[ModelT], ABC):
    """Records that devices also write. The model has an `updated_at` field.

    sync.mutations checks that the user follows the scope, locks it, resolves conflicts and validates
    the record. The write methods publish their own changes. `fields` includes `updated_at`.
    """

    # Whether consecutive mutations may share a transaction. That keeps the lock order only if a write
    # locks no scope other than its record's.
    is_groupable = False

    @abstractmethod
    def get_scope_id(self, instance: ModelT) -> UUID: ...

    def find_new_record_scope_id(self, record: Record) -> UUID | None:
        """Return the scope in which the unvalidated `record` would be created, or None for a new scope."""
        raise NotFound

    def find_new_record_scope_ids(self, records: Sequence[Record]) -> Sequence[UUID | None]:
        """A groupable entity overrides this instead of `find_new_record_scope_id`."""
        return [self.find_new_record_scope_id(record) for record in records]

    def lock_scope(self, scope_id: UUID) -> None:
        lock_scopes([scope_id])

    def authorize_upsert(self, user: User, scope_id: UUID, instance: ModelT | None) -> None:
        """Raise PermissionDenied unless `user` may write `instance`; None is a new record."""

    def authorize_delete(self, user: User, scope_id: UUID, instance: ModelT) -> None:
        self.authorize_upsert(user, scope_id, instance)

    def create_record(self, user: User, record_id: UUID, fields: Record) -> None:
        raise NotFound

    def create_records(self, user: User, fields_by_id: Mapping[UUID, Record]) -> None:
        """A groupable entity overrides this instead of `create_record`."""
        for record_id, fields in fields_by_id.items():
            self.create_record(user, record_id, fields)

    @abstractmethod
    def update_record(self, user: User, instance: ModelT, fields: Record) -> None: ...

    def delete_record(self, instance: ModelT) -> None:
        raise PermissionDenied("This record cannot be deleted.")
