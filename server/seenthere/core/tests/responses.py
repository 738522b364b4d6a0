def get_error(response):
    """Return the status and the error code of a failed response."""
    return response.status_code, response.json()["code"]
