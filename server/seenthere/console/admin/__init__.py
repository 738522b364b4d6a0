from seenthere.console.admin import accounts, articles, places, regions, spots, videos

__all__ = ["accounts", "articles", "places", "regions", "spots", "videos"]
