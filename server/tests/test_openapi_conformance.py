"""Sends valid and invalid requests that Schemathesis generates from `openapi.yaml`."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)

from seenthere.accounts.tokens import issue_token
from seenthere.bookmarks.tests.factories import ArticleBookmarkFactory, VideoBookmarkFactory
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tests.factories import PopularSpotFactory, VideoPlaceFactory
from seenthere.geocoding.tests.fake_photon import FakePhoton, build_feature
from seenthere.magazine.tests.factories import ArticleCardFactory
from seenthere.plans.tests.factories import MembershipFactory, PlanFactory, PlanItemFactory
from seenthere.slot.tests.factories import SlotResultFactory

# One row of each table has this id, so that generated requests get past the 404 responses.
EXISTING_ID = "11111111-1111-4111-8111-111111111111"
INVITE_CODE = "ABCDEFGHJK"
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


class LoopbackHandler(WSGIHandler):
    """Adds the client address, which a server sets and the in-process client does not."""

    def __call__(self, environ, start_response):
        return super().__call__({**environ, "REMOTE_ADDR": "127.0.0.1"}, start_response)


schemathesis.openapi.format("uuid", strategies.just(EXISTING_ID) | strategies.uuids().map(str))
schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = LoopbackHandler()


@schema.hook
def flatmap_path_parameters(_context, parameters):
    if parameters and "code" in parameters:
        return strategies.sampled_from([{"code": INVITE_CODE}, parameters])
    return strategies.just(parameters)


@pytest.fixture(autouse=True)
def _create_rows(user):
    row = VideoPlaceFactory(
        video__id=EXISTING_ID, video__region__id=EXISTING_ID, place__id=EXISTING_ID
    )
    PopularSpotFactory(place=row.place)
    PopularSpotFactory()
    ArticleCardFactory(article__id=EXISTING_ID)
    ArticleBookmarkFactory(user=user)
    VideoBookmarkFactory(user=user, video=row.video)
    SlotResultFactory(user=user, video=row.video)
    plan = PlanFactory(id=EXISTING_ID, owner=user, invite__code=INVITE_CODE, day_count=3)
    MembershipFactory(plan=plan, user__id=EXISTING_ID)
    PlanItemFactory(plan=plan, place=row.place, source_video=row.video, source_start_sec=195)
    PlanItemFactory(plan=plan, added_by=None)
    refresh_statistics()


@pytest.fixture(autouse=True)
def _start_geocoder(settings):
    photon = FakePhoton()
    photon.set_features(build_feature(name="Busan Station"))
    settings.GEOCODER_URL = photon.url
    yield
    photon.stop()


@pytest.fixture(autouse=True)
def _keep_connection_open():
    """Closing the connection around a request would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@schema.parametrize()
@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, user):
    # Rolling back gives each request the same rows, also after DELETE /me.
    with transaction.atomic():
        # The in-process client does not decompress responses.
        headers = {"Authorization": f"Bearer {issue_token(user)}", "Accept-Encoding": "identity"}
        case.call_and_validate(headers=headers, checks=CHECKS)
        connection.check_constraints()
        transaction.set_rollback(True)
