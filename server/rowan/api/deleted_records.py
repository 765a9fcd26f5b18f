from fastapi import APIRouter

from rowan.api.dependencies import CurrentViewer, DbSession
from rowan.schemas.deleted_records import DeletedRecordRead
from rowan.services import deleted_records

router = APIRouter(tags=["deleted records"])


@router.get("/circles/{circle_id}/deleted-records")
def list_deleted_records(session: DbSession, viewer: CurrentViewer) -> list[DeletedRecordRead]:
    return deleted_records.list_deleted_records(session, viewer)
