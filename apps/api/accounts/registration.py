"""Sign-up. The password is taken together with the mailed code, never from the request that asked for it,
so whoever starts a sign-up with someone else's address gains nothing.
"""

from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.email_codes import InvalidCodeError, consume_code, issue_code
from accounts.mail import send_existing_account_notice, send_sign_up_code
from accounts.models import CodePurpose, User
from farms.invitations import publish_invitations
from farms.models import Membership
from sync.feed import record_changes


@transaction.atomic
def start_sign_up(email: str, display_name: str | None = None) -> None:
    code = issue_code(email, CodePurpose.SIGN_UP, display_name)
    if User.objects.filter(email=email).exists():
        send_existing_account_notice(email)
    else:
        send_sign_up_code(email, code)


def complete_sign_up(email: str, code: str, password: str) -> User:
    email_code = consume_code(email, CodePurpose.SIGN_UP, code)
    if User.objects.filter(email=email).exists():
        raise InvalidCodeError
    return create_user(email, password, email_code.display_name or email.partition("@")[0][:80])


@transaction.atomic
def create_user(email: str, password: str, display_name: str) -> User:
    user = User.objects.create(email=email, password=make_password(password), display_name=display_name)
    record_changes(user.id, "user", [user.id])
    publish_invitations(Membership.objects.filter(invite_email=email))
    return user
