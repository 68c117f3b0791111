"""The application's route table, so that a new route is covered without a new test."""

import re
from dataclasses import dataclass

from flask import Flask

from app.api.blueprints import BLUEPRINTS

PUBLIC_RULES = {
    "/auth/code",
    "/auth/password",
    "/auth/verify",
    "/health",
    "/legal/delete-account",
    "/legal/privacy",
    "/legal/terms",
    # Apple's signature is the credential.
    "/webhooks/apple",
}


@dataclass(frozen=True)
class Route:
    method: str
    rule: str

    def __str__(self):
        return f"{self.method} {self.rule}"

    def build_path(self, parameters):
        return re.sub(r"<(?:\w+:)?(\w+)>", lambda match: str(parameters[match[1]]), self.rule)


def list_private_routes():
    app = Flask("app", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return [
        Route(method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
        if rule.rule not in PUBLIC_RULES
    ]


PRIVATE_ROUTES = list_private_routes()
TELEPHONY_ROUTES = [route for route in PRIVATE_ROUTES if route.rule.startswith("/telephony/")]
SUBSCRIBER_ROUTES = [route for route in PRIVATE_ROUTES if route not in TELEPHONY_ROUTES]
