"""Spreadsheet imports: `prepare_*_import` reads a file into an `ImportBatch`, which is then saved."""
