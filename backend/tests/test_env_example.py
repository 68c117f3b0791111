import re
from pathlib import Path

import pytest
from pydantic import TypeAdapter

from app.config import Settings, SpeechSettings, StorageSettings
from app.integrations.mail import MailSettings
from app.integrations.store_settings import AppleSettings, FcmSettings, GooglePlaySettings
from gateway.settings import GatewaySettings

SETTINGS_CLASSES = [
    AppleSettings,
    FcmSettings,
    GatewaySettings,
    GooglePlaySettings,
    MailSettings,
    Settings,
    SpeechSettings,
    StorageSettings,
]
FIELDS = {
    f"{settings_class.model_config['env_prefix']}{name}".upper(): field
    for settings_class in SETTINGS_CLASSES
    for name, field in settings_class.model_fields.items()
}
LIBRARY_VARIABLE_PREFIXES = ("AWS_", "WEB_CONCURRENCY")

EXAMPLE = (Path(__file__).parents[1] / ".env.example").read_text()
ACTIVE_VARIABLES = dict(re.findall(r"^(\w+)=(.*)", EXAMPLE, re.MULTILINE))
COMMENTED_VARIABLES = dict(re.findall(r"^#(\w+)=(.*)", EXAMPLE, re.MULTILINE))


def test_example_names_every_setting_and_no_other():
    names = ACTIVE_VARIABLES | COMMENTED_VARIABLES

    assert {name for name in names if not name.startswith(LIBRARY_VARIABLE_PREFIXES)} == set(FIELDS)


def test_no_required_setting_is_commented_out():
    required_names = {name for name, field in FIELDS.items() if field.is_required()}

    assert required_names <= set(ACTIVE_VARIABLES)


@pytest.mark.parametrize("name", [name for name, value in COMMENTED_VARIABLES.items() if value])
def test_commented_value_is_the_default(name):
    field = FIELDS[name]

    assert TypeAdapter(field.annotation).validate_python(COMMENTED_VARIABLES[name]) == field.default
