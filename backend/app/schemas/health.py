from typing import Literal

from app.schemas.common import ResponseSchema


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"
