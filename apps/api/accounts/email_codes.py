"""Six-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from accounts.models import CodePurpose, EmailCode
from common.errors import ApiError

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_ISSUE_COUNT = 5
ISSUE_WINDOW = timedelta(hours=1)


class InvalidCodeError(ApiError):
    default_code = "invalid_code"
    default_detail = "That code is wrong or has expired. Check it, or ask for a new one."


@transaction.atomic
def issue_code(email: str, purpose: CodePurpose, display_name: str | None = None) -> str:
    """Return a new code, which replaces the earlier one. `display_name` None keeps the stored name."""
    now = timezone.now()
    email_code, _ = EmailCode.objects.select_for_update().get_or_create(email=email, purpose=purpose)
    if now - email_code.window_started_at >= ISSUE_WINDOW:
        email_code.window_started_at = now
        email_code.issue_count = 0
    if email_code.issue_count >= MAX_ISSUE_COUNT:
        raise Throttled(detail="Too many codes were sent to this address. Try again in an hour.")

    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    email_code.digest = hash_code(email, code)
    email_code.expires_at = now + CODE_LIFETIME
    email_code.attempt_count = 0
    email_code.issue_count += 1
    if display_name is not None:
        email_code.display_name = display_name
    email_code.save()
    return code


def consume_code(email: str, purpose: CodePurpose, code: str) -> EmailCode:
    """Use the code up, or raise InvalidCodeError.

    Call it outside a transaction, because a failed attempt must stay counted.
    """
    now = timezone.now()
    email_codes = EmailCode.objects.filter(email=email, purpose=purpose)
    unexpired_codes = email_codes.filter(expires_at__gt=now)
    if not unexpired_codes.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    ):
        raise InvalidCodeError
    if not unexpired_codes.filter(digest=hash_code(email, code)).update(digest=""):
        raise InvalidCodeError
    return email_codes.get()


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits could be reversed from a database dump.
    return salted_hmac(email, code, algorithm="sha256").hexdigest()
