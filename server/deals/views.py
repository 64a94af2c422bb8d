from core.content_views import ContentFilterSet, ContentViewSet, extend_content_schema
from deals.models import Deal, DealQuerySet
from deals.serializers import DealSerializer


class DealFilterSet(ContentFilterSet):
    class Meta:
        model = Deal
        fields = ["category"]


@extend_content_schema(DealSerializer, list_operation_id="listDeals", detail_operation_id="getDeal")
class DealViewSet(ContentViewSet):
    """Published deals, newest first. The list omits expired deals; the lookup returns them."""

    queryset = Deal.objects.all()
    serializer_class = DealSerializer
    filterset_class = DealFilterSet
    cache_topic = Deal.content_topic

    def get_queryset(self) -> DealQuerySet:
        deals: DealQuerySet = super().get_queryset()
        return deals.filter_unexpired() if self.action == "list" else deals
