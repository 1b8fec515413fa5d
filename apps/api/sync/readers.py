"""Detects a cursor that is newer than the database, as every cursor may be after a restore from backup.

Scope versions cannot show this: other writers raise them past the cursor again. A FeedReader's sequence
is raised only by the pulls of one device.
"""

from dataclasses import replace

from django.db.models import F
from django.utils import timezone

from accounts.models import User
from sync.cursor import Cursor
from sync.models import FeedReader


def is_cursor_known(user: User, cursor: Cursor) -> bool:
    """Return whether `cursor` is the start of the feed or this database has issued it to `user`."""
    if cursor.reader_id is None:
        return True
    return FeedReader.objects.filter(id=cursor.reader_id, user=user, sequence__gte=cursor.sequence).exists()


def advance_reader(user: User, cursor: Cursor) -> Cursor:
    """Return `cursor` with its reader's next sequence number, and record that it was issued."""
    if cursor.reader_id is None:
        reader = FeedReader.objects.create(user=user)
        return replace(cursor, reader_id=reader.id, sequence=reader.sequence)
    # The stored sequence is incremented, not the cursor's, so a retried pull never reuses a number.
    readers = FeedReader.objects.filter(id=cursor.reader_id)
    readers.update(sequence=F("sequence") + 1, advanced_at=timezone.now())
    return replace(cursor, sequence=readers.get().sequence)
