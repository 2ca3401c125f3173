from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.request_guard import MAX_UPLOAD_BYTES
from hashmark.feed.schemas import ImportOptions, ImportReport, ImportUpload
from hashmark.leagues.models import Schedule


@dataclass(frozen=True)
class ImportSource:
    content: bytes
    options: ImportOptions
    season: str | None
    """The season to keep from a file that has several."""


class Importer(Protocol):
    """Applies a file to a schedule whose row the caller has locked."""

    async def __call__(
        self, session: AsyncSession, *, schedule: Schedule, source: ImportSource, now: datetime
    ) -> ImportReport: ...


async def read_upload(upload: ImportUpload, *, season: str | None) -> ImportSource:
    # One byte past the limit is enough for the reader to refuse the file.
    return ImportSource(await upload.file.read(MAX_UPLOAD_BYTES + 1), upload, season)
