import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone


class SyncedModel(models.Model):
    """A record that devices write. `updated_at` is the device's edit time and resolves conflicts."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class ScopeVersion(models.Model):
    """The version counter of one farm or user. Its row lock makes version order equal commit order."""

    scope_id = models.UUIDField(primary_key=True)
    version = models.BigIntegerField(default=0)


class Change(models.Model):
    """The latest change to one record within a scope."""

    pk = models.CompositePrimaryKey("record_id", "entity", "scope_id")
    record_id = models.UUIDField()
    entity = models.CharField(max_length=32)
    scope_id = models.UUIDField()
    version = models.BigIntegerField()
    is_tombstone = models.BooleanField()

    class Meta:
        indexes = [models.Index(fields=["scope_id", "version"], name="change_scope_version")]


class AppliedMutation(models.Model):
    """Receipt of an accepted mutation, so that a retry after a lost response is not applied again."""

    pk = models.CompositePrimaryKey("user_id", "mutation_id")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    mutation_id = models.CharField(max_length=100)
    applied_at = models.DateTimeField(default=timezone.now)


class FeedReader(models.Model):
    """One device's series of cursors. `sequence` is that of the latest cursor issued to it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    sequence = models.BigIntegerField(default=0)
    advanced_at = models.DateTimeField(default=timezone.now)
