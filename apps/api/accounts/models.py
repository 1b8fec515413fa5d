from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

from sync.models import SyncedModel


class AlertThreshold(models.TextChoices):
    MEDIUM = "medium"
    HIGH = "high"


class UnitSystem(models.TextChoices):
    METRIC = "metric"
    US = "us"


class CodePurpose(models.TextChoices):
    SIGN_UP = "sign_up"
    PASSWORD_RESET = "password_reset"


class User(SyncedModel, AbstractBaseUser):
    """An account. The row is created only after `email`, which is stored in lower case, is verified."""

    email = models.EmailField(unique=True, editable=False)
    display_name = models.CharField(max_length=80)
    alert_threshold = models.CharField(max_length=8, choices=AlertThreshold, default=AlertThreshold.HIGH)
    unit_system = models.CharField(max_length=8, choices=UnitSystem, default=UnitSystem.METRIC)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"


class SessionToken(models.Model):
    """One device's sign-in. Only the token's digest is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="session_tokens")
    digest = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField(default=timezone.now)


class EmailCode(models.Model):
    """The latest code that was mailed to an address for one purpose, with its rate limit counters."""

    email = models.EmailField()
    purpose = models.CharField(max_length=16, choices=CodePurpose)
    display_name = models.CharField(max_length=80, blank=True)
    digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    window_started_at = models.DateTimeField(default=timezone.now)
    issue_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["email", "purpose"], name="one_code_per_purpose")]
