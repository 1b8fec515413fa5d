from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from farms.tests.actors import ROLES, parametrize_actors
from farms.tests.factories import VineyardUnitFactory
from field_logs.models import Photo
from field_logs.tasks import delete_unattached_photos
from sync.tests.helpers import build_scouting_record, push_delete, push_upsert


def encode_image(image_format="JPEG"):
    buffer = BytesIO()
    Image.linear_gradient("L").save(buffer, image_format)
    return buffer.getvalue()


def upload_photo(client, unit, content=None, photo_id=None):
    file = SimpleUploadedFile("leaf.html", content or encode_image(), "text/html")
    return client.post("/photos", {"id": photo_id or uuid4(), "unitId": unit.id, "file": file}, "multipart")


def save_scouting_with_photo(client, unit):
    record = build_scouting_record(unit, photoUrls=[upload_photo(client, unit).json()["url"]])
    return push_upsert(client, "scouting", record)["record"]


def count_files(settings):
    return len(list(settings.MEDIA_ROOT.rglob("*.jpg")))


@parametrize_actors(ROLES, 201)
def test_uploading_a_photo(create_client, unit, actor, expected_status):
    assert upload_photo(create_client(actor), unit).status_code == expected_status


@parametrize_actors(ROLES, 200)
def test_downloading_a_photo(create_client, owner_client, unit, actor, expected_status):
    url = upload_photo(owner_client, unit).json()["url"]

    assert create_client(actor).get(url).status_code == expected_status


def test_photo_is_served_with_the_type_of_its_content(owner_client, unit):
    response = owner_client.get(upload_photo(owner_client, unit).json()["url"], HTTP_ACCEPT="image/*")

    assert (response["Content-Type"], response.getvalue()) == ("image/jpeg", encode_image())


def test_repeated_upload_stores_one_file(owner_client, unit, settings):
    photo_id = uuid4()

    statuses = [upload_photo(owner_client, unit, photo_id=photo_id).status_code for _ in range(2)]

    assert (statuses, count_files(settings)) == ([201, 201], 1)


@pytest.mark.parametrize(
    "content", [b"<html></html>", encode_image()[:400], encode_image("GIF")], ids=["html", "truncated", "gif"]
)
def test_unsupported_content_is_refused(owner_client, unit, content):
    assert list(upload_photo(owner_client, unit, content).json()["fieldErrors"]) == ["file"]


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_photo_over_10_megabytes_is_refused(owner_client, unit, excess_byte_count):
    response = upload_photo(owner_client, unit, bytes(10 * 1024 * 1024 + excess_byte_count))

    assert (response.status_code, response.json()["message"]) == (413, "The limit is 10 MB.")


def test_scouting_takes_at_most_three_photos(owner_client, unit):
    urls = [upload_photo(owner_client, unit).json()["url"] for _ in range(4)]

    assert push_upsert(owner_client, "scouting", build_scouting_record(unit, photoUrls=urls))["status"] == 400


def test_scouting_cannot_claim_another_farms_photo(create_client, owner_client, unit):
    url = upload_photo(owner_client, unit).json()["url"]
    other_unit = VineyardUnitFactory()

    record = build_scouting_record(other_unit, photoUrls=[url])

    assert push_upsert(create_client(other_unit.farm.owner), "scouting", record)["status"] == 400


@pytest.mark.parametrize(("entity", "id_field"), [("scouting", "id"), ("unit", "unitId"), ("farm", "farmId")])
def test_deletion_removes_the_file(
    owner_client, unit, settings, django_capture_on_commit_callbacks, entity, id_field
):
    scouting = save_scouting_with_photo(owner_client, unit)

    with django_capture_on_commit_callbacks(execute=True):
        push_delete(owner_client, entity, scouting[id_field])

    assert count_files(settings) == 0


def test_photo_moves_with_its_scouting(owner_client, unit):
    scouting = save_scouting_with_photo(owner_client, unit)
    push_upsert(owner_client, "scouting", scouting | {"unitId": VineyardUnitFactory(farm=unit.farm).id})

    push_delete(owner_client, "unit", unit.id)

    assert owner_client.get(scouting["photoUrls"][0]).status_code == 200


def test_sweep_deletes_only_photos_that_no_scouting_lists(owner_client, unit):
    kept_scouting = save_scouting_with_photo(owner_client, unit)
    push_upsert(owner_client, "scouting", save_scouting_with_photo(owner_client, unit) | {"photoUrls": []})
    upload_photo(owner_client, unit)

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        delete_unattached_photos()

    assert [photo.url for photo in Photo.objects.all()] == kept_scouting["photoUrls"]


def test_photo_whose_file_is_missing_gives_404(owner_client, unit):
    url = upload_photo(owner_client, unit).json()["url"]
    Photo.objects.get().file.delete(save=False)

    assert owner_client.get(url).status_code == 404
