from collections import defaultdict
from uuid import uuid4

import pytest

from tests.security.routes import PRIVATE_ROUTES, SUBSCRIBER_ROUTES, TELEPHONY_ROUTES
from tests.support.clients import BearerClient, get_error


def assert_routes_refuse(client, routes):
    parameters = defaultdict(uuid4)
    errors = {
        str(route): get_error(client.open(route.build_path(parameters), method=route.method))
        for route in routes
    }
    assert routes
    assert errors == dict.fromkeys(errors, (401, "unauthorized"))


def test_every_private_route_requires_a_credential(client):
    assert_routes_refuse(client, PRIVATE_ROUTES)


@pytest.mark.parametrize("token", ["", "a.b.c", "è", "a, b"])
def test_every_private_route_refuses_a_malformed_token(app, token):
    assert_routes_refuse(BearerClient(app, token), PRIVATE_ROUTES)


def test_telephony_routes_refuse_an_access_token(subscriber):
    assert_routes_refuse(subscriber, TELEPHONY_ROUTES)


def test_subscriber_routes_refuse_the_telephony_secret(telephony):
    assert_routes_refuse(telephony, SUBSCRIBER_ROUTES)


def test_subscriber_routes_refuse_a_revoked_token(subscriber):
    subscriber.delete("/auth/session")

    assert_routes_refuse(subscriber, SUBSCRIBER_ROUTES)
