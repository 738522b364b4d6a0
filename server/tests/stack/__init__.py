"""The production processes and their backing services, run privately for tests."""
