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
        self._links: defaultdict[UUID, list[RelationLink]] = defaultdict(list)
        self._twin_groups: dict[UUID, UUID] = {}
        for link in links:
            self._links[link.from_person].append(link)
            self._links[link.to_person].append(link)
            if link.twin_group is not None:
                self._twin_groups[link.to_person] = link.twin_group

    def get_steps(self, person_id: UUID) -> list[Step]:
        return [_build_step(person_id, link) for link in self._links.get(person_id, [])]

    def find_connected_ids(self, person_id: UUID) -> set[UUID]:
        """Return everyone with a path from `person_id`, who is included."""
        connected_ids = {person_id}
        frontier = {person_id}
        while frontier:
            links = [link for member_id in frontier for link in self._links.get(member_id, [])]
            linked_ids = {link.from_person for link in links} | {link.to_person for link in links}
            frontier = linked_ids - connected_ids
            connected_ids |= frontier
        return connected_ids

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


def _build_step(person_id: UUID, link: RelationLink) -> Step:
    is_forward = link.from_person == person_id
    if link.type == RelationType.PARTNER:
        direction = Direction.PARTNER
    else:
        direction = Direction.CHILD if is_forward else Direction.PARENT
    to_person = link.to_person if is_forward else link.from_person
    return Step(person_id, to_person, direction, link.qualifier)
