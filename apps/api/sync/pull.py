"""Reads one page of the change feed."""

from collections import defaultdict
from dataclasses import dataclass, replace
from typing import NamedTuple
from uuid import UUID

from accounts.models import User
from sync.cursor import Cursor
from sync.entities import Record, RenderableRecord
from sync.models import Change, ScopeVersion
from sync.readers import advance_reader, is_cursor_known
from sync.registry import get_reference_entities, get_sync_entities
from sync.scopes import get_followed_scope_ids

PAGE_SIZE = 1000


class ChangeRow(NamedTuple):
    """The columns of a `Change` that a page needs."""

    entity: str
    record_id: UUID
    version: int
    is_tombstone: bool


@dataclass(frozen=True)
class ChangePage:
    changes: list[Record]
    cursor: Cursor
    has_more: bool
    is_reset: bool = False


def pull_changes(user: User, cursor: Cursor, page_size: int = PAGE_SIZE) -> ChangePage:
    """Return the page after `cursor`, or the first page if the database is older than `cursor`."""
    is_reset = not is_cursor_known(user, cursor)
    page = read_page(user, Cursor() if is_reset else cursor, page_size)
    if page.cursor == cursor:
        return page
    return replace(page, cursor=advance_reader(user, page.cursor), is_reset=is_reset)


def read_page(user: User, cursor: Cursor, page_size: int) -> ChangePage:
    latest_versions = get_latest_versions(user)
    versions = {scope_id: cursor.scope_versions.get(scope_id, 0) for scope_id in latest_versions}
    changes: list[ChangeRow] = []
    for scope_id, latest_version in latest_versions.items():
        limit = page_size - len(changes)
        if versions[scope_id] == latest_version or limit == 0:
            continue
        rows = Change.objects.filter(
            scope_id=scope_id, version__gt=versions[scope_id], version__lte=latest_version
        ).values_list(*ChangeRow._fields)
        scope_changes = [ChangeRow(*row) for row in rows.order_by("version")[:limit]]
        versions[scope_id] = scope_changes[-1].version if len(scope_changes) == limit else latest_version
        changes += scope_changes

    references = get_reference_entities()
    reference_changes = [
        build_change(entity.name, entity.RECORD_ID, entity.record)
        for entity in references
        if cursor.reference_digests.get(entity.name) != entity.digest
    ]
    reference_digests = {entity.name: entity.digest for entity in references}
    return ChangePage(
        changes=reference_changes + attach_records(changes),
        cursor=replace(cursor, scope_versions=versions, reference_digests=reference_digests),
        has_more=versions != latest_versions,
    )


def get_latest_versions(user: User) -> dict[UUID, int]:
    """Return the upper bound of this pull for each followed scope, the user's own scope first.

    The user's counter is read before the memberships. A page that holds a farm's tombstone therefore
    never holds that farm's records too.
    """
    user_versions = read_versions([user.id])
    _user_scope_id, *farm_ids = get_followed_scope_ids(user)
    return user_versions | read_versions(farm_ids)


def read_versions(scope_ids: list[UUID]) -> dict[UUID, int]:
    counters = ScopeVersion.objects.filter(scope_id__in=scope_ids).order_by("scope_id")
    return dict(counters.values_list("scope_id", "version"))


def attach_records(changes: list[ChangeRow]) -> list[Record]:
    """Load the records with one query per entity. A record that a cascade removed counts as deleted."""
    record_ids: dict[str, list[UUID]] = defaultdict(list)
    for change in changes:
        if not change.is_tombstone:
            record_ids[change.entity].append(change.record_id)

    records = {name: get_sync_entities()[name].load_records(ids) for name, ids in record_ids.items()}
    return [
        build_change(
            change.entity, str(change.record_id), records.get(change.entity, {}).get(change.record_id)
        )
        for change in changes
    ]


def build_change(entity_name: str, record_id: str, record: RenderableRecord | None) -> Record:
    return {"entity": entity_name, "id": record_id, "deleted": record is None, "record": record}
