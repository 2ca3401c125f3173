from uuid import UUID

from hashmark.core.schemas import ApiModel
from hashmark.formats.types import FormatKey


class AffectedPoolPublic(ApiModel):
    id: UUID
    name: str
    format: FormatKey


class DeletionPreviewPublic(ApiModel):
    """What deleting the account would do now. A pool is in at most one list."""

    pools_to_reassign: list[AffectedPoolPublic]
    """The caller's pools that have other members. Deletion is refused while there is one."""
    pools_to_delete: list[AffectedPoolPublic]
    pools_with_entries_removed: list[AffectedPoolPublic]
    pools_with_entries_anonymized: list[AffectedPoolPublic]
