"""The spreadsheet imports as console pages: upload, preview, import."""
