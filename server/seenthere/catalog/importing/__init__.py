"""Spreadsheet imports. A file is read into an `ImportBatch`, which is previewed or saved."""
