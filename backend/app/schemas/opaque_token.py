from typing import Annotated

from pydantic import StringConstraints

# An identifier issued by Apple or Google. The limit keeps it within a PostgreSQL index entry.
OpaqueToken = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2048, pattern=r"^[!-~]+$")
]
