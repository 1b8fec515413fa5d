"""Endpoints under /auth."""

from django.contrib.auth import authenticate
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import create_session_token, get_session_token
from accounts.models import User
from accounts.passwords import complete_password_reset, start_password_reset
from accounts.registration import complete_sign_up, start_sign_up
from accounts.serializers import (
    CodeConfirmationSerializer,
    EmailSerializer,
    LoginSerializer,
    SessionSerializer,
    SignUpSerializer,
)
from accounts.throttling import AuthThrottle, LoginAddressThrottle
from common.errors import ApiError
from common.serializers import ErrorSerializer, validate_input


class WrongCredentialsError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "wrong_credentials"
    default_detail = "The email or password is not right."


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [AuthThrottle]


def build_session_response(user: User) -> Response:
    return Response(SessionSerializer({"token": create_session_token(user), "user": user}).data)


class SignUpView(PublicView):
    @extend_schema(operation_id="start_sign_up", request=SignUpSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        fields = validate_input(SignUpSerializer, request.data)
        start_sign_up(fields["email"], fields["display_name"])
        return Response(status=status.HTTP_202_ACCEPTED)


class ResendCodeView(PublicView):
    @extend_schema(operation_id="resend_code", request=EmailSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        start_sign_up(**validate_input(EmailSerializer, request.data))
        return Response(status=status.HTTP_202_ACCEPTED)


class VerifyView(PublicView):
    @extend_schema(
        operation_id="complete_sign_up", request=CodeConfirmationSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        user = complete_sign_up(**validate_input(CodeConfirmationSerializer, request.data))
        return build_session_response(user)


class LoginView(PublicView):
    throttle_classes = [AuthThrottle, LoginAddressThrottle]

    @extend_schema(
        operation_id="sign_in",
        request=LoginSerializer,
        responses={200: SessionSerializer, 401: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        user = authenticate(**validate_input(LoginSerializer, request.data))
        if user is None:
            raise WrongCredentialsError
        return build_session_response(user)


class ForgotPasswordView(PublicView):
    @extend_schema(operation_id="start_password_reset", request=EmailSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        start_password_reset(**validate_input(EmailSerializer, request.data))
        return Response(status=status.HTTP_202_ACCEPTED)


class ResetPasswordView(PublicView):
    @extend_schema(
        operation_id="complete_password_reset",
        request=CodeConfirmationSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        user = complete_password_reset(**validate_input(CodeConfirmationSerializer, request.data))
        return build_session_response(user)


class LogoutView(APIView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        get_session_token(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
