"""Name matching that ignores case, spacing, punctuation, accents and Unicode form."""

import unicodedata
from typing import Any

from django.db import models
from django.db.models import Q

MAX_QUERY_LENGTH = 200
# Bounds the prefix pattern, whose size is quadratic in this length.
MAX_PREFIX_LENGTH = 24
TRIGRAM_LENGTH = 3


def normalize_name(text: str) -> str:
    """Return the letters and digits of `text`, case-folded and decomposed.

    Decomposition splits Hangul into jamo, so a half-typed syllable ("제ㅈ") matches "제주".
    """
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(character for character in decomposed if character.isalnum())


def build_search_text(names: list[str]) -> str:
    """Return the normalized `names`, with a space on both sides of each."""
    return f" {' '.join(normalize_name(name) for name in names if name)} "


def build_name_filter(text: str) -> Q:
    """Match rows whose `search_text` contains `text`; text without letters or digits matches none.

    A shorter text than a trigram matches only the start of a name, which the index can serve.
    """
    key = normalize_name(text)
    if not key:
        return Q(pk__in=[])
    return Q(search_text__contains=key if len(key) >= TRIGRAM_LENGTH else f" {key}")


def build_name_prefix_filter(text: str) -> Q:
    """Match rows with a whole name that `text` starts with, as "Jeju Island" does with "Jeju"."""
    key = normalize_name(text)[:MAX_PREFIX_LENGTH]
    prefixes = [key[:length] for length in range(TRIGRAM_LENGTH, len(key))]
    if not prefixes:
        return Q(pk__in=[])
    return Q(search_text__regex=f" ({'|'.join(prefixes)}) ")


class SearchTextField(models.TextField[str, str]):
    """Stores the search text of the model's `get_search_names()`.

    Like `auto_now`, it is set by `save()` and `bulk_create()`, but not by `update()`.
    """

    def pre_save(self, model_instance: Any, add: bool) -> str:
        search_text = build_search_text(model_instance.get_search_names())
        setattr(model_instance, self.attname, search_text)
        return search_text
