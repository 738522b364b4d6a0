"""The columns of each file format, with the English and Korean headers that denote them."""

from dataclasses import replace

from seenthere.catalog.importing import cells, coordinates, dates
from seenthere.catalog.importing.header import Column
from seenthere.catalog.models import Place, Region, Video
from seenthere.catalog.youtube import parse_video_id

PLACE_NAME_HEADERS = """
    place_name name place spot_name poi_name venue_name business_name restaurant_name store_name
    shop_name site_name attraction_name location_name name_en english_name
    spot venue restaurant attraction
    장소명 장소이름 관광지명 명소명 여행지명 상호명 업소명 업체명 식당명 음식점명 가게명 가게이름
    매장명 카페명 시설명 사업장명 명칭 이름 상호 콘텐츠명 장소
    맛집명 맛집이름 식당이름 숙소명 호텔명 점포명 가맹점명 관광명소명 명소 관광지 시장명 공원명
    해수욕장명 박물관명 야영장명 야영(캠핑)장명 휴양림명 축제명 poi_nm fclty_nm rstr_nm trrsrt_nm
"""
COORDINATE_PAIR_HEADERS = "coordinates coords lat_lng lat_long lat_lon gps wkt 좌표 위경도 위도경도"

LATITUDE = Column(
    "lat",
    "Latitude",
    coordinates.parse_latitude,
    f"latitude 위도 mapy gpsy y_coord y좌표 좌표y 좌표정보y y {COORDINATE_PAIR_HEADERS}",
    header_pattern=r"위도|latitude|(?<![a-z])lat(?![a-z])|_la$",
)
LONGITUDE = Column(
    "lng",
    "Longitude",
    coordinates.parse_longitude,
    f"longitude lon long 경도 mapx gpsx x_coord x좌표 좌표x 좌표정보x x {COORDINATE_PAIR_HEADERS}",
    header_pattern=r"경도|longitude|(?<![a-z])(?:lng|lon)(?![a-z])|_lo(?:ng)?$",
)
ADDRESS = Column(
    "address",
    "Address",
    cells.build_text_parser(Place, "address"),
    """
    full_address formatted_address road_address street_address addr addr1 address1
    주소 도로명주소 소재지도로명주소 도로명전체주소 소재지 소재지주소 지번주소 소재지지번주소
    소재지전체주소 rdnmadr lnmadr road_address_name address_name
    """,
    is_required=False,
)
LOCAL_NAME = Column(
    "local_name",
    "Local name",
    cells.build_text_parser(Place, "local_name"),
    "native_name korean_name name_ko 현지명 현지이름 한글명",
    is_required=False,
)
CATEGORY = Column(
    "category",
    "Category",
    cells.parse_category,
    "place_category 카테고리 분류 종류",
    is_required=False,
)

PLACE_COLUMNS = (
    Column(
        "name", "Name", cells.build_text_parser(Place, "name"), f"{PLACE_NAME_HEADERS} title 제목"
    ),
    LATITUDE,
    LONGITUDE,
    ADDRESS,
    LOCAL_NAME,
    replace(CATEGORY, parse=cells.guess_category),
)

CATALOG_COLUMNS = (
    Column(
        "video_url",
        "Video link",
        parse_video_id,
        """
        video_link youtube_url youtube_link video_id url link video youtube
        영상url 영상링크 영상주소 유튜브링크 유튜브url 링크 영상
        """,
    ),
    Column("title", "Title", cells.build_text_parser(Video, "title"), "video_title 영상제목 제목"),
    Column(
        "creator_name",
        "Creator",
        cells.build_text_parser(Video, "creator_name"),
        "creator channel_name channel youtuber author 크리에이터 채널명 채널 유튜버 제작자",
    ),
    Column(
        "published_at",
        "Publication date",
        dates.parse_date_readings,
        "published published_date publish_date upload_date date 게시일 업로드일 공개일 날짜",
    ),
    Column(
        "region",
        "Region",
        cells.build_text_parser(Region, "name"),
        "region_name destination city 지역 지역명 도시",
    ),
    Column(
        "trip_length", "Trip length", cells.parse_trip_length, "length 여행일정 여행기간 기간 일정"
    ),
    Column("moods", "Moods", cells.parse_moods, "mood 무드 분위기 테마"),
    Column(
        "start_time",
        "Start time",
        cells.parse_start_time,
        "timestamp start time 시작시간 시작시각 타임스탬프 타임라인 시간",
    ),
    Column("place_name", "Place name", cells.build_text_parser(Place, "name"), PLACE_NAME_HEADERS),
    LATITUDE,
    LONGITUDE,
    ADDRESS,
    LOCAL_NAME,
    CATEGORY,
)
