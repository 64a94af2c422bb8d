from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import mixins, viewsets
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import ErrorSerializer
from places.models import Place
from places.search import find_nearest_places
from places.serializers import PlaceSearchSerializer, PlaceSerializer


@extend_schema_view(
    retrieve=extend_schema(
        operation_id="getPlace", responses={200: PlaceSerializer, 404: ErrorSerializer}
    )
)
class PlaceViewSet(mixins.RetrieveModelMixin, viewsets.GenericViewSet[Place]):
    queryset = Place.objects.all()
    serializer_class = PlaceSerializer
    # The serializer uses camelCase: converting the keys of 200 places is slower than the query.
    renderer_classes = [JSONRenderer]

    @extend_schema(
        operation_id="listPlaces",
        parameters=[PlaceSearchSerializer],
        responses={200: PlaceSerializer(many=True), 400: ErrorSerializer},
    )
    def list(self, request: Request) -> Response:
        """The places of a category inside a box, nearest to its center first."""
        parameters = PlaceSearchSerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        places = find_nearest_places(**parameters.validated_data)
        return Response(self.get_serializer(places, many=True).data)
