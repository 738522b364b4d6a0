from dataclasses import dataclass


class SpreadsheetError(Exception):
    """The file as a whole cannot be imported. The message is shown to the editor."""


class MissingColumnsError(SpreadsheetError):
    def __init__(self, missing_names: list[str], headers: list[str]) -> None:
        super().__init__(
            f"No column was recognised for: {', '.join(missing_names)}. "
            f"The file’s headers are: {', '.join(headers)}."
        )
        self.missing_names = missing_names


@dataclass(frozen=True, slots=True)
class RowError:
    row_number: int
    header: str
    message: str

    def __str__(self) -> str:
        return f"Row {self.row_number}, column {self.header}: {self.message}"
