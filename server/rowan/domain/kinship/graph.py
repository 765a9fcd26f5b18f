from collections import defaultdict
from collections.abc import Iterable, Mapping, Set
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from rowan.domain.enums import Gender, RelationQualifier, RelationType
from rowan.domain.relation_rules import RelationLink


class Direction(StrEnum):
    PARENT = "parent"
    CHILD = "child"
    PARTNER = "partner"


class Step(NamedTuple):
    """A directed edge: `to_person` is the `direction` of `from_person`."""

    from_person: UUID
    to_person: UUID
    direction: Direction
    qualifier: RelationQualifier


class FamilyGraph:
    """The adjacency lists of one circle. It does not depend on the viewer."""

    def __init__(
        self,
        links: Iterable[RelationLink],
        genders: Mapping[UUID, Gender | None],
        placeholder_ids: Set[UUID] = frozenset(),
    ) -> None:
        self.placeholder_ids = placeholder_ids
        self._genders = genders
        self._steps: defaultdict[UUID, list[Step]] = defaultdict(list)
        self._twin_groups: dict[UUID, UUID] = {}
        for link in links:
            self._add_link(link)

    def get_steps(self, person_id: UUID) -> list[Step]:
        return self._steps.get(person_id, [])

    def get_gender(self, person_id: UUID) -> Gender | None:
        return self._genders.get(person_id)

    def are_twins(self, first_id: UUID, second_id: UUID) -> bool:
        twin_group = self._twin_groups.get(first_id)
        return twin_group is not None and twin_group == self._twin_groups.get(second_id)

    def get_known_parent_ids(self, person_id: UUID) -> set[UUID]:
        """Return the biological parents that are not placeholders."""
        return {
            step.to_person
            for step in self.get_steps(person_id)
            if step.direction == Direction.PARENT
            and step.qualifier == RelationQualifier.BIOLOGICAL
            and step.to_person not in self.placeholder_ids
        }

    def get_close_relative_ids(self, person_id: UUID) -> set[UUID]:
        """Return the parents, partners, children and siblings that are not placeholders."""
        steps = self.get_steps(person_id)
        sibling_ids = {
            parent_step.to_person
            for step in steps
            if step.direction == Direction.PARENT
            for parent_step in self.get_steps(step.to_person)
            if parent_step.direction == Direction.CHILD
        }
        relative_ids = {step.to_person for step in steps} | sibling_ids
        return relative_ids.difference(self.placeholder_ids, [person_id])

    def _add_link(self, link: RelationLink) -> None:
        from_person, to_person, relation_type, qualifier, twin_group = link
        if relation_type == RelationType.PARENT:
            forward, backward = Direction.CHILD, Direction.PARENT
        else:
            forward = backward = Direction.PARTNER
        self._steps[from_person].append(Step(from_person, to_person, forward, qualifier))
        self._steps[to_person].append(Step(to_person, from_person, backward, qualifier))
        if twin_group is not None:
            self._twin_groups[to_person] = twin_group
