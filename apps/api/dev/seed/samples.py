"""The sample farms. Together their units show every advice state, and the owner login holds every role."""

from dev.seed import scenarios
from dev.seed.definitions import (
    SeedFarm,
    SeedProduct,
    SeedRegion,
    SeedScan,
    SeedScouting,
    SeedSpray,
    SeedStation,
    SeedUnit,
    SeedUser,
)
from epidemiology.diseases import Disease
from farms.models import Role
from field_logs.models import DoseUnit

PASSWORD = "vineyard-rose"
OWNER = SeedUser("owner@rowrose.test", "Olivia Owner")
AGRONOMIST = SeedUser("agronomist@rowrose.test", "Ada Agronomist")
TECHNICIAN = SeedUser("technician@rowrose.test", "Teo Technician")
USERS = (OWNER, AGRONOMIST, TECHNICIAN)

COPPER = SeedProduct(
    product="Copper 20 WG",
    active_ingredient="Copper hydroxide",
    dose=2,
    authorisation_number="TEST-1001",
    copper_content_pct=20,
    pre_harvest_days=21,
)
SULPHUR = SeedProduct(
    product="Sulphur 80",
    active_ingredient="Sulphur",
    dose=4,
    target_disease=Disease.POWDERY_MILDEW,
    authorisation_number="TEST-1002",
    pre_harvest_days=5,
)
FOSETYL = SeedProduct(
    product="Fosetyl 80 WG",
    active_ingredient="Fosetyl-aluminium",
    dose=2.5,
    protection_days=12,
    authorisation_number="TEST-1003",
    pre_harvest_days=28,
)
PENCONAZOLE = SeedProduct(
    product="Penconazole 100 EC",
    active_ingredient="Penconazole",
    dose=0.3,
    dose_unit=DoseUnit.LITRES_PER_HECTARE,
    target_disease=Disease.POWDERY_MILDEW,
    protection_days=12,
    authorisation_number="TEST-1004",
    pre_harvest_days=14,
)

# One spray on the day before each of the earlier showers.
EARLIER_SPRAYS = (
    SeedSpray(42, 14, [COPPER, SULPHUR]),
    SeedSpray(31, 53, [COPPER, SULPHUR]),
    SeedSpray(21, 55, [COPPER, SULPHUR]),
)

WINERY_STATION = SeedStation("CA-01", "Winery mast")

MAIN_FARM = SeedFarm(
    name="Colle Alto",
    region_from_april=SeedRegion("Piedmont", 44.61, 7.96, "Europe/Rome"),
    region_from_october=SeedRegion("Serra Gaúcha", -29.18, -51.59, "America/Sao_Paulo"),
    members={Role.OWNER: OWNER, Role.AGRONOMIST: AGRONOMIST, Role.TECHNICIAN: TECHNICIAN},
    invited_emails={Role.TECHNICIAN: "invited@rowrose.test"},
    units=[
        SeedUnit(
            name="North slope",
            variety="Nebbiolo",
            area_ha=3.2,
            bbch_stage=65,
            shoot_length_cm=75,
            offset_km=(0.4, -0.8),
            build_scenario=scenarios.build_rain_yesterday_and_tonight,
            station=WINERY_STATION,
            sprays=[
                *EARLIER_SPRAYS[:2],
                SeedSpray(16, 57, [COPPER, SULPHUR]),
                SeedSpray(4, 63, [PENCONAZOLE]),
            ],
            scoutings=[
                SeedScouting(18, "Rows 1 to 20 are clean."),
                SeedScouting(3, "Oil spots on the lower leaves of rows 4 to 9.", 6, 2),
            ],
            scans=[SeedScan(24, 0.78, 0.012), SeedScan(13, 0.81, 0.016), SeedScan(3, 0.79, 0.009)],
        ),
        SeedUnit(
            name="River terrace",
            variety="Barbera",
            area_ha=4.1,
            bbch_stage=65,
            shoot_length_cm=80,
            offset_km=(0.6, 0.8),
            build_scenario=scenarios.build_rain_yesterday_and_tonight,
            station=WINERY_STATION,
            sprays=[
                *EARLIER_SPRAYS,
                SeedSpray(7, 61, [COPPER, SULPHUR]),
                SeedSpray(2, 65, [FOSETYL, PENCONAZOLE]),
            ],
            scoutings=[SeedScouting(5, "No oil spots. The leaves by the ditch are pale.")],
            scans=[SeedScan(24, 0.82, 0.018), SeedScan(13, 0.83, 0.015), SeedScan(3, 0.69, -0.021)],
        ),
        SeedUnit(
            name="Chapel field",
            variety="Dolcetto",
            area_ha=2.5,
            bbch_stage=71,
            shoot_length_cm=95,
            offset_km=(-1.1, -1.2),
            build_scenario=scenarios.build_rain_eleven_days_ago,
            station=SeedStation("CA-02", "Chapel gate", silent_hours=5),
            sprays=[
                *EARLIER_SPRAYS[:2],
                SeedSpray(22, 57, [COPPER, SULPHUR]),
                SeedSpray(12, 61, [SULPHUR]),
                SeedSpray(3, 69, [FOSETYL, PENCONAZOLE]),
            ],
            scoutings=[SeedScouting(12, "Nothing found.")],
        ),
        SeedUnit(
            name="Top ridge",
            variety="Arneis",
            area_ha=2,
            bbch_stage=16,
            shoot_length_cm=30,
            offset_km=(-1.2, 1.3),
            build_scenario=scenarios.build_dry_spell,
            scoutings=[SeedScouting(2, "Late pruned. Even growth and no symptoms.")],
        ),
    ],
)

