import json

from seenthere.catalog.tests.stub_server import StubServer


def build_feature(*, lat=35.115, lng=129.041, **properties):
    return {"geometry": {"type": "Point", "coordinates": [lng, lat]}, "properties": properties}


class FakePhoton(StubServer):
    def __init__(self):
        super().__init__()
        self.set_features()

    def set_features(self, *features):
        self.set_response(200, json.dumps({"type": "FeatureCollection", "features": features}))
