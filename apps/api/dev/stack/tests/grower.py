"""An account with one farm, one unit and one station, driven through the HTTP API."""

import json
from datetime import timedelta
from itertools import count
from types import SimpleNamespace
from uuid import uuid4

import httpx
from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone

from accounts.tests.factories import PASSWORD
from dev.fake_forecast import FakeForecastHandler
from dev.fake_push import FakePushHandler
from dev.generated_weather import Scenario
from dev.stack.tests.deployment import wait_for_recovery
from risk.tests.helpers import build_readings
from sync.tests.helpers import build_farm_record, build_mutation, build_unit_record

# The app's own request timeout.
REQUEST_TIMEOUT_S = 15
LATITUDE = 44.6

_unused_longitudes = count(start=5, step=0.1)


class Grower:
    def __init__(self, deployment):
        self.deployment = deployment
        self.client = httpx.Client(base_url=deployment.stack.api_url, timeout=REQUEST_TIMEOUT_S)
        self.push_token = f"ExponentPushToken[{uuid4()}]"
        self.user_id = self._create_account()
        self.farm = self.save_record("farm", build_farm_record())
        self.unit = self.create_unit()
        station_fields = {"externalId": "WS-1", "name": "Hilltop", "unitId": self.unit.id}
        self.station = SimpleNamespace(**self.post_json("/stations", station_fields).json())
        self.wait_for_background_work()
        self.post_json("/push-tokens", {"token": self.push_token})

    def _create_account(self):
        credentials = {"email": f"{uuid4()}@example.com", "password": PASSWORD}
        self.post_json("/auth/signup", credentials)
        code = self.deployment.read_mailed_code(credentials["email"])
        session = self.post_json("/auth/verify", credentials | {"code": code}).json()
        self.client.headers["Authorization"] = f"Bearer {session['token']}"
        return session["user"]["id"]

    def post_json(self, path, body, headers=None):
        content = json.dumps(body, cls=DjangoJSONEncoder)
        headers = {"Content-Type": "application/json", **(headers or {})}
        return self.client.post(path, content=content, headers=headers).raise_for_status()

    def push_mutation(self, mutation):
        [result] = self.post_json("/sync", {"mutations": [mutation]}).json()["results"]
        assert result["status"] == 200, result
        return SimpleNamespace(**result["record"])

    def save_record(self, entity, record):
        return self.push_mutation(build_mutation(entity, record))

    def create_unit(self):
        """Create a unit in a grid cell of its own, where it never rains."""
        longitude = next(_unused_longitudes)
        dry_year = Scenario(timezone.now() - timedelta(days=365), mean_temp_c=12)
        FakeForecastHandler.service.weather.set_scenario(LATITUDE, longitude, dry_year)
        return self.save_record("unit", build_unit_record(self.farm, lat=LATITUDE, lon=longitude))

    def post_readings(self, readings):
        headers = {"Authorization": f"Bearer {self.station.key}"}
        self.post_json("/stations/WS-1/readings", {"readings": readings}, headers)

    def post_high_risk_readings(self):
        last_hour_end = timezone.now().replace(minute=0, second=0, microsecond=0)
        self.post_readings(build_readings(20, rain_mm=24, wet_hour_count=12, end=last_hour_end))

    def pull_page(self, cursor=""):
        return self.client.get("/sync", params={"since": cursor}).raise_for_status().json()

    def pull_records(self, entity, cursor=""):
        page = self.pull_page(cursor)
        records = [change["record"] for change in page["changes"] if change["entity"] == entity]
        return records + (self.pull_records(entity, page["cursor"]) if page["hasMore"] else [])

    def list_pushes(self):
        return [message for message in FakePushHandler.service.messages if message["to"] == self.push_token]

    def wait_for_background_work(self):
        query = """
            SELECT id FROM risk_recomputationrequest WHERE farm_id = %s::uuid
            UNION ALL SELECT id FROM alerts_pendingpush WHERE ticket_id = '' AND data ->> 'farmId' = %s"""
        wait_for_recovery(
            lambda: not self.deployment.postgres.select_rows(query, self.farm.id, self.farm.id),
            "the farm has no pending recomputation or push",
        )

    def count_alerts_and_pushes(self):
        """Return both counts once no work is pending."""
        self.wait_for_background_work()
        return len(self.pull_records("alert")), len(self.list_pushes())