SECOND_FARM = SeedFarm(
    name="Quinta do Vale",
    region_from_april=SeedRegion("Douro", 41.17, -7.55, "Europe/Lisbon"),
    region_from_october=SeedRegion("Campanha", -30.76, -55.33, "America/Sao_Paulo"),
    members={Role.OWNER: AGRONOMIST, Role.AGRONOMIST: OWNER},
    invited_emails={Role.TECHNICIAN: TECHNICIAN.email},
    units=[
        SeedUnit(
            name="Mill bend",
            variety="Touriga Nacional",
            area_ha=5.4,
            bbch_stage=73,
            shoot_length_cm=110,
            offset_km=(0, 0),
            build_scenario=scenarios.build_rain_under_way,
            station=SeedStation("QV-01", "Mill roof"),
            sprays=EARLIER_SPRAYS,
        ),
        SeedUnit(
            name="Upper terraces",
            variety="Tinta Roriz",
            area_ha=3.8,
            bbch_stage=73,
            shoot_length_cm=100,
            offset_km=(1.3, 1.2),
            build_scenario=scenarios.build_rain_in_four_days,
            sprays=EARLIER_SPRAYS,
            scoutings=[SeedScouting(4, "Clean leaves and a good fruit set.")],
        ),
        SeedUnit(
            name="Old vines",
            variety="Touriga Franca",
            area_ha=1.6,
            bbch_stage=75,
            shoot_length_cm=90,
            offset_km=(1.2, -1.3),
            build_scenario=scenarios.build_warm_spell,
            sprays=[*EARLIER_SPRAYS, SeedSpray(2, 75, [PENCONAZOLE])],
            scoutings=[SeedScouting(4, "Nothing found.")],
        ),
        SeedUnit(
            name="Far hollow",
            variety="Alvarinho",
            area_ha=0.9,
            bbch_stage=73,
            shoot_length_cm=85,
            offset_km=(-1.3, 1.5),
            build_scenario=scenarios.build_missing_weather,
        ),
    ],
)

DORMANT_FARM = SeedFarm(
    name="Stony Creek",
    region_from_april=SeedRegion("Marlborough", -41.52, 173.8, "Pacific/Auckland"),
    region_from_october=SeedRegion("Finger Lakes", 42.6, -76.98, "America/New_York"),
    members={Role.OWNER: TECHNICIAN, Role.TECHNICIAN: OWNER},
    invited_emails={},
    units=[
        SeedUnit(
            name="Home block",
            variety="Riesling",
            area_ha=6.5,
            bbch_stage=0,
            shoot_length_cm=0,
            offset_km=(0.2, -0.3),
            build_scenario=scenarios.build_winter,
            station=SeedStation("SC-01", "Frost fan", silent_hours=72),
        ),
        SeedUnit(
            name="Creek flat",
            variety="Pinot noir",
            area_ha=2.8,
            bbch_stage=0,
            shoot_length_cm=0,
            offset_km=(-0.2, 0.3),
            build_scenario=scenarios.build_winter,
        ),
    ],
)

FARMS = (MAIN_FARM, SECOND_FARM, DORMANT_FARM)
