def fetch_all_results(client, url):
    """Follow `next` from `url` and return the results of every page."""
    results = []
    while url:
        page = client.get(url).json()
        results += page["results"]
        url = page["next"]
    return results
