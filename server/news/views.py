from core.content_views import ContentFilterSet, ContentViewSet, extend_content_schema
from news.models import NewsItem
from news.serializers import NewsItemSerializer


class NewsItemFilterSet(ContentFilterSet):
    class Meta:
        model = NewsItem
        fields = ["category"]


@extend_content_schema(
    NewsItemSerializer, list_operation_id="listNews", detail_operation_id="getNewsItem"
)
class NewsItemViewSet(ContentViewSet):
    """Published articles, newest first."""

    queryset = NewsItem.objects.all()
    serializer_class = NewsItemSerializer
    filterset_class = NewsItemFilterSet
    cache_topic = NewsItem.content_topic
