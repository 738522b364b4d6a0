"""Recognition of street addresses in Korean, Japanese, Chinese and Latin script."""

import re

from seenthere.catalog.chapters.names import TRAILING_HOURS, clean_name, strip_punctuation

ADDRESS_LABEL = re.compile(
    r"(?:^[\W_]*(?:address|주소|住所|所在地|地址)\b"
    r"|\b(?:address|addr|add|location|주소|위치|住所|所在地|場所|地址) ?[:\]】]"
    r"|^\W*(?:location|위치) -)",
    re.IGNORECASE,
)
KOREAN_PROVINCE = (
    r"(?:서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|충[북남]|전[북남]|경[북남]"
    r"|(?:충청|전라|경상)[북남])(?:특별자치|특별|광역)?[시도]?"
)
STREET_ADDRESS = re.compile(
    rf"\b(?:{KOREAN_PROVINCE}|[가-힣]{{1,5}}[시군구읍]) (?:[가-힣]{{1,6}}[시군구읍면] ){{0,3}}"
    r"[가-힣0-9.]{1,15}[로길동리가] ?산? ?[0-9]"
    r"|〒 ?[0-9]{3}"
    r"|(?:東京都|北海道|(?:京都|大阪)府|[一-鿿]{2,3}[県省市])\w{1,10}[市区區町村郡路街]\w{0,15}[0-9]"
    r"|\b[一-鿿]{1,4}区\w{1,10}[0-9](?:[-−][0-9]|丁目)|\b[一-鿿]{2,12}[路街道]\w{0,8}[0-9][号號](?![線线])"
    r"|\b[0-9]{1,5}[a-z]?(?:[-/][0-9]{1,4}){0,2},? (?:[a-z0-9'.-]{1,20},? ){0,4}"
    r"(?:(?<=[a-z.] )(?:street|st|road|rd|avenue|ave|boulevard|blvd|lane|drive|quay)"
    r"\b(?=\.?(?:,|\)|$| [0-9#]))"
    r"|(?:rue|jalan|soi|chome|prefecture)\b|[a-z0-9]{1,20}-(?:ro|daero|gil|gu|ku|cho|chome)\b)",
    re.IGNORECASE,
)
# A line such as "Via Roma 12, 00184 Roma": several parts, one of which holds a postal code.
POSTAL_ADDRESS = re.compile(r", [^,]{0,40}\b(?:[0-9]{5,6}|[0-9]{3}-[0-9]{4})(?:$|[,)]| [A-Z][a-z])")
# Too vague to find inside a title: "경주 포석로 1080", "13 Lò Đúc, Hai Bà Trưng, Hà Nội".
WHOLE_LINE_ADDRESS = re.compile(
    r"[가-힣]{2,4} [가-힣0-9]{2,12}[로길] ?[0-9]{1,4}(?:-[0-9]{1,3})?"
    r"|[0-9]{1,5}[A-Za-z]? [A-ZĐ][^,]{1,40}(?:, [A-ZĐ][^,]{1,40}){2,4}"
)
TRAILING_PHONE_NUMBER = re.compile(
    r"[ /|,(]{1,4}(?:(?:tel|전화|電話)\W*)?"
    r"(?:\+[0-9]{1,3}[- ]|0)[0-9]{1,3}-[0-9]{3,4}-[0-9]{4}\b.*",
    re.IGNORECASE,
)
TRAILING_PARENTHESES = re.compile(r"\([^()]+\)\s*$")


def extract_address(line: str) -> str:
    """Return the address that `line` states, or "" if it states something else."""
    line = TRAILING_HOURS.sub("", TRAILING_PHONE_NUMBER.sub("", line))
    if label := ADDRESS_LABEL.search(line):
        return strip_punctuation(line[label.end() :])
    text = strip_punctuation(line)
    has_address = STREET_ADDRESS.search(line) or POSTAL_ADDRESS.search(line)
    return text if has_address or WHOLE_LINE_ADDRESS.fullmatch(text) else ""


def split_name_and_address(text: str) -> tuple[str, str]:
    """Split a chapter's title such as `Name (address)`. The address is "" if there is none."""
    match = ADDRESS_LABEL.search(text) or STREET_ADDRESS.search(text)
    if not match and POSTAL_ADDRESS.search(text):
        match = TRAILING_PARENTHESES.search(text)
    if match and (name := clean_name(text[: match.start()])):
        return name, extract_address(text[match.start() :])
    return clean_name(TRAILING_HOURS.sub("", text)) or clean_name(text), ""
