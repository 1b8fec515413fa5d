from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from common.tasks import PeriodicTask
from field_logs.models import Photo
from field_logs.photos import UNATTACHED_PHOTO_RETENTION, delete_photos


@shared_task
def delete_unattached_photos() -> None:
    photos = Photo.objects.filter(unattached_since__lt=timezone.now() - UNATTACHED_PHOTO_RETENTION)
    with transaction.atomic():
        # The row locks keep a scouting from attaching a photo whose file is about to be deleted.
        delete_photos(photos.select_for_update())


PERIODIC_TASKS = [PeriodicTask(delete_unattached_photos, timedelta(days=1))]
