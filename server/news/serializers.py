from rest_framework import serializers

from core.content_views import ContentSerializer
from core.serializers import OpenEnumField, TranslationsField
from news.models import NewsCategory, NewsItem


class NewsItemSerializer(ContentSerializer):
    category = OpenEnumField(choices=NewsCategory.choices)
    body = TranslationsField()
    source_url = serializers.CharField(read_only=True, help_text="An http(s) URL, or empty.")

    class Meta:
        model = NewsItem
        fields = read_only_fields = (
            "id",
            "category",
            "title",
            "body",
            "original_language",
            "published_at",
            "source_name",
            "source_url",
        )
