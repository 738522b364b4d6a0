"""The editor console: the Django admin, and the pages that it lacks."""
