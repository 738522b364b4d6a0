"""Postprocessing hooks for the OpenAPI document."""

from typing import Any

from seenthere.core.error_responses import STATUS_BY_ERROR_CODE

ERROR_SCHEMAS = {
    "Error": {
        "type": "object",
        "properties": {
            "code": {"$ref": "#/components/schemas/ErrorCode"},
            "detail": {"type": "string"},
            "fields": {
                "type": "object",
                "additionalProperties": {"type": "array", "items": {"type": "string"}},
            },
        },
        "required": ["code", "detail"],
    },
    "ErrorCode": {"type": "string", "enum": list(STATUS_BY_ERROR_CODE)},
}

ERROR_RESPONSE = {
    "description": "The request failed; `code` gives the reason.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def require_response_fields(result: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
    """Mark every response field as required, including those that are optional in requests."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result


def add_error_responses(result: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
    result["components"]["schemas"].update(ERROR_SCHEMAS)
    result["components"]["responses"] = {"Error": ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
