from datetime import datetime, timedelta

from celery import shared_task

from ringwell.jobs import QueueName, periodic_job
from ringwell.services import images


@shared_task(name="delete_image_files")
def delete_image_files() -> None:
    images.delete_pending_files()


@periodic_job(timedelta(minutes=15), QueueName.GATEWAYS)
def clean_up_images(now: datetime) -> None:
    images.delete_unattached_images(now)
    images.delete_pending_files()
