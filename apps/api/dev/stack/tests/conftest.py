import pytest

from dev.stack.tests.deployment import run_deployment
from dev.stack.tests.grower import Grower


@pytest.fixture(scope="session")
def session_deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def deployment(session_deployment):
    session_deployment.start_stopped_services()
    log_offset = len(session_deployment.read_log())
    yield session_deployment
    # pytest shows this output with a failure.
    print(session_deployment.read_log()[log_offset:])


@pytest.fixture
def grower(deployment):
    grower = Grower(deployment)
    yield grower
    grower.client.close()
