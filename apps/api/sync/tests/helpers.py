"""Calls to /sync as a device makes them, and records as a device builds them."""

from uuid import uuid4

from django.utils import timezone


def build_mutation(entity, record, operation="upsert"):
    return {"mutationId": str(uuid4()), "entity": entity, "operation": operation, "record": record}


def push_mutations(client, mutations):
    response = client.post("/sync", {"mutations": mutations})
    assert response.status_code == 200, response.json()
    return response.json()["results"]


def push_upsert(client, entity, record):
    return push_mutations(client, [build_mutation(entity, record)])[0]


def push_delete(client, entity, record_id):
    return push_mutations(client, [build_mutation(entity, {"id": str(record_id)}, "delete")])[0]


def pull_page(client, cursor=""):
    return client.get("/sync", {"since": cursor}).json()


def pull_entity_changes(client, entity, cursor=""):
    return [change for change in pull_page(client, cursor)["changes"] if change["entity"] == entity]


def pull_records(client, entity, cursor=""):
    return [
        change["record"] for change in pull_entity_changes(client, entity, cursor) if not change["deleted"]
    ]


def pull_deleted_ids(client, entity, cursor=""):
    return [change["id"] for change in pull_entity_changes(client, entity, cursor) if change["deleted"]]


def build_record(defaults, overrides):
    return {"id": uuid4(), "updatedAt": timezone.now(), **defaults, **overrides}


def build_farm_record(**overrides):
    return build_record({"name": "Colle Alto", "region": None}, overrides)


def build_membership_record(farm, **overrides):
    return build_record(
        {"farmId": farm.id, "inviteEmail": "new@example.com", "role": "technician"}, overrides
    )


def build_unit_record(farm, **overrides):
    defaults = {
        "farmId": farm.id,
        "name": "North slope",
        "lat": 44.61,
        "lon": 7.94,
        "areaHa": 2.0,
        "variety": "Nebbiolo",
        "rowSpacingM": 2.5,
        "vineSpacingM": 0.9,
        "trainingSystem": "Guyot",
        "soilTexture": "Loam",
        "bbchStage": 15,
        "shootLengthCm": 20.0,
    }
    return build_record(defaults, overrides)


def build_treatment_record(unit, **overrides):
    defaults = {
        "unitId": unit.id,
        "appliedAt": timezone.now(),
        "product": "Copper 20 WG",
        "activeIngredient": "Copper hydroxide",
        "dose": 2,
        "doseUnit": "kg/ha",
        "areaHa": 2.0,
        "targetDisease": "downy_mildew",
        "operator": "Operator",
    }
    return build_record(defaults, overrides)


def build_scouting_record(unit, **overrides):
    defaults = {
        "unitId": unit.id,
        "date": timezone.localdate(),
        "symptoms": True,
        "disease": "downy_mildew",
        "incidencePct": 5,
        "severityPct": 2,
        "photoUrls": [],
    }
    return build_record(defaults, overrides)


def build_scan_record(unit, **overrides):
    defaults = {
        "unitId": unit.id,
        "takenAt": timezone.now(),
        "sampleCount": 4,
        "ndvi": 0.8,
        "pri": 0.01,
        "fileName": "scan.csv",
    }
    return build_record(defaults, overrides)
