import pytest
import requests
from hypothesis import event, given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.tests.fuzzing.harness import isolate_example, limit_examples, load_api_schema, run_enqueued_tasks
from dev.tests.fuzzing.strategies import console_uploads
from farms.models import MembershipStatus
from farms.tests.factories import MembershipFactory
from field_logs.tests.test_photos import upload_photo
from weather.imports import create_import

OPERATIONS = [result.ok() for result in load_api_schema().get_all_operations()]


@pytest.fixture
def existing_ids(client, owner, unit, station):
    """An id that the owner may use, for each path parameter and each reference in a body."""
    pending_fields = {"user": None, "status": MembershipStatus.PENDING}
    ids = {
        "externalId": station.external_id,
        "farmId": unit.farm_id,
        "importId": create_import(station, b"", {}).id,
        "invitationId": MembershipFactory(invite_email=owner.email, **pending_fields).id,
        "membershipId": MembershipFactory(farm=unit.farm, invite_email="a@example.com", **pending_fields).id,
        "photoId": upload_photo(client, unit).json()["url"].removeprefix("/photos/"),
        "stationId": station.id,
        "unitId": unit.id,
    }
    return {name: str(value) for name, value in ids.items()}


def generate_cases(operation, existing_ids):
    path_parameters = {
        parameter.name: existing_ids[parameter.name] for parameter in operation.path_parameters
    }
    modes = list(GenerationMode) if operation.body else [GenerationMode.POSITIVE]
    return st.one_of(
        operation.as_strategy(generation_mode=mode, path_parameters=path_parameters, headers={})
        for mode in modes
    )


def send_case(client, case):
    """Send `case` through Django's test client, which raises a view's exception, and read the whole body."""
    request = requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    content_type = request.headers.get("Content-Type", "")
    response = client.generic(request.method, request.path_url, request.body or b"", content_type)
    response.getvalue()
    return response


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@limit_examples(4)
@given(data=st.data())
def test_generated_request_causes_no_server_error(client, station, existing_ids, operation, data):
    case = data.draw(generate_cases(operation, existing_ids))
    if isinstance(case.body, dict) and not data.draw(st.booleans(), label="keeps generated ids"):
        case.body |= {name: existing_ids[name] for name in case.body.keys() & {"farmId", "unitId"}}
    if "externalId" in case.path_parameters:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {station.key}")

    with isolate_example(), run_enqueued_tasks():
        status = send_case(client, case).status_code

    event("status", status)
    assert status < 500


@limit_examples(4)
@given(uploads=st.lists(console_uploads, min_size=1, max_size=3))
def test_generated_console_uploads_cause_no_server_error(client, station, uploads):
    with isolate_example(), run_enqueued_tasks():
        responses = [client.get(f"/ingest/ambient/{station.key}", parameters) for parameters in uploads]

    assert {response.status_code for response in responses} <= {200, 400}
