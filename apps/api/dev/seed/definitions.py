"""Types that describe the sample data without dates or absolute positions."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import NAMESPACE_URL, UUID, uuid5

from dev.generated_weather import Scenario
from epidemiology.diseases import Disease
from farms.models import Role
from field_logs.models import DoseUnit

NORTHERN_SEASON_MONTHS = range(4, 10)


def derive_seed_id(*names: object) -> UUID:
    return uuid5(NAMESPACE_URL, "/".join(["https://rowrose.test/seed", *map(str, names)]))


@dataclass(frozen=True)
class SeedUser:
    email: str
    display_name: str


@dataclass(frozen=True, kw_only=True)
class SeedProduct:
    """The fields of a treatment that come from the product's label."""

    product: str
    active_ingredient: str
    dose: float
    dose_unit: DoseUnit = DoseUnit.KILOGRAMS_PER_HECTARE
    target_disease: Disease = Disease.DOWNY_MILDEW
    protection_days: int = 10
    authorisation_number: str
    copper_content_pct: float | None = None
    re_entry_hours: int = 24
    pre_harvest_days: int


@dataclass(frozen=True)
class SeedSpray:
    days_ago: int
    bbch_stage: int
    products: Sequence[SeedProduct]


@dataclass(frozen=True)
class SeedScouting:
    days_ago: int
    notes: str
    incidence_pct: float = 0
    severity_pct: float = 0


@dataclass(frozen=True)
class SeedScan:
    days_ago: int
    ndvi: float
    pri: float


@dataclass(frozen=True)
class SeedStation:
    external_id: str
    name: str
    silent_hours: int = 0  # The station stopped this long before the seed; 0 keeps it reporting.


@dataclass(frozen=True, kw_only=True)
class SeedUnit:
    name: str
    variety: str
    area_ha: float
    bbch_stage: int
    shoot_length_cm: float
    # Kilometres north and east of the farm. Units with different weather need different 2 km grid cells.
    offset_km: tuple[float, float]
    build_scenario: Callable[[datetime], Scenario]  # Takes the local time of seeding.
    station: SeedStation | None = None
    sprays: Sequence[SeedSpray] = ()
    scoutings: Sequence[SeedScouting] = ()
    scans: Sequence[SeedScan] = ()


@dataclass(frozen=True)
class SeedRegion:
    name: str
    lat: float
    lon: float
    time_zone: str


@dataclass(frozen=True, kw_only=True)
class SeedFarm:
    name: str
    region_from_april: SeedRegion
    region_from_october: SeedRegion
    members: dict[Role, SeedUser]
    invited_emails: dict[Role, str]
    units: Sequence[SeedUnit]

    @property
    def id(self) -> UUID:
        return derive_seed_id(self.name)

    def get_region(self, seeded_at: datetime) -> SeedRegion:
        return (
            self.region_from_april if seeded_at.month in NORTHERN_SEASON_MONTHS else self.region_from_october
        )

    def get_member(self, role: Role) -> SeedUser:
        """Return the member with `role`, or else the owner."""
        return self.members.get(role, self.members[Role.OWNER])
