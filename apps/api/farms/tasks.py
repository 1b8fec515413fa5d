import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction

from common.tasks import PeriodicTask
from farms.models import InvitationMail, Membership

logger = logging.getLogger(__name__)

FIRST_PERMANENT_SMTP_CODE = 500


@shared_task
def send_due_invitations() -> None:
    """Send each queued mail. One that fails stays queued, unless its address is permanently refused."""
    for mail_id in InvitationMail.objects.values_list("id", flat=True):
        try:
            send_queued_mail(mail_id)
        except (SMTPDataError, SMTPRecipientsRefused):
            logger.exception("The SMTP server did not accept an invitation")
        except OSError:
            # Each further mail would occupy the worker for another EMAIL_TIMEOUT.
            logger.exception("The SMTP server is unavailable")
            return


@transaction.atomic
def send_queued_mail(mail_id: int) -> None:
    queued_mail = InvitationMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
    if queued_mail is None:
        return
    try:
        send_invitation_mail(queued_mail.membership)
    except SMTPRecipientsRefused as error:
        if all(code < FIRST_PERMANENT_SMTP_CODE for code, _reason in error.recipients.values()):
            raise
        logger.warning("The SMTP server refused the address of membership %s", queued_mail.membership_id)
    queued_mail.delete()


def send_invitation_mail(membership: Membership) -> None:
    inviter_name = membership.invited_by.display_name if membership.invited_by else "The owner"
    send_mail(
        "You are invited to a farm on RowRose",
        f"{inviter_name} has invited you to join {membership.farm.name} as {membership.role}.\n\n"
        f"Open the RowRose app and sign in with {membership.invite_email}, or create an account with "
        "that address. The invitation is waiting at the top of your farm list.\n\nRowRose",
        from_email=None,
        recipient_list=[membership.invite_email],
    )


PERIODIC_TASKS = [PeriodicTask(send_due_invitations, timedelta(minutes=1))]
