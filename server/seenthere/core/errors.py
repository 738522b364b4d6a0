class DomainError(Exception):
    """A request that breaks a product rule. `error_responses` maps `code` to an HTTP status."""

    code: str
    detail: str

    def __init__(self, detail: str | None = None) -> None:
        if detail is not None:
            self.detail = detail
        super().__init__(self.detail)


class NotFoundError(DomainError):
    code = "not_found"
    detail = "The resource does not exist."


class ConflictError(DomainError):
    code = "conflict"
    detail = "The request conflicts with an existing resource."


class RateLimitError(DomainError):
    code = "throttled"

    def __init__(self, *, retry_after_seconds: int) -> None:
        self.retry_after_seconds = retry_after_seconds
        super().__init__(f"Rate limit exceeded. Retry after {retry_after_seconds} seconds.")
