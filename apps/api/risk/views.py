from dataclasses import asdict
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_dataclasses.serializers import DataclassSerializer

from accounts.authentication import get_request_user
from common.serializers import ErrorSerializer
from farms.permissions import Permission, get_permitted_unit
from risk.health import Health, check_health
from risk.models import UnitRiskSnapshot
from risk.queries import find_unit_risk
from risk.recomputation import recompute_farm
from risk.serializers import UnitRiskResponseSerializer

HEALTH_SCHEMA = DataclassSerializer[Health](dataclass=Health)


class UnitRiskView(APIView):
    @extend_schema(responses={200: UnitRiskResponseSerializer, 404: ErrorSerializer})
    def get(self, request: Request, unit_id: UUID) -> Response:
        """Return the unit's latest assessments and advice, with this season's infection events."""
        unit = get_permitted_unit(get_request_user(request), unit_id, Permission.READ_FARM)
        if not UnitRiskSnapshot.objects.filter(unit=unit).exists():
            # The unit is so new that no worker has reached it yet.
            recompute_farm(unit.farm_id, wait=True)
        return Response(find_unit_risk(unit))


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses={200: HEALTH_SCHEMA, 503: HEALTH_SCHEMA})
    def get(self, request: Request) -> Response:
        """Report whether the database and the broker answer and the hourly job runs."""
        checks = asdict(check_health())
        is_healthy = all(checks.values())
        return Response(checks, status.HTTP_200_OK if is_healthy else status.HTTP_503_SERVICE_UNAVAILABLE)
