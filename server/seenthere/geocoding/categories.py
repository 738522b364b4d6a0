from seenthere.catalog.models import Category

CATEGORY_BY_OSM_VALUE = {
    **dict.fromkeys(["restaurant", "fast_food", "food_court", "bar", "pub"], Category.FOOD),
    **dict.fromkeys(["cafe", "bakery", "ice_cream"], Category.CAFE),
    **dict.fromkeys(["hotel", "hostel", "motel", "guest_house", "camp_site"], Category.STAY),
    **dict.fromkeys(["park", "garden", "nature_reserve", "national_park"], Category.NATURE),
    **dict.fromkeys(["place_of_worship", "lighthouse", "tower"], Category.SIGHT),
    "marketplace": Category.SHOP,
}

CATEGORY_BY_OSM_KEY = {
    "historic": Category.SIGHT,
    "tourism": Category.SIGHT,
    "natural": Category.NATURE,
    "waterway": Category.NATURE,
    "shop": Category.SHOP,
}


def get_category(osm_key: str, osm_value: str) -> Category:
    """Map an OpenStreetMap tag, such as `amenity=cafe`, to a place category."""
    return CATEGORY_BY_OSM_VALUE.get(osm_value) or CATEGORY_BY_OSM_KEY.get(osm_key, Category.OTHER)
