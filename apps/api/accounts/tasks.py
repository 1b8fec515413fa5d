from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.authentication import SESSION_IDLE_TIMEOUT
from accounts.email_codes import ISSUE_WINDOW
from accounts.models import EmailCode, SessionToken
from common.tasks import PeriodicTask


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lt=now - ISSUE_WINDOW).delete()
    SessionToken.objects.filter(last_used_at__lt=now - SESSION_IDLE_TIMEOUT).delete()


PERIODIC_TASKS = [PeriodicTask(delete_expired_credentials, timedelta(days=1))]
