"""Storage of scouting photos."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from PIL import Image
from rest_framework.exceptions import NotFound, ValidationError

from common.errors import BYTES_PER_MEGABYTE, PayloadTooLargeError
from farms.models import VineyardUnit
from field_logs.models import Photo, Scouting
from sync.feed import lock_scopes

MAX_PHOTO_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE
MAX_PIXEL_COUNT = 64_000_000
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
# Pillow reports a JPEG file with extra frames, as phone cameras write them, as MPO.
FILE_EXTENSIONS = {"JPEG": "jpg", "MPO": "jpg", "PNG": "png", "WEBP": "webp"}
# Long enough for a device to send the scouting, or a conflicting edit, after weeks offline.
UNATTACHED_PHOTO_RETENTION = timedelta(days=30)


def store_photo(unit: VineyardUnit, photo_id: UUID, file: "File[Any]") -> Photo:
    """Store `file` under `photo_id`. A repeated upload returns the stored photo."""
    if file.size > MAX_PHOTO_BYTE_COUNT:
        raise PayloadTooLargeError.from_limit(MAX_PHOTO_BYTE_COUNT)
    file.name = f"{photo_id}.{FILE_EXTENSIONS[verify_image(file)]}"
    with transaction.atomic():
        lock_scopes([unit.farm_id])
        if not VineyardUnit.objects.filter(id=unit.id).exists():
            raise NotFound
        photo, _ = Photo.objects.get_or_create(id=photo_id, defaults={"unit": unit, "file": file})
    if photo.unit.farm_id != unit.farm_id:
        raise NotFound
    return photo


def verify_image(file: "File[Any]") -> str:
    """Decode `file` completely and return Pillow's name for its format."""
    try:
        image = Image.open(file, formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ValidationError({"file": f"The limit is {MAX_PIXEL_COUNT // 1_000_000} megapixels."})
        image.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ValidationError({"file": "The photo is not a readable JPEG, PNG or WebP image."}) from error
    return str(image.format)


def attach_photos(scouting: Scouting) -> None:
    """Make the photos in `scouting.photo_urls`, and no others, belong to `scouting`."""
    photo_ids = {UUID(url.rpartition("/")[2]) for url in scouting.photo_urls}
    scouting.photos.exclude(id__in=photo_ids).update(scouting=None, unattached_since=timezone.now())
    attached_count = Photo.objects.filter(
        Q(scouting=None) | Q(scouting=scouting), id__in=photo_ids, unit__farm_id=scouting.unit.farm_id
    ).update(scouting=scouting, unit=scouting.unit, unattached_since=None)
    if attached_count != len(photo_ids):
        raise ValidationError({"photo_urls": "One of the photos has not been uploaded to this farm."})


def delete_photos(photos: QuerySet[Photo]) -> None:
    """Delete the rows now and their files once the transaction commits."""
    file_names = list(photos.values_list("file", flat=True))
    photos.delete()

    def delete_files() -> None:
        for file_name in file_names:
            default_storage.delete(file_name)

    transaction.on_commit(delete_files, robust=True)
