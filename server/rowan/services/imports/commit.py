"""The second half of an import: one transaction with a fixed number of bulk statements."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.database import Database
from rowan.domain.imports.matching import find_matches, get_default_person_ids
from rowan.domain.imports.plan import CircleSnapshot, ImportPlan, build_import_plan
from rowan.domain.imports.progress import CommitProgress, RowCounter
from rowan.domain.imports.records import ParsedImport
from rowan.errors import ConflictError, InvalidFieldError
from rowan.models.imports import PersonSource
from rowan.models.person import Person
from rowan.schemas.imports import ImportDecision, ImportProgressRead, ImportResult
from rowan.services.birthdays import sync_people_events
from rowan.services.imports.bulk_insert import (
    count_max_rows,
    insert_people,
    insert_relations,
    insert_rows,
)
from rowan.services.imports.preview import build_count_values
from rowan.services.imports.snapshot import load_circle_snapshot
from rowan.services.imports.storage import (
    FilledFields,
    ImportChanges,
    get_import,
    import_changes_adapter,
    parsed_import_adapter,
)
from rowan.services.people import require_people_capacity


@dataclass(frozen=True, slots=True)
class PreparedCommit:
    parsed: ParsedImport
    decisions: list[ImportDecision]
    # The plan is valid only while the circle equals this snapshot.
    circle: CircleSnapshot
    plan: ImportPlan


def prepare_commit(
    database: Database, viewer: Viewer, import_id: UUID, decisions: list[ImportDecision]
) -> PreparedCommit | None:
    """Match and plan outside the write lock. Return None if the import is already committed."""
    with database.begin_read(viewer.user.id) as session:
        record = get_import(session, viewer, import_id)
        if record.committed_at is not None:
            return None
        parsed = parsed_import_adapter.validate_json(record.payload_json)
        circle = load_circle_snapshot(session, viewer)
    return PreparedCommit(parsed, decisions, circle, _build_plan(parsed, circle, decisions))


def commit_import(
    session: Session,
    viewer: Viewer,
    import_id: UUID,
    prepared: PreparedCommit | None,
    progress: CommitProgress,
) -> ImportResult:
    record = get_import(session, viewer, import_id)
    if record.undone_at is not None:
        raise ConflictError("import_undone", f"import_id={import_id} was undone.")
    if record.result_json is not None:
        return ImportResult.model_validate_json(record.result_json)
    if prepared is None:
        raise ValueError(f"prepared is None, but import_id={import_id} is not committed")

    parsed, plan = prepared.parsed, prepared.plan
    circle = load_circle_snapshot(session, viewer)
    if circle != prepared.circle:
        plan = _build_plan(parsed, circle, prepared.decisions)
    require_people_capacity(
        session, viewer, added_count=len(plan.new_people) + len(plan.placeholder_ids)
    )

    with progress.track_commit(import_id, count_max_rows(plan)) as counter:
        insert_people(session, viewer, plan, counter)
        changes = ImportChanges(
            committed_at=viewer.now,
            person_ids={*plan.new_people, *plan.placeholder_ids},
            relation_ids=insert_relations(session, viewer, plan, circle, counter),
            filled_fields=_fill_missing_values(session, viewer, plan),
            linked_source_keys=_insert_sources(session, parsed, plan, circle, counter),
        )
    result = ImportResult(
        id=record.id,
        source=record.source,
        committed_at=viewer.now,
        **build_count_values(plan, plan.problems),
    )
    record.committed_at = viewer.now
    record.result_json = result.model_dump_json()
    record.payload_json = import_changes_adapter.dump_json(changes)
    return result


def get_commit_progress(
    session: Session, viewer: Viewer, import_id: UUID, progress: CommitProgress
) -> ImportProgressRead:
    is_committed = get_import(session, viewer, import_id).committed_at is not None
    return ImportProgressRead(fraction=1 if is_committed else progress.get_fraction(import_id))


def _build_plan(
    parsed: ParsedImport, circle: CircleSnapshot, decisions: list[ImportDecision]
) -> ImportPlan:
    matches = find_matches(parsed.people, circle.people, circle.person_ids_by_source_key)
    person_ids = get_default_person_ids(matches)
    for decision in decisions:
        if decision.record_index not in range(len(parsed.people)):
            message = f"record_index={decision.record_index} is not in this import."
            raise InvalidFieldError("decisions", "invalid", message)
        if decision.person_id is None:
            person_ids.pop(decision.record_index, None)
        elif decision.person_id in circle.people:
            person_ids[decision.record_index] = decision.person_id
        else:
            message = f"person_id={decision.person_id} is not in this circle."
            raise ConflictError("import_match_deleted", message)
    return build_import_plan(parsed, circle, person_ids)


def _fill_missing_values(
    session: Session, viewer: Viewer, plan: ImportPlan
) -> dict[UUID, FilledFields]:
    filled_fields = {}
    people = session.scalars(select(Person).where(Person.id.in_(plan.missing_values))).all()
    for person in people:
        values = plan.missing_values[person.id]
        for name, value in values.items():
            setattr(person, name, value)
        person.mark_updated(viewer.now)
        filled_fields[person.id] = FilledFields(person.version, list(values))
    sync_people_events(session, people, viewer.now)
    return filled_fields


def _insert_sources(
    session: Session,
    parsed: ParsedImport,
    plan: ImportPlan,
    circle: CircleSnapshot,
    counter: RowCounter,
) -> dict[UUID, str]:
    """Return the source keys recorded for people who existed before the import."""
    sources = [
        (person_id, record.source_key)
        for person_id, record in zip(plan.person_ids, parsed.people, strict=True)
        if circle.person_ids_by_source_key.get(record.source_key) != person_id
    ]
    rows = [{"person_id": person_id, "source_key": key} for person_id, key in sources]
    insert_rows(session, PersonSource, rows, counter)
    return {person_id: key for person_id, key in sources if person_id in circle.people}
