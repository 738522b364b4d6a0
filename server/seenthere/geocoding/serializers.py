from math import isfinite
from typing import Any

from django.core.signing import BadSignature
from rest_framework import serializers

from seenthere.catalog.models import Category
from seenthere.catalog.models.place import MAX_NAME_LENGTH
from seenthere.catalog.serializers import PlaceSerializer, SearchQuerySerializer
from seenthere.geocoding.photon import GeocodedPlace
from seenthere.geocoding.services import GeocodeResult, parse_token


class DegreesField(serializers.FloatField):
    def __init__(self, *, limit: int, **kwargs: Any) -> None:
        super().__init__(min_value=-limit, max_value=limit, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # NaN compares false with both limits, so it would pass them.
        if not isfinite(degrees):
            self.fail("invalid")
        return degrees


class GeocodeQuerySerializer(SearchQuerySerializer):
    lat = DegreesField(limit=90, required=False, help_text="With lng, prefers nearby addresses.")
    lng = DegreesField(limit=180, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            raise serializers.ValidationError("Send both lat and lng, or neither.")
        return {
            "text": attrs["q"],
            "bias": (attrs["lat"], attrs["lng"]) if "lat" in attrs else None,
        }


class GeocodeResultSerializer(serializers.Serializer[GeocodeResult]):
    name = serializers.CharField()
    address = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    category = serializers.ChoiceField(Category.choices)
    place = PlaceSerializer(allow_null=True)
    token = serializers.CharField(
        allow_null=True, help_text="When place is null, send this to POST /places."
    )


class GeocodeResponseSerializer(serializers.Serializer[dict[str, Any]]):
    results = GeocodeResultSerializer(many=True)
    attribution = serializers.CharField()


class PlaceCreateSerializer(serializers.Serializer[None]):
    token = serializers.CharField(required=False)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    lat = DegreesField(limit=90, required=False)
    lng = DegreesField(limit=180, required=False)

    def validate_token(self, token: str) -> GeocodedPlace:
        try:
            return parse_token(token)
        except BadSignature as error:
            raise serializers.ValidationError("The token's signature is invalid.") from error

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if set(attrs) not in ({"token"}, {"name", "lat", "lng"}):
            raise serializers.ValidationError("Send either token, or name, lat and lng.")
        return attrs
