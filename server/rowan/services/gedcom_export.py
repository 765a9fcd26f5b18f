from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.domain.date_value import DateValue
from rowan.domain.enums import DateKind, DatePrecision, RelationType
from rowan.domain.imports.gedcom.writer import ExportTree, write_gedcom
from rowan.domain.imports.records import ParsedRelation
from rowan.domain.rules import FixedRule
from rowan.models.date_event import DateEvent
from rowan.models.relation import Relation
from rowan.services.imports.snapshot import load_circle_snapshot


def export_gedcom(session: Session, viewer: Viewer) -> str:
    circle = load_circle_snapshot(session, viewer)
    indexes = {person_id: index for index, person_id in enumerate(circle.people)}
    weddings = _load_weddings(session, viewer)

    relations = []
    children_by_placeholder: dict[UUID, list[int]] = defaultdict(list)
    twins_by_group: dict[UUID, set[int]] = defaultdict(set)
    for link in circle.links:
        if link.to_person not in indexes:
            continue
        to_index = indexes[link.to_person]
        if link.twin_group:
            twins_by_group[link.twin_group].add(to_index)
        if link.from_person in indexes:
            wedding = weddings.get((link.from_person, link.to_person))
            from_index = indexes[link.from_person]
            relations.append(
                ParsedRelation(from_index, to_index, link.type, link.qualifier, wedding)
            )
        elif link.type is RelationType.PARENT:
            children_by_placeholder[link.from_person].append(to_index)

    tree = ExportTree(
        people=[(person_id.hex.upper(), fields) for person_id, fields in circle.people.items()],
        relations=relations,
        sibling_groups=list(children_by_placeholder.values()),
        twin_groups=[sorted(twins) for twins in twins_by_group.values()],
    )
    return write_gedcom(tree, viewer.circle.name, viewer.today)


def _load_weddings(session: Session, viewer: Viewer) -> dict[tuple[UUID, UUID], DateValue]:
    """Return each couple's first anniversary that has a fixed day."""
    rows = session.execute(
        select(Relation.from_person, Relation.to_person, DateEvent.rule, DateEvent.base_year)
        .join(DateEvent, DateEvent.relation_id == Relation.id)
        .where(
            Relation.circle_id == viewer.circle.id,
            DateEvent.kind == DateKind.ANNIVERSARY,
        )
        .order_by(DateEvent.created_at.desc())
    )
    return {
        (from_id, to_id): _build_wedding_date(year, rule.month, rule.day)
        for from_id, to_id, rule, year in rows
        if isinstance(rule, FixedRule)
    }


def _build_wedding_date(year: int | None, month: int, day: int) -> DateValue:
    try:
        return DateValue(DatePrecision.DAY, year, month, day)
    except ValueError:
        # An anniversary on 29 February accepts any start year, but a date does not.
        return DateValue(DatePrecision.DAY, None, month, day)
