from typing import NamedTuple

from django.core.validators import MaxValueValidator, MinValueValidator

LATITUDE_VALIDATORS = [MinValueValidator(-90), MaxValueValidator(90)]
LONGITUDE_VALIDATORS = [MinValueValidator(-180), MaxValueValidator(180)]


class BoundingBox(NamedTuple):
    """A rectangle in degrees. It crosses the date line when `west` is greater than `east`."""

    west: float
    south: float
    east: float
    north: float

    @property
    def crosses_date_line(self) -> bool:
        return self.west > self.east

    @property
    def area(self) -> float:
        width = self.east - self.west + (360 if self.crosses_date_line else 0)
        return width * (self.north - self.south)

    def contains_point(self, lat: float, lng: float) -> bool:
        if not self.south <= lat <= self.north:
            return False
        if self.crosses_date_line:
            return lng >= self.west or lng <= self.east
        return self.west <= lng <= self.east
