from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.throttling import FailOpenThrottle
from farms.deletion_counts import get_farm_deletion_counts, get_unit_deletion_counts
from farms.invitations import accept_invitation, lock_invitation, lock_membership, queue_invitation
from farms.memberships import remove_membership
from farms.models import Membership
from farms.permissions import Permission, get_permitted_unit, require_permission
from farms.serializers import DeletionCountsSerializer


class InvitationResendThrottle(FailOpenThrottle):
    scope = "invitation_resend"
    rate = "20/hour"


class InvitationAcceptView(APIView):
    @extend_schema(operation_id="accept_invitation", request=None, responses={204: None})
    @transaction.atomic
    def post(self, request: Request, invitation_id: UUID) -> Response:
        user = get_request_user(request)
        accept_invitation(user, lock_invitation(user, invitation_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationDeclineView(APIView):
    @extend_schema(operation_id="decline_invitation", request=None, responses={204: None})
    @transaction.atomic
    def post(self, request: Request, invitation_id: UUID) -> Response:
        remove_membership(lock_invitation(get_request_user(request), invitation_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationResendView(APIView):
    throttle_classes = [InvitationResendThrottle]

    @extend_schema(operation_id="resend_invitation", request=None, responses={202: None})
    @transaction.atomic
    def post(self, request: Request, membership_id: UUID) -> Response:
        membership = lock_membership(Membership.objects.filter(id=membership_id))
        require_permission(get_request_user(request), membership.farm_id, Permission.MANAGE_FARM)
        queue_invitation(membership)
        return Response(status=status.HTTP_202_ACCEPTED)


class UnitDeletionCountsView(APIView):
    @extend_schema(operation_id="get_unit_deletion_counts", responses=DeletionCountsSerializer)
    def get(self, request: Request, unit_id: UUID) -> Response:
        unit = get_permitted_unit(get_request_user(request), unit_id, Permission.MANAGE_FARM)
        return Response(DeletionCountsSerializer(get_unit_deletion_counts(unit)).data)


class FarmDeletionCountsView(APIView):
    @extend_schema(operation_id="get_farm_deletion_counts", responses=DeletionCountsSerializer)
    def get(self, request: Request, farm_id: UUID) -> Response:
        require_permission(get_request_user(request), farm_id, Permission.MANAGE_FARM)
        return Response(DeletionCountsSerializer(get_farm_deletion_counts(farm_id)).data)
