"""Words that mark a time as something other than a chapter."""

import re

CLOCK_PREFIX = re.compile(
    r"(?:\b[ap]\.?m\.?|오전|오후|午前|午後|上午|下午|早上|晚上|[0-9]{4}(?:[-./][0-9]{1,2}){2}) ?$",
    re.IGNORECASE,
)
CLOCK_SUFFIX = re.compile(
    r" ?(?:[ap]\.?m|[AP]\.?M|Uhr|[KJEP]ST|CET|GMT|UTC)(?![A-Za-z])|[発着](?:の|\b)"
)
# These also occur in chapter names, so they only cast doubt.
SCHEDULE_TERM = re.compile(
    r"\b(?:hours?|open(?:s|ing times?)?|clos(?:e[sd]?|ing)|daily|every ?day|week(?:day|end)s?"
    r"|break ?time|last order|l\.?o|check[ -]?(?:in|out)|lunch|dinner|depart(?:s|ure)"
    r"|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:days?)?)\b"
    r"|영업|운영|(?:이용|관람|입장|휴게|준비) ?시간|기간|매일|매주|평일|주말|휴무|요일|오픈|마감"
    r"|브레이크|라스트 ?오더|체크 ?(?:인|아웃)|입실|퇴실|첫차|막차|[0-9]월 ?[0-9]{1,2}일"
    r"|\b[월화수목금토일月火水木金土日]\b"
    r"|営業|開店|閉店|開場|開演|定休|毎日|毎週|平日|土日|曜|ランチ|ディナー|チェック(?:イン|アウト)"
    r"|营业|營業|[开開]放|每[天日周週]|[周週][一二三四五六日]|星期"
    r"|[0-9]{4}[-./][0-9]{1,2}[-./][0-9]|\b[0-9]{1,2}/[0-9]{1,2}\b",
    re.IGNORECASE,
)
HOURS_HEADING = re.compile(
    r"(?:\bhours|\bopening times?|(?:영업|운영|이용|관람) ?시간|시간표"
    r"|営業時間|营业时间|營業時間)\W*$",
    re.IGNORECASE,
)
TIMETABLE_HEADING = re.compile(
    r"(?:itinerary|schedule|timetable|일정표|スケジュール|行程表)\W*$", re.IGNORECASE
)
OPENING_HOURS_TERM = re.compile(
    r"(?:opening |business )?hours|last order|l\.?o\.?"
    r"|(?:영업|운영) ?시간|라스트 ?오더|브레이크 ?타임|営業時間",
    re.IGNORECASE,
)
CREDITS_HEADING = re.compile(
    r"\W*(?:\w+ )?(?:출처|credits?|bgm|music|songs|tracklist|(?:배경 ?)?음악|使用楽?曲"
    r"|(?:背景)?音[楽乐樂])(?: ?(?:정보|list|info|used))?(?: in this video)?\W*",
    re.IGNORECASE,
)
