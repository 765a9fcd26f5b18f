from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.responses import JSONResponse, PlainTextResponse

from rowan.api.dependencies import Context, CurrentViewer, DbSession, DetachedViewer
from rowan.domain.imports.contacts import read_contacts
from rowan.domain.imports.files import read_file
from rowan.domain.imports.records import InvalidImportError
from rowan.domain.imports.written_dates import DateOrder
from rowan.domain.limits import MAX_IMPORT_BYTES
from rowan.schemas.imports import (
    ContactsImportCreate,
    ImportCommit,
    ImportErrorResponse,
    ImportPreview,
    ImportProgressRead,
    ImportResult,
    ImportUndoResult,
    PersonMerge,
    PersonMergeResult,
)
from rowan.services import gedcom_export, people, person_merge
from rowan.services.imports import commit, preview, storage, undo

router = APIRouter(prefix="/circles/{circle_id}", tags=["imports"])


@router.post(
    "/imports",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_IMPORT_BYTES,
    response_model=ImportPreview,
    responses={HTTPStatus.UNPROCESSABLE_ENTITY: {"model": ImportErrorResponse}},
)
def preview_file_import(
    file: UploadFile, context: Context, viewer: DetachedViewer, date_order: DateOrder | None = None
) -> ImportPreview | JSONResponse:
    """Read a GEDCOM or CSV file. Nothing enters the circle until the commit."""
    try:
        parsed = read_file(file.file.read(), date_order, viewer.today)
    except InvalidImportError as error:
        body = ImportErrorResponse(
            code=error.code, message=f"{error}.", field_errors={}, value=error.value
        )
        return JSONResponse(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)
    return preview.create_preview(context.database, viewer, parsed)


@router.post("/imports/contacts", status_code=HTTPStatus.CREATED, max_body_size=MAX_IMPORT_BYTES)
def preview_contacts_import(
    payload: ContactsImportCreate, context: Context, viewer: DetachedViewer
) -> ImportPreview:
    parsed = read_contacts(payload.contacts, viewer.today)
    return preview.create_preview(context.database, viewer, parsed)


def prepare_commit(
    import_id: UUID, payload: ImportCommit, context: Context, viewer: DetachedViewer
) -> commit.PreparedCommit | None:
    return commit.prepare_commit(context.database, viewer, import_id, payload.decisions)


@router.post("/imports/{import_id}/commit", max_body_size=MAX_IMPORT_BYTES)
def commit_import(
    import_id: UUID,
    # Dependencies run in this order, so the plan is ready before `session` takes the write lock.
    prepared: Annotated[commit.PreparedCommit | None, Depends(prepare_commit)],
    session: DbSession,
    viewer: CurrentViewer,
    context: Context,
) -> ImportResult:
    """A repeated request returns the first one's result."""
    return commit.commit_import(session, viewer, import_id, prepared, context.commit_progress)


@router.get("/imports/{import_id}/progress")
def get_commit_progress(
    import_id: UUID, session: DbSession, viewer: CurrentViewer, context: Context
) -> ImportProgressRead:
    return commit.get_commit_progress(session, viewer, import_id, context.commit_progress)


@router.post("/imports/{import_id}/undo")
def undo_import(import_id: UUID, session: DbSession, viewer: CurrentViewer) -> ImportUndoResult:
    return undo.undo_import(session, viewer, import_id)


@router.get("/imports")
def list_imports(session: DbSession, viewer: CurrentViewer) -> list[ImportResult]:
    """List the viewer's latest imports that can still be undone."""
    return storage.list_undoable_imports(session, viewer)


@router.get("/gedcom", response_class=PlainTextResponse)
def export_gedcom(session: DbSession, viewer: CurrentViewer) -> str:
    return gedcom_export.export_gedcom(session, viewer)


@router.post("/people/{person_id}/merge")
def merge_people(
    person_id: UUID, payload: PersonMerge, session: DbSession, viewer: CurrentViewer
) -> PersonMergeResult:
    skipped_count = person_merge.merge_people(session, viewer, person_id, payload.duplicate_id)
    return PersonMergeResult(
        person=people.get_person(session, viewer, person_id), skipped_relation_count=skipped_count
    )
