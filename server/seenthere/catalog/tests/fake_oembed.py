import json

from seenthere.catalog.tests.stub_server import StubServer

METADATA = {
    "title": "Jeju by bus",
    "author_name": "Window Seat",
    "thumbnail_url": "https://images.example.com/bus.jpg",
}


def start_fake_oembed(settings):
    """Point `OEMBED_URL` at a loopback server that answers with `METADATA`."""
    server = StubServer()
    server.set_response(200, json.dumps(METADATA))
    settings.OEMBED_URL = server.url
    return server
