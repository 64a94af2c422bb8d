import json

import factory

from places.importing.services import import_places
from places.models import Place


class PlaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Place

    name = factory.Sequence(lambda index: f"Place {index}")
    category = "store"
    lat = 25.03
    lng = 121.53


def import_text(text, category="store", **options):
    return import_places(data=text.encode(), category=category, **options)


def import_json(document, **options):
    return import_text(json.dumps(document), **options)
