"""Assembles chapters from the timestamps of a description and the lines around them."""

from dataclasses import dataclass
from itertools import groupby, takewhile

from seenthere.catalog.chapters.addresses import extract_address, split_name_and_address
from seenthere.catalog.chapters.lines import contains_time
from seenthere.catalog.chapters.markers import Marker, find_markers
from seenthere.catalog.chapters.names import clean_name, is_attribution, remove_decoration
from seenthere.catalog.chapters.notations import standardize_times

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
    lines = standardize_times(lines)
    markers = find_markers(lines)
    marker_indexes = {marker.line_index for marker in markers}
    names_precede = _do_names_precede_times(markers, lines)
    address_by_name = _index_listed_addresses(lines, marker_indexes)

    chapters = []
    for marker in markers:
        details = _get_detail_lines(marker.line_index, lines, marker_indexes)
        title = marker.text
        if not clean_name(title):
            title_index = _find_title_index(marker.line_index, lines, -1 if names_precede else 1)
            if title_index is None:
                continue
            title = lines[title_index]
            details = _get_detail_lines(title_index, lines, marker_indexes) + details
        name, address = split_name_and_address(title)
        address = address or next(filter(None, map(extract_address, details)), "")
        if not is_attribution(name):
            address = address or address_by_name.get(name.casefold(), "")
            chapters.append(Chapter(marker.start_sec, name, address))
    return _merge_repeated_lists(chapters)


def _merge_repeated_lists(chapters: list[Chapter]) -> list[Chapter]:
    """Sort `chapters`. Of a time that several lists have, keep the entry with the most addresses.

    Creators repeat their list in another language, or with the details of each place.
    """
    entries_by_time: dict[int, list[list[Chapter]]] = {}
    for start_sec, entry in groupby(chapters, key=lambda chapter: chapter.start_sec):
        entries_by_time.setdefault(start_sec, []).append(list(dict.fromkeys(entry)))
    return [
        chapter
        for _, entries in sorted(entries_by_time.items())
        for chapter in max(entries, key=lambda entry: sum(bool(item.address) for item in entry))
    ]


def _index_listed_addresses(lines: list[str], marker_indexes: set[int]) -> dict[str, str]:
    """Key the addresses that are listed apart from the chapters by their case-folded name."""
    address_by_name = {}
    for index, line in enumerate(lines):
        if index in marker_indexes or not (address := extract_address(line)):
            continue
        name, address_after_name = split_name_and_address(line)
        if address_after_name:
            address_by_name[name.casefold()] = address_after_name
        elif index > 0:
            address_by_name[clean_name(lines[index - 1]).casefold()] = address
    return address_by_name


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
    above_count = sum(_has_title_in_block(index, lines, -1) for index in indexes)
    below_count = sum(_has_title_in_block(index, lines, 1) for index in indexes)
    return above_count > below_count


def _has_title_in_block(line_index: int, lines: list[str], step: int) -> bool:
    return _find_title_index(line_index, lines, step) is not None and lines[line_index + step] != ""


def _is_title(index: int, lines: list[str]) -> bool:
    if not 0 <= index < len(lines) or contains_time(lines[index]):
        return False
    name, _ = split_name_and_address(lines[index])
    return bool(name) and not extract_address(name)
