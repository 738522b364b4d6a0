"""Holds an uploaded file between its preview and its import, in the cache that processes share."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from django.core.cache import cache
from django.http import HttpRequest

from seenthere.catalog.importing.header import Header

UPLOAD_TIMEOUT_SECONDS = 60 * 60


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: bytes
    header: Header


def store_upload(request: HttpRequest, upload: Upload) -> UUID:
    upload_id = uuid4()
    cache.set(_build_key(request, upload_id), upload, UPLOAD_TIMEOUT_SECONDS)
    return upload_id


def get_upload(request: HttpRequest, upload_id: UUID) -> Upload | None:
    upload: Upload | None = cache.get(_build_key(request, upload_id))
    return upload


def delete_upload(request: HttpRequest, upload_id: UUID) -> None:
    cache.delete(_build_key(request, upload_id))


def _build_key(request: HttpRequest, upload_id: UUID) -> str:
    return f"upload:{request.user.pk}:{upload_id}"
