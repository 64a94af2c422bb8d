from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import NotFound
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from core.response_cache import CachedResponseMixin
from core.serializers import ErrorSerializer
from core.topics import Topic
from lottery.models import WinningPeriod
from lottery.serializers import (
    CloudPrizeLookupResultSerializer,
    CloudPrizeLookupSerializer,
    WinningPeriodSerializer,
)
from lottery.services.cloud_prize_lookup import look_up_cloud_prizes


@extend_schema_view(get=extend_schema(operation_id="listPeriods"))
class PeriodListView(CachedResponseMixin, ListAPIView[WinningPeriod]):
    """List the published winning numbers, newest period first."""

    cache_topic = Topic.PERIODS
    queryset = WinningPeriod.objects.filter(is_published=True)
    serializer_class = WinningPeriodSerializer


class CloudPrizeRenderer(CamelCaseJSONRenderer):
    # `numbers` has thousands of strings and no keys to convert.
    json_underscoreize = {"ignore_fields": ["numbers"]}


class CloudPrizeLookupView(APIView):
    """List the winning cloud invoice numbers under the given prefixes.

    The method is POST so that no access log records the prefixes. The status is 404 while the
    period's `cloudPrizeVersion` is null.
    """

    renderer_classes = [CloudPrizeRenderer]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "cloud_prize_lookup"

    @extend_schema(
        operation_id="lookUpCloudPrizes",
        request=CloudPrizeLookupSerializer,
        responses={
            200: CloudPrizeLookupResultSerializer,
            400: ErrorSerializer,
            404: ErrorSerializer,
            429: ErrorSerializer,
        },
    )
    def post(self, request: Request) -> Response:
        serializer = CloudPrizeLookupSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        result = look_up_cloud_prizes(**serializer.validated_data)
        if result is None:
            raise NotFound("The cloud prize lists of this periodId are not available.")
        return Response(CloudPrizeLookupResultSerializer(result).data)
