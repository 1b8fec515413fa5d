"""Finds the routine requests that can raise an alert, at a fraction of the cost of a recomputation.

Each snapshot stores a digest of its weather's alert conditions. Screening computes that digest again
from the weather alone, without loading or evaluating any unit's records.
"""

from uuid import UUID

from django.db.models import F
from django.utils import timezone

from farms.models import VineyardUnit
from risk.inputs import find_input_start
from risk.models import RecomputationRequest
from risk.weather_sources import UNIT_ORDER, analyze_unit_weather


def promote_alerting_request(request_id: int) -> RecomputationRequest | None:
    """Promote the request and return it, if it is still pending and can raise an alert."""
    requests = RecomputationRequest.objects.filter(id=request_id)
    station_id = requests.values_list("station_id", flat=True).first()
    if station_id is None or not _have_conditions_changed(station_id):
        return None
    requests.update(is_promoted=True)
    return requests.first()


def _have_conditions_changed(station_id: UUID) -> bool:
    units = list(
        VineyardUnit.objects.filter(station_link__station_id=station_id)
        .select_related("farm")
        .only("lat", "lon", "time_zone", "farm__monitored_diseases")
        .annotate(stored_digest=F("risk_snapshot__conditions_digest"))
        .order_by(*UNIT_ORDER)
    )
    if not units:
        return False
    now = timezone.now()
    sources = analyze_unit_weather(units[0].farm, units, find_input_start(units, now), now)
    return any(sources[unit.id].conditions_digest != unit.stored_digest for unit in units)
