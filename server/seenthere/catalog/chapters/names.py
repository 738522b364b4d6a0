"""Cleaning and classification of chapter names."""

import re
import unicodedata

URL = re.compile(r"(?:https?://|www\.)[^\s)\]]+")
KEYCAP = re.compile("[0-9#*]\ufe0f?\u20e3")
# NFKC would turn standalone Hangul letters such as "ㅋ" into conjoining ones.
FOLDABLE_TEXT = re.compile("[^\u3131-\u318e]+")
VARIATION_SELECTOR = re.compile("[\ufe00-\ufe0f]")
# Symbols (emoji, box drawing), skin tones, controls, joiners, private use and newer emoji.
DECORATION_CATEGORIES = {"So", "Sk", "Cc", "Cf", "Co", "Cn", "Cs"}
SEPARATORS = " -‐–—―−~〜:;|/\\·•‣・*,=_→⇒»›▷◁◀▸※ㆍㅣㅡ\u3164"
BRACKET_PAIRS = ("()", "[]", "{}", "<>", "【】", "「」", "『』", "〈〉", "《》", "〔〕")
EMPTY_BRACKETS = re.compile(
    "|".join(rf"{re.escape(pair[0])}[\s,/&]*{re.escape(pair[1])}" for pair in BRACKET_PAIRS)
)
DOT_LEADER = re.compile(r"^ ?\.{2,}| \.{2,}\s*$|(?<!\.)\.{4,}\s*$")
TRAILING_HASHTAGS = re.compile(r"^([^#\w]*\w[^#]*)(?: #\w+){2,}\s*$")
HASHTAG_SIGN = re.compile(r"(?<!\S)#(?=[^\W\d])")
TRAILING_HOURS = re.compile(
    r" ?\([^()]*[0-9]:[0-9]{2}[^()]*\)\s*$"
    r"| (?:매일 |daily )?[0-9]{1,2}:[0-9]{2} ?[-–~〜] ?[0-9]{1,2}:[0-9]{2}\s*$"
)
LIST_NUMBER = re.compile(r"^(?:[0-9]{1,2}[.)](?![0-9])|[(\[][0-9]{1,2}[)\]]|#[0-9]{1,2}\b\.?|\.\s)")
NAME_LABEL = re.compile(
    r"^(?:(?:shop|store|restaurant) name\b|店名|店舗名|상호명"
    r"|(?:name|place|상호|장소|가게명?|식당명?) ?:)",
    re.IGNORECASE,
)
ATTRIBUTION = re.compile(r"(?:\w+ )?(?:출처|出典)\b|(?:source|credit|bgm|music) ?:", re.IGNORECASE)
INTRO_OR_OUTRO = re.compile(
    r"\b(?:intro(?:duction)?|outro|prologue|epilogue|preview|teaser|trailer|recap|bloopers"
    r"|credits|conclusion|final thoughts|wrap[ -]?up|next episode|thanks for watching"
    r"|coming up|subscribe|sponsor(?:ed)?|end ?(?:screen|card))\b"
    r"|^(?:opening|ending) [&+/]|^(?:good)?bye\W*$|^(?:인사말?|개요|요약)$|마치며|들어가며|구독"
    r"|挨拶|最後に$|ハイライト|预告|預告|精[华華]$|花絮"
    r"|^(?:the )?(?:opening|ending|closing|start|end|op|ed|highlights?|summary|시작|끝|프리뷰)\W*$"
    r"|인트로|아웃트로|아우트로|오프닝|엔딩|클로징|프롤로그|에필로그|하이라이트|미리 ?보기"
    r"|예고편|\b예고\b|마무리|총평|쿠키 ?영상|집에 ?가자"
    r"|オープニング|エンディング|イントロ|プロローグ|エピローグ|ダイジェスト|はじめに|おわりに|まとめ"
    r"|予告|片头|片頭|片尾|开场|開場|前言|结尾|結尾|结语|結語|总结|總結",
    re.IGNORECASE,
)


def remove_decoration(line: str) -> str:
    """Fold full-width characters, and replace emoji, links and runs of spaces with one space."""
    text = VARIATION_SELECTOR.sub("", KEYCAP.sub(" ", line))
    text = "".join(" " if _is_decoration(character) else character for character in text)
    text = FOLDABLE_TEXT.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return " ".join(URL.sub(" ", text).split())


def strip_punctuation(text: str) -> str:
    """Remove the separators and brackets that enclosed `text` or the timestamp next to it."""
    stripped = " ".join(EMPTY_BRACKETS.sub(" ", text).split()).strip(SEPARATORS)
    for opening, closing in map(tuple, BRACKET_PAIRS):
        stripped = stripped.lstrip(closing + SEPARATORS).rstrip(opening + SEPARATORS)
        if stripped.startswith(opening) and closing not in stripped[:-1]:
            stripped = stripped[1:]
        if opening not in stripped:
            stripped = stripped.removesuffix(closing)
    return stripped.strip(SEPARATORS)


def clean_name(text: str) -> str:
    text = HASHTAG_SIGN.sub("", TRAILING_HASHTAGS.sub(r"\1", DOT_LEADER.sub("", text)))
    name = strip_punctuation(LIST_NUMBER.sub("", text.lstrip(SEPARATORS)))
    name = strip_punctuation(NAME_LABEL.sub("", LIST_NUMBER.sub("", name)))
    return name if any(character.isalnum() for character in name) else ""


def is_attribution(name: str) -> bool:
    return ATTRIBUTION.match(name) is not None


def is_intro_or_outro(name: str) -> bool:
    return INTRO_OR_OUTRO.search(name) is not None


def _is_decoration(character: str) -> bool:
    is_circled_number = "①" <= character <= "⓿" or "❶" <= character <= "➓"
    is_symbol = unicodedata.category(character) in DECORATION_CATEGORIES
    return is_circled_number or (is_symbol and character not in "〒°")
