import pytest
from django.core.management import CommandError

from seenthere.catalog.models import Place, PlaceSource
from seenthere.catalog.tests.factories import PlaceFactory, RegionFactory
from seenthere.catalog.tests.spreadsheets import build_csv, run_import_command

HEADER = ["name", "lat", "lng"]
UDO = ["Udo Lighthouse", 33.4925, 126.9658]


@pytest.fixture
def import_places(db, tmp_path):
    return lambda rows, *arguments: run_import_command(
        "import_places", tmp_path, build_csv(rows), *arguments
    )


def test_assigns_the_region_whose_bounding_box_has_the_place(import_places):
    jeju = RegionFactory()

    import_places([HEADER, UDO, ["Namsan", 37.55, 126.99]])

    regions = dict(Place.objects.values_list("name", "region"))
    assert regions == {"Udo Lighthouse": jeju.pk, "Namsan": None}


def test_applies_the_region_and_category_options(import_places):
    busan = RegionFactory(aliases=["부산"], south=35, north=36)

    import_places([HEADER, UDO], "--region", "부산", "--category", "sight")

    assert Place.objects.values_list("region", "category").get() == (busan.pk, "sight")


def test_lists_the_regions_for_an_unknown_region_option(import_places):
    RegionFactory(name="Jeju")

    with pytest.raises(CommandError, match="Regions: Jeju"):
        import_places([HEADER, UDO], "--region", "Atlantis")


@pytest.mark.parametrize(
    ("cell", "expected"), [("Café", "cafe"), ("숙박", "stay"), ("A05", "other"), ("", "other")]
)
def test_reads_a_category_column(import_places, cell, expected):
    import_places([[*HEADER, "category"], [*UDO, cell]])

    assert Place.objects.get().category == expected


@pytest.mark.parametrize("field_name", ["name", "local_name"])
def test_reuses_a_nearby_place_of_the_same_name(import_places, field_name):
    PlaceFactory(lat=33.4929, lng=126.9656, **{field_name: "UDO light-house"})

    assert import_places([HEADER, UDO]) == "Nothing was added. Reused a place for 1 row.\n"


@pytest.mark.parametrize(
    "difference", [{"lat": 33.4955}, {"name": "Udo Peanut Café"}, {"source": PlaceSource.PIN}]
)
def test_does_not_reuse_a_distant_differently_named_or_private_place(import_places, difference):
    PlaceFactory(**dict(zip(HEADER, UDO, strict=True)) | difference)

    assert import_places([HEADER, UDO]) == "Added 1 place.\n"


def test_adds_a_repeated_row_once(import_places):
    import_places([HEADER, UDO, UDO])

    assert Place.objects.count() == 1


def test_writes_nothing_when_a_row_is_invalid(import_places):
    with pytest.raises(CommandError, match="Row 3, column lng"):
        import_places([HEADER, UDO, ["Namsan", 37.55, ""]])

    assert not Place.objects.exists()


def test_skips_invalid_rows_on_request(import_places):
    output = import_places([HEADER, UDO, ["Namsan", 37.55, ""]], "--skip-invalid")

    assert output.splitlines() == [
        "Row 3, column lng: The cell is empty.",
        "Added 1 place. Skipped 1 invalid row.",
    ]


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (126.9, 33.4, "swapped"),
        (2.35, 48.85, "swapped"),
        (126.9, 126.9, "not a latitude"),
        (0, 0, "unknown position"),
    ],
)
def test_names_the_fault_of_implausible_coordinates(import_places, lat, lng, expected):
    RegionFactory(name="Paris", west=2.2, south=48.8, east=2.5, north=48.9)

    with pytest.raises(CommandError, match=expected):
        import_places([HEADER, ["Somewhere", lat, lng]])


def test_lists_the_headers_when_a_column_is_not_recognised(import_places):
    with pytest.raises(CommandError, match=r"headers are: Wo, lat, lng.*--column name=HEADER"):
        import_places([["Wo", "lat", "lng"], UDO])


def test_reads_the_header_that_the_column_option_names(import_places):
    import_places([["Wo", "lat", "lng", "name"], [*UDO, "Kim"]], "--column", "name=Wo")

    assert Place.objects.get().name == "Udo Lighthouse"


def test_refuses_an_unknown_name_in_the_column_option(import_places):
    with pytest.raises(CommandError, match="NAME is one of name, lat, lng"):
        import_places([HEADER, UDO], "--column", "height=lat")
