from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.email_codes import CODE_DIGIT_COUNT
from accounts.models import User
from common.fields import NormalizedEmailField, OptionalTextField


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=200, trim_whitespace=False, **kwargs)


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email", "display_name", "alert_threshold", "unit_system", "created_at", "updated_at"]


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class EmailSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class LoginSerializer(EmailSerializer):
    password = PasswordField()


class SignUpSerializer(EmailSerializer):
    password = PasswordField(validators=[validate_password], help_text="Checked for strength, not stored.")
    display_name = OptionalTextField(max_length=80)


class CodeConfirmationSerializer(EmailSerializer):
    code = serializers.RegexField(
        rf"^[0-9]{{{CODE_DIGIT_COUNT}}}$",
        error_messages={"invalid": f"Enter the {CODE_DIGIT_COUNT} digits from the email."},
    )
    password = PasswordField(validators=[validate_password])


class PasswordChangeSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = PasswordField(validators=[validate_password])


class AccountDeletionSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class FarmReferenceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class AccountDeletionPreviewSerializer(serializers.Serializer[Any]):
    farms = FarmReferenceSerializer(many=True, help_text="The farms that are deleted with the account.")
