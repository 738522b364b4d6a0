import pytest

from seenthere.catalog.selectors import find_region_at
from seenthere.catalog.tests.factories import RegionFactory

PROVINCE = RegionFactory.build(west=127, south=37, east=130, north=39)
CITY = RegionFactory.build(west=128.5, south=38.1, east=128.7, north=38.3)
FIJI = RegionFactory.build(west=176, south=-20, east=-178, north=-15)


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (38.2, 128.6, CITY),
        (37.5, 128, PROVINCE),
        (-17, 179, FIJI),
        (-17, -179, FIJI),
        (-17, 0, None),
    ],
)
def test_point_belongs_to_the_smallest_region_that_contains_it(lat, lng, expected):
    assert find_region_at([PROVINCE, CITY, FIJI], lat, lng) == expected
