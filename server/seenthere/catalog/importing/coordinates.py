from collections.abc import Collection

from seenthere.catalog.models import Region
from seenthere.catalog.selectors import find_region_at


def describe_coordinate_error(lat: float, lng: float, regions: Collection[Region]) -> str | None:
    """Return what is wrong with a pair of degrees that is expected in one of `regions`."""
    if lat == lng == 0:
        return "The coordinates are 0, 0, which stands for an unknown position."
    if abs(lat) > 90 and abs(lng) > 90:
        return f"{lat} is not a latitude in degrees, which lies between -90 and 90."
    if abs(lat) > 90 or (
        find_region_at(regions, lng, lat) and not find_region_at(regions, lat, lng)
    ):
        return f"Latitude {lat} and longitude {lng} look swapped."
    return None
