from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class StrictJsonProvider(DefaultJSONProvider):
    """Unlike the standard parser, refuses lone surrogates, NaN and excessive nesting."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)
