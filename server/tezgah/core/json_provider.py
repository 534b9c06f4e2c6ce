from typing import Any

import orjson
from flask.json.provider import DefaultJSONProvider


class OrjsonProvider(DefaultJSONProvider):
    """Encodes with orjson, which also formats the ids, enums and timestamps of ApiSchema.dump."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        option = orjson.OPT_INDENT_2 if kwargs.get("indent") else None
        return orjson.dumps(obj, default=self.default, option=option).decode()
