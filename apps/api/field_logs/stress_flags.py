"""Canopy stress: a scan whose NDVI is well below that of the unit's earlier scans."""

from datetime import timedelta
from statistics import fmean

from farms.models import VineyardUnit
from field_logs.models import Scan
from sync.feed import record_changes

BASELINE_WINDOW = timedelta(days=30)
STRESS_NDVI_DROP = 0.1
# Rounding keeps a drop of exactly 0.1, such as 0.8 − 0.7, from passing the limit by floating-point error.
COMPARISON_DIGIT_COUNT = 9


def update_stress_flags(unit: VineyardUnit) -> None:
    """Recompute every scan of `unit`, since a late or deleted scan changes later baselines."""
    scans = list(unit.scans.all())
    changed_scans = []
    for scan in scans:
        baseline_ndvi = compute_baseline_ndvi(scan, scans)
        stress_flag = is_stressed(scan.ndvi, baseline_ndvi)
        if (baseline_ndvi, stress_flag) != (scan.baseline_ndvi, scan.stress_flag):
            scan.baseline_ndvi, scan.stress_flag = baseline_ndvi, stress_flag
            changed_scans.append(scan)
    Scan.objects.bulk_update(changed_scans, ["baseline_ndvi", "stress_flag"])
    record_changes(unit.farm_id, "scan", [scan.id for scan in changed_scans])


def compute_baseline_ndvi(scan: Scan, unit_scans: list[Scan]) -> float | None:
    window_start = scan.taken_at - BASELINE_WINDOW
    earlier_values = [other.ndvi for other in unit_scans if window_start <= other.taken_at < scan.taken_at]
    return fmean(earlier_values) if earlier_values else None


def is_stressed(ndvi: float, baseline_ndvi: float | None) -> bool:
    if baseline_ndvi is None:
        return False
    return round(baseline_ndvi - ndvi, COMPARISON_DIGIT_COUNT) > STRESS_NDVI_DROP
