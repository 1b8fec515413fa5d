from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from assistant.answers import stream_answer_events
from assistant.history import delete_farm_history
from assistant.questions import authorize_question
from assistant.serializers import QuestionSerializer
from common.negotiation import FirstRendererNegotiation
from common.serializers import ErrorSerializer, validate_input
from common.throttling import FailOpenThrottle
from farms.permissions import Permission, require_permission


class QuestionBurstThrottle(FailOpenThrottle):
    scope = "assistant_burst"
    rate = "20/min"


class QuestionDailyThrottle(FailOpenThrottle):
    scope = "assistant_daily"
    rate = "200/day"


class AssistantView(APIView):
    content_negotiation_class = FirstRendererNegotiation
    throttle_classes = [QuestionBurstThrottle, QuestionDailyThrottle]

    @extend_schema(
        request=QuestionSerializer,
        responses={
            (200, "text/event-stream"): OpenApiTypes.STR,
            400: ErrorSerializer,
            404: ErrorSerializer,
            429: ErrorSerializer,
        },
    )
    def post(self, request: Request) -> StreamingHttpResponse:
        """Stream `chunk` events ({text}), then `done` (the answer's ChatMessage) or `error` (an Error)."""
        fields = validate_input(QuestionSerializer, request.data)
        question = authorize_question(get_request_user(request), **fields)
        return StreamingHttpResponse(
            stream_answer_events(question),
            content_type="text/event-stream; charset=utf-8",
            headers={"Cache-Control": "no-store, no-transform", "X-Accel-Buffering": "no"},
        )


class ChatHistoryView(APIView):
    @extend_schema(responses={204: None, 404: ErrorSerializer})
    def delete(self, request: Request, farm_id: UUID) -> Response:
        """Delete the user's own questions and answers about the farm and its units."""
        user = get_request_user(request)
        require_permission(user, farm_id, Permission.READ_FARM)
        delete_farm_history(user, farm_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
