from collections.abc import Iterable, Sequence
from statistics import median_low

from seenthere.catalog.models import Region
from seenthere.catalog.search import normalize_name

MARGIN_DEGREES = 0.05
# A trip to Tokyo often starts at a café in Incheon airport, which must not stretch the region.
MAX_RADIUS_DEGREES = 1


def index_regions_by_name(regions: Iterable[Region]) -> dict[str, Region]:
    """Key `regions` by normalized alias and name. A name wins over another region's alias."""
    regions = list(regions)
    by_alias = {normalize_name(alias): region for region in regions for alias in region.aliases}
    return by_alias | {normalize_name(region.name): region for region in regions}


def build_region(name: str, points: Sequence[tuple[float, float]], popularity_rank: int) -> Region:
    """Return an unsaved region that surrounds `points`, each a latitude and a longitude."""
    centre_lng = median_low(lng for _, lng in points)
    centre_lat = median_low(lat for lat, lng in points if _is_near(lng - centre_lng))
    offsets = [(lat - centre_lat, _wrap_longitude(lng - centre_lng)) for lat, lng in points]
    lat_offsets, lng_offsets = zip(
        *(offset for offset in offsets if all(map(_is_near, offset))), strict=True
    )
    return Region(
        name=name,
        lat=centre_lat,
        lng=centre_lng,
        west=_wrap_longitude(centre_lng + min(lng_offsets) - MARGIN_DEGREES),
        south=round(max(centre_lat + min(lat_offsets) - MARGIN_DEGREES, -90), 6),
        east=_wrap_longitude(centre_lng + max(lng_offsets) + MARGIN_DEGREES),
        north=round(min(centre_lat + max(lat_offsets) + MARGIN_DEGREES, 90), 6),
        popularity_rank=popularity_rank,
    )


def _is_near(offset_degrees: float) -> bool:
    return abs(_wrap_longitude(offset_degrees)) <= MAX_RADIUS_DEGREES


def _wrap_longitude(degrees: float) -> float:
    return round((degrees + 180) % 360 - 180, 6)
