"""Turns a path into language-neutral roles: parent, child, partner is "sibling's spouse"."""

from collections.abc import Sequence
from enum import StrEnum, auto
from typing import NamedTuple

from rowan.domain.enums import Gender, RelationQualifier
from rowan.domain.kinship.graph import Direction, FamilyGraph, Step


class Role(StrEnum):
    PARENT = auto()
    GRANDPARENT = auto()
    GREAT_GRANDPARENT = auto()
    GREAT_GREAT_GRANDPARENT = auto()
    CHILD = auto()
    GRANDCHILD = auto()
    GREAT_GRANDCHILD = auto()
    GREAT_GREAT_GRANDCHILD = auto()
    SIBLING = auto()
    PARENT_SIBLING = auto()
    GRANDPARENT_SIBLING = auto()
    SIBLING_CHILD = auto()
    SIBLING_GRANDCHILD = auto()
    COUSIN = auto()
    SPOUSE = auto()
    FORMER_SPOUSE = auto()
    PARTNER = auto()
    RELATIVE = auto()


class Modifier(StrEnum):
    STEP = auto()
    ADOPTED = auto()
    ADOPTIVE = auto()
    TWIN = auto()
    HALF = auto()
    MATERNAL_HALF = auto()
    PATERNAL_HALF = auto()


class Kin(NamedTuple):
    """One noun of a label: "wife's half-brother" has two."""

    role: Role
    gender: Gender | None
    modifier: Modifier | None = None


# Keyed by (generations up, generations down).
LINEAGE_ROLES = {
    (1, 0): Role.PARENT,
    (2, 0): Role.GRANDPARENT,
    (3, 0): Role.GREAT_GRANDPARENT,
    (4, 0): Role.GREAT_GREAT_GRANDPARENT,
    (0, 1): Role.CHILD,
    (0, 2): Role.GRANDCHILD,
    (0, 3): Role.GREAT_GRANDCHILD,
    (0, 4): Role.GREAT_GREAT_GRANDCHILD,
    (1, 1): Role.SIBLING,
    (2, 1): Role.PARENT_SIBLING,
    (3, 1): Role.GRANDPARENT_SIBLING,
    (1, 2): Role.SIBLING_CHILD,
    (1, 3): Role.SIBLING_GRANDCHILD,
    (2, 2): Role.COUSIN,
}
PARTNER_ROLES = {
    RelationQualifier.MARRIED: Role.SPOUSE,
    RelationQualifier.DIVORCED: Role.FORMER_SPOUSE,
    RelationQualifier.UNMARRIED: Role.PARTNER,
}
# In order of precedence.
STEP_MODIFIERS = {
    (Direction.PARENT, RelationQualifier.STEP): Modifier.STEP,
    (Direction.CHILD, RelationQualifier.STEP): Modifier.STEP,
    (Direction.CHILD, RelationQualifier.ADOPTED): Modifier.ADOPTED,
    (Direction.PARENT, RelationQualifier.ADOPTED): Modifier.ADOPTIVE,
}
HALF_MODIFIERS_BY_SHARED_PARENT = {
    Gender.FEMALE: Modifier.MATERNAL_HALF,
    Gender.MALE: Modifier.PATERNAL_HALF,
    None: Modifier.HALF,
}
# Consecutive steps that one noun can describe.
LINEAGE_TRANSITIONS = {
    (Direction.PARENT, Direction.PARENT),
    (Direction.PARENT, Direction.CHILD),
    (Direction.CHILD, Direction.CHILD),
}


def classify_path(graph: FamilyGraph, steps: Sequence[Step]) -> list[Kin]:
    """Describe a path of at most four steps, starting at the viewer."""
    segments = _split_into_segments(_collapse_step_relations(steps))
    return [_classify_segment(graph, segment) for segment in segments]


def _collapse_step_relations(steps: Sequence[Step]) -> list[Step]:
    """Replace "parent's spouse" with a step-parent, and "spouse's child" with a stepchild."""
    collapsed: list[Step] = []
    for step in steps:
        direction = _find_step_relation(collapsed[-1], step) if collapsed else None
        if direction is None:
            collapsed.append(step)
        else:
            from_person = collapsed[-1].from_person
            collapsed[-1] = Step(from_person, step.to_person, direction, RelationQualifier.STEP)
    return collapsed


def _find_step_relation(first: Step, second: Step) -> Direction | None:
    if RelationQualifier.STEP in (first.qualifier, second.qualifier):
        return None
    if first.direction == Direction.PARENT and second.qualifier == RelationQualifier.MARRIED:
        return Direction.PARENT
    if first.qualifier == RelationQualifier.MARRIED and second.direction == Direction.CHILD:
        return Direction.CHILD
    return None


def _split_into_segments(steps: Sequence[Step]) -> list[list[Step]]:
    segments = [[steps[0]]]
    for step in steps[1:]:
        if (segments[-1][-1].direction, step.direction) in LINEAGE_TRANSITIONS:
            segments[-1].append(step)
        else:
            segments.append([step])
    return segments


def _classify_segment(graph: FamilyGraph, segment: Sequence[Step]) -> Kin:
    last_step = segment[-1]
    gender = graph.get_gender(last_step.to_person)
    if last_step.direction == Direction.PARTNER:
        return Kin(PARTNER_ROLES[last_step.qualifier], gender)

    up_count = sum(step.direction == Direction.PARENT for step in segment)
    role = LINEAGE_ROLES[up_count, len(segment) - up_count]
    if role == Role.SIBLING:
        return Kin(role, gender, _find_sibling_modifier(graph, *segment))
    return Kin(role, gender, _find_qualifier_modifier(segment))


def _find_qualifier_modifier(segment: Sequence[Step]) -> Modifier | None:
    step_kinds = {(step.direction, step.qualifier) for step in segment}
    for step_kind, modifier in STEP_MODIFIERS.items():
        if step_kind in step_kinds:
            return modifier
    return None


def _find_sibling_modifier(graph: FamilyGraph, up: Step, down: Step) -> Modifier | None:
    if graph.are_twins(up.from_person, down.to_person):
        return Modifier.TWIN
    if modifier := _find_qualifier_modifier([up, down]):
        return modifier

    shared_parent_id = up.to_person
    own_parent_ids = graph.get_known_parent_ids(up.from_person) - {shared_parent_id}
    sibling_parent_ids = graph.get_known_parent_ids(down.to_person) - {shared_parent_id}
    if own_parent_ids and sibling_parent_ids and own_parent_ids.isdisjoint(sibling_parent_ids):
        return HALF_MODIFIERS_BY_SHARED_PARENT[graph.get_gender(shared_parent_id)]
    return None
