"""Exports `openapi.json` from the routes: `python -m app.openapi`."""

import json
from copy import deepcopy
from pathlib import Path
from typing import Any

import click
from flask import Flask

from app.api.authentication import authenticate_gateway, authenticate_subscriber
from app.api.blueprints import BLUEPRINTS
from app.api.spec import binary_request_types, binary_response_types, spec

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
SECURITY_SCHEMES = {
    "access_token": authenticate_subscriber,
    "telephony_secret": authenticate_gateway,
}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def build_openapi_document() -> dict[str, Any]:
    app = Flask("app")
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    with app.app_context():
        document: dict[str, Any] = deepcopy(spec.spec)

    document["components"]["responses"] = {"Error": ERROR_RESPONSE}
    document["components"]["securitySchemes"] = {
        name: {"type": "http", "scheme": "bearer"} for name in SECURITY_SCHEMES
    }
    blueprint_names = {
        view.__name__: endpoint.partition(".")[0] for endpoint, view in app.view_functions.items()
    }
    for operations in document["paths"].values():
        for operation in operations.values():
            _complete_operation(operation, app, blueprint_names[operation["operationId"]])
    return document


def _complete_operation(operation: dict[str, Any], app: Flask, blueprint_name: str) -> None:
    """Add what Spectree cannot derive: the tag, the credential, errors and binary bodies."""
    hooks = app.before_request_funcs[blueprint_name]
    operation["tags"] = [blueprint_name]
    operation["security"] = [{name: []} for name, hook in SECURITY_SCHEMES.items() if hook in hooks]
    del operation["responses"]["422"]
    operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    if media_type := binary_response_types.get(operation["operationId"]):
        operation["responses"]["200"]["content"] = {media_type: BINARY_CONTENT}
    if media_types := binary_request_types.get(operation["operationId"]):
        content = dict.fromkeys(media_types, BINARY_CONTENT)
        operation["requestBody"] = {"required": True, "content": content}


@click.command()
@click.option("--check", is_flag=True, help="Fail if the file is stale instead of writing it.")
def export_openapi_file(check: bool) -> None:
    content = json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        raise click.ClickException("openapi.json is stale; run `npm run generate:api`")


if __name__ == "__main__":
    export_openapi_file()
