"""Account mail. Every request sends exactly one message, so timing does not reveal who is registered."""

import logging
from datetime import timedelta

from django.core.mail import send_mail

from accounts.email_codes import CODE_LIFETIME
from common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

FOOTER = "If you did not ask for this, you can ignore this message.\n\nRowRose"


def send_sign_up_code(email: str, code: str) -> None:
    send_code(email, "Confirm your RowRose account", "to finish creating your account", code)


def send_password_reset_code(email: str, code: str) -> None:
    send_code(email, "Reset your RowRose password", "to choose a new password", code)


def send_existing_account_notice(email: str) -> None:
    send_account_mail(
        email,
        "You already have a RowRose account",
        "Someone tried to create an account with this address, which already has one. "
        'Sign in, or tap "Forgot password?" in the app to choose a new password.',
    )


def send_missing_account_notice(email: str) -> None:
    send_account_mail(
        email,
        "No RowRose account uses this address",
        "Someone asked to reset the password for this address, but it has no account. "
        'Try the address that you signed up with, or tap "Create account" in the app.',
    )


def send_code(email: str, subject: str, purpose_text: str, code: str) -> None:
    minute_count = CODE_LIFETIME // timedelta(minutes=1)
    text = (
        f"Enter this code in the app {purpose_text}:\n\n{code}\n\nIt works once, for {minute_count} minutes."
    )
    send_account_mail(email, subject, text)


def send_account_mail(email: str, subject: str, text: str) -> None:
    try:
        send_mail(subject, f"{text}\n\n{FOOTER}", from_email=None, recipient_list=[email])
    except OSError as error:
        logger.exception("The SMTP server did not accept an account message")
        raise ServiceUnavailableError(
            "We could not send the email. Check the address and try again.", "mail_unavailable"
        ) from error
