from farms.models import VineyardUnit
from risk.models import RiskSummary


def count_unit_assessments(unit: VineyardUnit) -> int:
    """Return the number of days for which `unit` has a stored risk assessment."""
    monthly_days = RiskSummary.objects.filter(unit=unit).values_list("record__days", flat=True)
    return sum(len(days) for days in monthly_days)
