"""Chapter extraction from video descriptions. Pure: it needs no Django settings."""

from seenthere.catalog.chapters.names import is_intro_or_outro
from seenthere.catalog.chapters.parser import Chapter, parse_chapters

__all__ = ["Chapter", "is_intro_or_outro", "parse_chapters"]
