from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.renderers import StoredDataRenderer
from common.serializers import validate_input
from common.tasks import defer_enqueueing
from sync.cursor import decode_cursor, encode_cursor
from sync.mutations import Mutation
from sync.pull import pull_changes
from sync.push import apply_mutations
from sync.serializers import ChangePageSerializer, MutationBatchSerializer, MutationResultsSerializer


class SyncView(APIView):
    def get_renderers(self) -> list[BaseRenderer]:
        return [StoredDataRenderer()] if self.request.method == "GET" else super().get_renderers()

    @extend_schema(
        operation_id="pull_changes",
        parameters=[OpenApiParameter("since", str, description="The cursor of the previous page.")],
        responses=ChangePageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = pull_changes(get_request_user(request), decode_cursor(request.query_params.get("since", "")))
        return Response(vars(page) | {"cursor": encode_cursor(page.cursor)})

    @extend_schema(
        operation_id="push_mutations", request=MutationBatchSerializer, responses=MutationResultsSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        mutations = validate_input(MutationBatchSerializer, request.data)["mutations"]
        with defer_enqueueing():
            results = apply_mutations(user, [Mutation(**mutation) for mutation in mutations])
        return Response({"results": results})
