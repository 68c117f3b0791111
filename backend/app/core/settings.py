"""Loading of typed settings from the environment."""

from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with one line that names each bad variable but no value."""
    try:
        return settings_class(_env_ignore_empty=True)
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{problem['loc'][0]}".upper() + f": {problem['msg']}"
            if problem["loc"]
            else problem["msg"]
            for problem in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
