"""Assembles chapters from the timestamps of a description and the lines around them."""

from dataclasses import dataclass
from itertools import takewhile

from seenthere.catalog.chapters.addresses import extract_address, split_name_and_address
from seenthere.catalog.chapters.markers import Marker, contains_time, find_markers
from seenthere.catalog.chapters.names import clean_name, is_attribution, remove_decoration

MAX_DETAIL_LINE_COUNT = 5


@dataclass(frozen=True)
class Chapter:
    start_sec: int
    name: str
    address: str = ""


def parse_chapters(description: str) -> list[Chapter]:
    """Return the chapters that `description` lists, ordered by `start_sec`."""
    # A line that held only a link or emoji keeps a placeholder, since a blank line ends a block.
    lines = [line.strip() and (remove_decoration(line) or "-") for line in description.splitlines()]
    markers = find_markers(lines)
    marker_indexes = {marker.line_index for marker in markers}
    names_precede = _do_names_precede_times(markers, lines)

    chapters = []
    for marker in markers:
        details = _get_detail_lines(marker.line_index, lines, marker_indexes)
        title = marker.text
        if not clean_name(title):
            title_index = _find_title_index(marker.line_index, lines, -1 if names_precede else 1)
            if title_index is None:
                continue
            title = lines[title_index]
            details = _get_detail_lines(max(title_index, marker.line_index), lines, marker_indexes)
        name, address = split_name_and_address(title)
        address = address or next(filter(None, map(extract_address, details)), "")
        if not is_attribution(name):
            chapters.append(Chapter(marker.start_sec, name, address))
    return sorted(dict.fromkeys(chapters), key=lambda chapter: chapter.start_sec)


def _get_detail_lines(line_index: int, lines: list[str], marker_indexes: set[int]) -> list[str]:
    """Return the lines after `line_index`, up to the next blank line or chapter."""
    is_double_spaced = line_index + 4 in marker_indexes and not lines[line_index + 1]
    if is_double_spaced and line_index + 2 not in marker_indexes:
        return [lines[line_index + 2]]
    indexes = range(line_index + 1, min(line_index + 1 + MAX_DETAIL_LINE_COUNT, len(lines)))
    block = takewhile(lambda index: lines[index] and index not in marker_indexes, indexes)
    return [lines[index] for index in block]


def _find_title_index(line_index: int, lines: list[str], step: int) -> int | None:
    """Return the nearest line in direction `step` that can name a time alone on its line."""
    for index in (line_index + step, line_index + 2 * step):
        if not 0 <= index < len(lines) or contains_time(lines[index]):
            return None
        if _is_title(index, lines):
            return index
    return None


def _do_names_precede_times(markers: list[Marker], lines: list[str]) -> bool:
    """Decide once for the whole list, because a line between two times could name either."""
    indexes = [marker.line_index for marker in markers if not clean_name(marker.text)]
    above_count = sum(_is_title(index - 1, lines) for index in indexes)
    below_count = sum(_is_title(index + 1, lines) for index in indexes)
    return above_count > below_count


def _is_title(index: int, lines: list[str]) -> bool:
    if not 0 <= index < len(lines) or contains_time(lines[index]):
        return False
    name, _ = split_name_and_address(lines[index])
    return bool(name) and not extract_address(name)
