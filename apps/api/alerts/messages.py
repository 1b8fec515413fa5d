"""Builds the one push that a member receives from a recomputation."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from alerts.advice_pushes import SPRAY_STATES
from alerts.formatting import PushFormatter
from alerts.notices import UnitNotice
from alerts.pushes import PushMessage
from alerts.quiet_hours import find_quiet_hours_start
from alerts.wording import format_push_text
from farms.models import Farm


def build_push_message(
    farm: Farm, notices: Sequence[UnitNotice], unit_system: str, now: datetime
) -> PushMessage:
    time_zone = ZoneInfo(notices[0].unit.time_zone)
    title, body = format_push_text(farm.name, notices, PushFormatter(unit_system, time_zone))
    is_audible = any(notice.is_audible for notice in notices)
    return PushMessage(
        title=title,
        body=body,
        data={"farmId": str(farm.id), **_build_destination(notices)},
        collapse_id=f"{farm.id}:{_get_topic(notices[0])}",
        audible_until=find_quiet_hours_start(now.astimezone(time_zone)) if is_audible else None,
    )


def _build_destination(notices: Sequence[UnitNotice]) -> dict[str, str]:
    if len(notices) > 1:
        return {"screen": "farmAlerts" if any(notice.alert_id for notice in notices) else "farmUnits"}
    [notice] = notices
    destination = {"screen": "unit", "unitId": str(notice.unit.id)}
    return {**destination, "alertId": str(notice.alert_id)} if notice.alert_id else destination


def _get_topic(notice: UnitNotice) -> str:
    """A push replaces the farm's notification on its topic, so a score never hides a call to spray."""
    if notice.unprotected_event or notice.advice.state in SPRAY_STATES:
        return "infection"
    return "score" if notice.cause else "scouting"
