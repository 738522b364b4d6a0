from django.db import models


class Category(models.TextChoices):
    FOOD = "food", "Food"
    CAFE = "cafe", "Café"
    SIGHT = "sight", "Sight"
    STAY = "stay", "Stay"
    SHOP = "shop", "Shop"
    NATURE = "nature", "Nature"
    OTHER = "other", "Other"


class Mood(models.TextChoices):
    HEALING = "healing", "Healing"
    FOOD = "food", "Food"
    ACTIVITY = "activity", "Activity"
    CITY = "city", "City"
    NATURE = "nature", "Nature"
    ROMANTIC = "romantic", "Romantic"


class TripLength(models.TextChoices):
    DAY = "day", "Day trip"
    NIGHTS_1_2 = "n1_2", "1–2 nights"
    NIGHTS_3_4 = "n3_4", "3–4 nights"
    NIGHTS_5_PLUS = "n5plus", "5+ nights"


class PlaceSource(models.TextChoices):
    EDITOR = "editor", "Editor"
    GEOCODER = "geocoder", "Address search"
    PIN = "pin", "Dropped pin"
