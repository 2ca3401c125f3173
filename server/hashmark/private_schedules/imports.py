from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.feed.schemas import ImportReport
from hashmark.feed.sources import Importer, read_upload
from hashmark.leagues.service import list_games
from hashmark.private_schedules.dependencies import ScheduleAccess
from hashmark.private_schedules.games import build_box_game_error
from hashmark.private_schedules.schemas import ScheduleUpload
from hashmark.realtime.publisher import publish_pool_changes


async def import_schedule_file(
    session: AsyncSession,
    *,
    access: ScheduleAccess,
    importer: Importer,
    upload: ScheduleUpload,
    subject: str,
) -> ImportReport:
    """A preview is the same import, rolled back, so the two cannot disagree."""
    source = await read_upload(upload, season=upload.season)
    savepoint = await session.begin_nested()
    report = await importer(session, schedule=access.schedule, source=source, now=access.now)
    if access.pool.box_game_id is not None:
        games = await list_games(session, schedule_ids=[access.schedule.id])
        if len(games) > 1:
            raise build_box_game_error(access)
    if upload.is_preview:
        await savepoint.rollback()
        return report

    await savepoint.commit()
    if report.created_count or report.updated_count:
        summary = f"{report.created_count:,} added, {report.updated_count:,} changed"
        record_audit_event(
            session, access, AuditAction.FILE_IMPORTED, subject=subject, new_value=summary
        )
        await publish_pool_changes(session, pools=[access.pool])
    return report
