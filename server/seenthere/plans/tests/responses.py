def get_item_values(response, field):
    """Return `field` of each item of the plan in `response`."""
    return [item[field] for item in response.json()["items"]]
