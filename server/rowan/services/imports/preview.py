"""The first half of an import. It holds the write lock only to store the parsed records."""

from dataclasses import replace
from typing import Any
from uuid import UUID, uuid4

from rowan.authorization import Viewer, require_membership
from rowan.database import Database
from rowan.domain.imports.matching import Match, MatchKind, find_matches, get_default_person_ids
from rowan.domain.imports.plan import CircleSnapshot, ImportPlan, build_import_plan
from rowan.domain.imports.records import ImportProblem, ParsedImport
from rowan.models.imports import Import
from rowan.schemas.imports import (
    ImportMatchRead,
    ImportPersonSummary,
    ImportPreview,
    ImportProblemRead,
    OmittedContent,
)
from rowan.services.imports.snapshot import load_circle_snapshot
from rowan.services.imports.storage import parsed_import_adapter
from rowan.services.people import require_people_capacity

_MAX_LISTED_ITEMS = 200
_MAX_PROBLEM_TEXT_LENGTH = 100


def create_preview(database: Database, viewer: Viewer, parsed: ParsedImport) -> ImportPreview:
    with database.begin_read(viewer.user.id) as session:
        circle = load_circle_snapshot(session, viewer)
        matches = find_matches(parsed.people, circle.people, circle.person_ids_by_source_key)
        require_people_capacity(session, viewer, added_count=len(parsed.people) - len(matches))

    record = Import(
        id=uuid4(),
        circle_id=viewer.circle.id,
        created_by=viewer.user.id,
        source=parsed.source,
        created_at=viewer.now,
        payload_json=parsed_import_adapter.dump_json(parsed, exclude_defaults=True),
    )
    with database.begin_write(viewer.user.id) as session:
        require_membership(session, viewer.user, viewer.circle.id, viewer.now)
        session.add(record)
    return _build_preview(record.id, parsed, circle, matches)


def build_count_values(plan: ImportPlan, problems: list[ImportProblem]) -> dict[str, Any]:
    """Return the fields of ImportCounts."""
    return {
        "added_person_count": len(plan.new_people),
        "updated_person_count": len(plan.missing_values),
        "added_relation_count": len(plan.links),
        "added_anniversary_count": len(plan.weddings),
        "problems": [_describe_problem(problem) for problem in problems[:_MAX_LISTED_ITEMS]],
        "problem_count": len(problems),
    }


def _build_preview(
    import_id: UUID, parsed: ParsedImport, circle: CircleSnapshot, matches: dict[int, Match]
) -> ImportPreview:
    plan = build_import_plan(parsed, circle, get_default_person_ids(matches))
    new_people = [record for index, record in enumerate(parsed.people) if index not in matches]
    kinds = list(MatchKind)
    # The least certain matches need a decision most, so they come first.
    indexes = sorted(matches, key=lambda index: (-kinds.index(matches[index].kind), index))
    return ImportPreview(
        id=import_id,
        source=parsed.source,
        new_people=[
            ImportPersonSummary.model_validate(record.fields)
            for record in new_people[:_MAX_LISTED_ITEMS]
        ],
        new_person_count=len(new_people),
        matches=[
            ImportMatchRead(
                record_index=index,
                record=ImportPersonSummary.model_validate(parsed.people[index].fields),
                person_id=matches[index].person_id,
                person=ImportPersonSummary.model_validate(circle.people[matches[index].person_id]),
                kind=matches[index].kind,
                is_same_person=matches[index].is_same_person_by_default,
            )
            for index in indexes
        ],
        omitted=[
            OmittedContent(kind=kind, count=count) for kind, count in parsed.omitted_counts.items()
        ],
        **build_count_values(plan, parsed.problems + plan.problems),
    )


def _describe_problem(problem: ImportProblem) -> ImportProblemRead:
    shortened_problem = replace(
        problem,
        name=problem.name and problem.name[:_MAX_PROBLEM_TEXT_LENGTH],
        value=problem.value and problem.value[:_MAX_PROBLEM_TEXT_LENGTH],
    )
    return ImportProblemRead.model_validate(shortened_problem)
