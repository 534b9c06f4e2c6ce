from collections.abc import Mapping, Sequence
from typing import Any

from tezgah.core.models import CompanyRecord


def assign_values(record: CompanyRecord, values: Mapping[str, Any], names: Sequence[str]) -> bool:
    """Set those of names that values has, and return whether any of them has changed."""
    changed_names = [
        name for name in values.keys() & names if values[name] != getattr(record, name)
    ]
    for name in changed_names:
        setattr(record, name, values[name])
    return bool(changed_names)
