"""Deletion of the image files that a deal no longer uses."""

from functools import partial
from typing import Any

from django.db import transaction
from django.db.models.signals import pre_delete, pre_save
from django.dispatch import receiver

from deals.images import delete_unused_images
from deals.models import Deal


@receiver([pre_save, pre_delete], sender=Deal)
def schedule_image_cleanup(instance: Deal, **kwargs: Any) -> None:
    stored_deals = Deal.objects.filter(pk=instance.pk).exclude(image="")
    for image_name, thumbnail_name in stored_deals.values_list("image", "thumbnail"):
        transaction.on_commit(
            partial(delete_unused_images, image_name=image_name, thumbnail_name=thumbnail_name)
        )
