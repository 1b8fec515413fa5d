"""Endpoints under /account."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user, get_session_token
from accounts.deletion import delete_account, get_solely_owned_farms
from accounts.passwords import replace_password, require_password
from accounts.serializers import (
    AccountDeletionPreviewSerializer,
    AccountDeletionSerializer,
    PasswordChangeSerializer,
)
from accounts.throttling import AuthThrottle
from common.serializers import validate_input


class AccountView(APIView):
    throttle_classes = [AuthThrottle]

    @extend_schema(
        operation_id="delete_account",
        description="Takes the JSON body `{password}`, which OpenAPI 3.0 cannot declare on DELETE.",
        responses={204: None},
    )
    def delete(self, request: Request) -> Response:
        user = get_request_user(request)
        fields = validate_input(AccountDeletionSerializer, request.data)
        require_password(user, fields["password"], "password")
        delete_account(user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountDeletionPreviewView(APIView):
    @extend_schema(operation_id="preview_account_deletion", responses=AccountDeletionPreviewSerializer)
    def get(self, request: Request) -> Response:
        farms = get_solely_owned_farms(get_request_user(request))
        return Response(AccountDeletionPreviewSerializer({"farms": farms}).data)


class PasswordView(APIView):
    throttle_classes = [AuthThrottle]

    @extend_schema(operation_id="change_password", request=PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        fields = validate_input(PasswordChangeSerializer, request.data)
        require_password(user, fields["current_password"], "current_password")
        replace_password(user, fields["new_password"], get_session_token(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
