import factory

from operations.models import Feed


class FeedFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Feed

    name = "Labor news"
    url = factory.Sequence(lambda index: f"https://feeds.example/{index}")
