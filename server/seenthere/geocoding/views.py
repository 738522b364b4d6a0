from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seenthere.accounts.authentication import get_request_user
from seenthere.catalog.serializers import PlaceSerializer
from seenthere.core.validation import validate_body
from seenthere.geocoding import serializers, services
from seenthere.geocoding.photon import ATTRIBUTION


class GeocodeView(APIView):
    """Find up to five places by name or address."""

    throttle_scope = "geocode"

    @extend_schema(
        parameters=[serializers.GeocodeQuerySerializer],
        responses=serializers.GeocodeResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        query = serializers.GeocodeQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        results = services.search_addresses(user=get_request_user(request), **query.validated_data)
        body = {"results": results, "attribution": ATTRIBUTION}
        return Response(serializers.GeocodeResponseSerializer(body).data)


class PlaceCreateView(APIView):
    """Create a traveller's place from an address search result or a dropped pin."""

    throttle_scope = "create_place"

    @extend_schema(request=serializers.PlaceCreateSerializer, responses={201: PlaceSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_body(request, serializers.PlaceCreateSerializer)
        if geocoded := fields.get("token"):
            place = services.get_or_create_geocoded_place(geocoded)
        else:
            place = services.create_pin(user=get_request_user(request), **fields)
        return Response(PlaceSerializer(place).data, status=status.HTTP_201_CREATED)
