"""Decides what an import adds to a circle. The preview shows this plan and the commit writes it."""

from collections import defaultdict
from collections.abc import Mapping, Set
from dataclasses import dataclass, field
from graphlib import CycleError, TopologicalSorter
from typing import Any
from uuid import UUID, uuid4

from rowan.domain.date_value import DateValue
from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.imports.matching import find_missing_values
from rowan.domain.imports.records import (
    ImportProblem,
    ParsedImport,
    ParsedRelation,
    PersonFields,
    ProblemCode,
)
from rowan.domain.relation_rules import RelationChecker, RelationLink, RelationViolation


@dataclass(frozen=True, slots=True)
class CircleSnapshot:
    # Without placeholders.
    people: Mapping[UUID, PersonFields]
    editable_person_ids: Set[UUID]
    links: list[RelationLink]
    person_ids_by_source_key: Mapping[str, UUID]


@dataclass(slots=True)
class ImportPlan:
    # The new or existing person of each record, by record index.
    person_ids: list[UUID]
    new_people: dict[UUID, PersonFields] = field(default_factory=dict)
    placeholder_ids: list[UUID] = field(default_factory=list)
    # Values for the empty fields of existing people.
    missing_values: dict[UUID, dict[str, Any]] = field(default_factory=dict)
    links: list[RelationLink] = field(default_factory=list)
    weddings: dict[RelationLink, DateValue] = field(default_factory=dict)
    problems: list[ImportProblem] = field(default_factory=list)


def build_import_plan(
    parsed: ParsedImport, circle: CircleSnapshot, same_person_ids: Mapping[int, UUID]
) -> ImportPlan:
    """`same_person_ids` maps the index of a record to the existing person that it describes."""
    plan = ImportPlan([same_person_ids.get(i) or uuid4() for i in range(len(parsed.people))])
    _plan_people(plan, parsed, circle)
    checker = RelationChecker(circle.links)
    twin_groups = _assign_twin_groups(plan, parsed)
    _plan_relations(plan, parsed, checker, twin_groups)
    _plan_placeholders(plan, parsed, circle, checker, twin_groups)
    return plan


def _plan_people(plan: ImportPlan, parsed: ParsedImport, circle: CircleSnapshot) -> None:
    for person_id, record in zip(plan.person_ids, parsed.people, strict=True):
        if person_id not in circle.people:
            plan.new_people[person_id] = record.fields
        elif values := find_missing_values(circle.people[person_id], record.fields):
            if person_id in circle.editable_person_ids:
                plan.missing_values.setdefault(person_id, values)
            else:
                name = record.fields.full_name
                plan.problems.append(ImportProblem(ProblemCode.UPDATE_NOT_ALLOWED, name))


def _assign_twin_groups(plan: ImportPlan, parsed: ParsedImport) -> dict[UUID, UUID]:
    """Only new people are marked as twins, since existing relations are never changed."""
    twin_groups: dict[UUID, UUID] = {}
    for indexes in parsed.twin_groups:
        twin_ids = [plan.person_ids[index] for index in indexes]
        if all(twin_id in plan.new_people for twin_id in twin_ids):
            twin_groups |= dict.fromkeys(twin_ids, uuid4())
    return twin_groups


def _plan_relations(
    plan: ImportPlan, parsed: ParsedImport, checker: RelationChecker, twin_groups: dict[UUID, UUID]
) -> None:
    for relation in _sort_oldest_generation_first(parsed.relations):
        from_id, to_id = plan.person_ids[relation.from_index], plan.person_ids[relation.to_index]
        twin_group = twin_groups.get(to_id) if relation.type is RelationType.PARENT else None
        link = RelationLink(from_id, to_id, relation.type, relation.qualifier, twin_group)
        violation = checker.add_if_valid(link)
        if violation is None:
            plan.links.append(link)
            if relation.wedding:
                plan.weddings[link] = relation.wedding
        elif violation is not RelationViolation.DUPLICATE:
            from_name = parsed.people[relation.from_index].fields.full_name
            to_name = parsed.people[relation.to_index].fields.full_name
            plan.problems.append(ImportProblem(ProblemCode(violation), to_name, from_name))


def _sort_oldest_generation_first(relations: list[ParsedRelation]) -> list[ParsedRelation]:
    """In this order the cycle check takes constant time per relation."""
    sorter: TopologicalSorter[int] = TopologicalSorter()
    for relation in relations:
        if relation.type is RelationType.PARENT:
            sorter.add(relation.to_index, relation.from_index)
    try:
        ranks = {index: rank for rank, index in enumerate(sorter.static_order())}
    except CycleError:
        return relations
    return sorted(relations, key=lambda relation: ranks.get(relation.to_index, 0))


def _plan_placeholders(
    plan: ImportPlan,
    parsed: ParsedImport,
    circle: CircleSnapshot,
    checker: RelationChecker,
    twin_groups: dict[UUID, UUID],
) -> None:
    """Give each group of siblings a placeholder parent, unless they already share a parent."""
    parent_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for link in circle.links:
        if link.type is RelationType.PARENT:
            parent_ids[link.to_person].add(link.from_person)

    for indexes in parsed.sibling_groups:
        child_ids = [plan.person_ids[index] for index in indexes]
        if set.intersection(*(parent_ids[child_id] for child_id in child_ids)):
            continue
        placeholder_id = uuid4()
        links = []
        for index, child_id in zip(indexes, child_ids, strict=True):
            link = RelationLink(
                placeholder_id,
                child_id,
                RelationType.PARENT,
                RelationQualifier.BIOLOGICAL,
                twin_groups.get(child_id),
            )
            violation = checker.find_violation(link)
            if violation is None:
                links.append(link)
            else:
                name = parsed.people[index].fields.full_name
                plan.problems.append(ImportProblem(ProblemCode(violation), name))
        if len(links) > 1:
            plan.placeholder_ids.append(placeholder_id)
            plan.links.extend(link for link in links if checker.add_if_valid(link) is None)
