from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.email_codes import InvalidCodeError, consume_code, issue_code
from accounts.mail import send_missing_account_notice, send_password_reset_code
from accounts.models import CodePurpose, SessionToken, User


@transaction.atomic
def start_password_reset(email: str) -> None:
    code = issue_code(email, CodePurpose.PASSWORD_RESET)
    if User.objects.filter(email=email).exists():
        send_password_reset_code(email, code)
    else:
        send_missing_account_notice(email)


def complete_password_reset(email: str, code: str, password: str) -> User:
    consume_code(email, CodePurpose.PASSWORD_RESET, code)
    user = User.objects.filter(email=email).first()
    if user is None:
        raise InvalidCodeError
    replace_password(user, password)
    return user


@transaction.atomic
def replace_password(user: User, password: str, current_token: SessionToken | None = None) -> None:
    """Store `password` and sign out every device except that of `current_token`."""
    user.set_password(password)
    user.save(update_fields=["password"])
    user.session_tokens.exclude(id__in=[current_token.id] if current_token else []).delete()


def require_password(user: User, password: str, field_name: str) -> None:
    """Raise 400 for `field_name` on a wrong password; 401 would read as an expired session."""
    if not user.check_password(password):
        raise ValidationError({field_name: "That password is not right."})
