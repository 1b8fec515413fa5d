import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from farms.models import Membership, VineyardUnit


class ChatRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessage(models.Model):
    """A question or its answer. Both share `client_message_id` and are stored in one transaction."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    # An answer quotes the farm's data, so it is deleted with the user's access to that farm.
    membership = models.ForeignKey(Membership, null=True, on_delete=models.CASCADE, related_name="+")
    unit = models.ForeignKey(VineyardUnit, null=True, on_delete=models.CASCADE, related_name="+")
    client_message_id = models.UUIDField()
    role = models.CharField(max_length=16, choices=ChatRole)
    text = models.TextField()
    source_article_ids = ArrayField(models.CharField(max_length=64), default=list)
    # The answer reached the token limit.
    is_truncated = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "client_message_id", "role"], name="one_message_per_retry"
            )
        ]
