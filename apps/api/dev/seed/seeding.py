"""Creates the sample data, or brings it up to date."""

from datetime import datetime, timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from alerts.cleanup import delete_member_alerts
from alerts.models import AdviceAnnouncement
from dev.generated_weather import GeneratedWeather
from dev.seed.definitions import SeedFarm, derive_seed_id
from dev.seed.records import create_farm_records, redate_farm_records
from dev.seed.samples import FARMS, PASSWORD, USERS
from dev.seed.weather import discard_stored_weather, script_weather, simulate_stations
from farms.models import VineyardUnit
from risk.hourly_job import refresh_farms
from risk.models import StoredInfectionEvent
from risk.storage import delete_events
from sync.feed import record_changes
from weather.forecasts import refresh_forecasts

# After this long the scripted rain has passed, and the samples no longer show every advice state.
MAX_SEED_AGE = timedelta(hours=8)


def seed_database(weather: GeneratedWeather) -> datetime:
    """Return the time that the samples are relative to. `weather` must feed the forecast server.

    Scores, events, advice and alerts come from the real recomputation.
    """
    now = timezone.now()
    # The `created_at` of the sample users records the time of seeding.
    sample_users = User.objects.filter(id__in=[derive_seed_id(user.email) for user in USERS])
    seeded_at = sample_users.values_list("created_at", flat=True).first()
    if seeded_at and abs(now - seeded_at) < MAX_SEED_AGE:
        script_weather(weather, seeded_at)
        return seeded_at

    script_weather(weather, now)
    with transaction.atomic():
        if seeded_at is None:
            _create_samples(now)
        else:
            _redate_samples(now)
        sample_users.update(created_at=now)
        simulate_stations(weather, now)
        refresh_forecasts(VineyardUnit.objects.all(), now)
    refresh_farms([farm.id for farm in FARMS])
    return now


def _create_samples(now: datetime) -> None:
    password_hash = make_password(PASSWORD)
    for sample in USERS:
        user = User.objects.create(
            id=derive_seed_id(sample.email),
            email=sample.email,
            display_name=sample.display_name,
            password=password_hash,
        )
        record_changes(user.id, "user", [user.id])
    for farm in FARMS:
        create_farm_records(farm, now)


def _redate_samples(now: datetime) -> None:
    for farm in FARMS:
        redate_farm_records(farm, now)
        discard_stored_weather(farm, now)
        _delete_results(farm)


def _delete_results(farm: SeedFarm) -> None:
    """Delete the events and alerts of the weather that was scripted before."""
    delete_events(StoredInfectionEvent.objects.filter(unit__farm_id=farm.id))
    AdviceAnnouncement.objects.filter(unit__farm_id=farm.id).delete()
    for member in User.objects.filter(memberships__farm_id=farm.id):
        delete_member_alerts(member.id, farm.id)
