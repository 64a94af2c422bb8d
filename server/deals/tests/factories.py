import io
from datetime import timedelta

import factory
import tablib
from django.utils import timezone
from PIL import Image

from deals.models import Deal


class DealFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Deal

    title = factory.Sequence(lambda index: {"en": f"Milk tea {index}"})
    merchant = "Pearl Lane"
    category = "drink"
    valid_to = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=10))
    valid_from = factory.LazyAttribute(lambda deal: deal.valid_to - timedelta(days=13))
    is_published = True


def build_image_data(*, size=(400, 300), image_format="PNG", color="red", **save_options):
    buffer = io.BytesIO()
    mode = "RGBA" if image_format == "PNG" else "RGB"
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_deal_row(**cells):
    return {
        "merchant": "Pearl Lane",
        "category": "drink",
        "valid_from": "2027-02-01",
        "valid_to": "2027-02-14",
        "title_en": "Milk tea",
        **cells,
    }


def build_deal_csv(*rows):
    dataset = tablib.Dataset()
    dataset.dict = list(rows)
    return dataset.export("csv").encode()
