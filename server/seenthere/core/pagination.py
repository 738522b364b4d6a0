from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

CURSOR_PARAMETER = "cursor"


class CursorPagination(BasePagination):
    """Forward-only pages shaped `{next, results}`. Subclass it to set `ordering` or `page_size`.

    The cursor holds the last row's `ordering` value and primary key. DRF's own class steps
    through tied values by an offset that stops at 1,000, and most videos tie on popularity.
    """

    ordering = "-created_at"
    page_size = 20
    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        queryset = queryset.order_by(self.ordering, "-pk" if self._is_descending else "pk")
        if cursor := request.query_params.get(CURSOR_PARAMETER):
            queryset = self._filter_after_cursor(queryset, cursor)
        rows = list(queryset[: self.page_size + 1])
        page = rows[: self.page_size]
        if len(rows) > self.page_size:
            self.next_url = replace_query_param(
                request.build_absolute_uri(), CURSOR_PARAMETER, self._create_cursor(page[-1])
            )
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"next": self.next_url, "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {
                "next": {"type": "string", "format": "uri", "nullable": True},
                "results": schema,
            },
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [
            {
                "name": CURSOR_PARAMETER,
                "in": "query",
                "description": "The cursor in the previous page's `next` URL.",
                "schema": {"type": "string"},
            }
        ]

    @property
    def _is_descending(self) -> bool:
        return self.ordering.startswith("-")

    @property
    def _field_name(self) -> str:
        return self.ordering.removeprefix("-")

    @property
    def _signer(self) -> signing.Signer:
        """A valid signature guarantees that the cursor's values suit the `ordering` field."""
        return signing.Signer(salt=f"cursor{self.ordering}")

    def _create_cursor(self, row: Any) -> str:
        return self._signer.sign_object([str(getattr(row, self._field_name)), str(row.pk)])

    def _filter_after_cursor(self, queryset: QuerySet[Any], cursor: str) -> QuerySet[Any]:
        try:
            value, pk = self._signer.unsign_object(cursor)
        except signing.BadSignature as error:
            raise ValidationError({CURSOR_PARAMETER: "The cursor is invalid."}) from error
        after = "lt" if self._is_descending else "gt"
        return queryset.filter(
            Q((f"{self._field_name}__{after}e", value)),
            Q((f"{self._field_name}__{after}", value)) | Q((f"pk__{after}", pk)),
        )
