from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session_token
from alerts.push_tokens import delete_push_token, register_push_token
from alerts.serializers import PushTokenSerializer
from common.serializers import validate_input


class PushTokenView(APIView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Send this user's pushes to the calling device."""
        fields = validate_input(PushTokenSerializer, request.data)
        register_push_token(get_session_token(request), fields["token"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Stop sending pushes to the calling device."""
        delete_push_token(get_session_token(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
