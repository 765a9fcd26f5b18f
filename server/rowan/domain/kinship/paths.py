"""A breadth-first traversal that finds the best paths from a viewer to their relatives."""

from collections.abc import Iterator, Mapping
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from rowan.domain.enums import RelationQualifier
from rowan.domain.kinship.graph import Direction, FamilyGraph, Step

# Of equally short paths, the one with the lowest total cost wins. Only a blood path costs 0.
QUALIFIER_COSTS = {
    RelationQualifier.BIOLOGICAL: 0,
    RelationQualifier.ADOPTED: 1,
    RelationQualifier.MARRIED: 5,
    RelationQualifier.STEP: 6,
    RelationQualifier.UNMARRIED: 7,
    RelationQualifier.DIVORCED: 9,
}
# A child's other parent is no blood relative, although both steps are biological.
CO_PARENT_COST = 8


class PathNode(NamedTuple):
    """The end of a path, as a linked list that leads back to the viewer."""

    cost: int
    step: Step
    previous: "PathNode | None"

    def list_steps(self) -> list[Step]:
        steps = []
        node: PathNode | None = self
        while node is not None:
            steps.append(node.step)
            node = node.previous
        return steps[::-1]


def find_paths(graph: FamilyGraph, viewer_id: UUID, max_step_count: int) -> dict[UUID, PathNode]:
    """Return the best path to each person at most `max_step_count` steps from `viewer_id`."""
    paths: dict[UUID, PathNode] = {}
    for frontier in islice(_iterate_frontiers(graph, viewer_id), max_step_count):
        paths.update(frontier)
    return paths


def find_path(graph: FamilyGraph, viewer_id: UUID, person_id: UUID) -> PathNode | None:
    """Return the best path of any length from `viewer_id` to `person_id`."""
    for frontier in _iterate_frontiers(graph, viewer_id):
        if person_id in frontier:
            return frontier[person_id]
    return None


def _iterate_frontiers(graph: FamilyGraph, viewer_id: UUID) -> Iterator[dict[UUID, PathNode]]:
    """Yield the best paths of one step, then those of two steps, and so on."""
    visited_ids = {viewer_id}
    frontier = _expand_frontier(graph, {viewer_id: None}, visited_ids)
    while frontier:
        yield frontier
        visited_ids.update(frontier)
        frontier = _expand_frontier(graph, frontier, visited_ids)


def _expand_frontier(
    graph: FamilyGraph, frontier: Mapping[UUID, PathNode | None], visited_ids: set[UUID]
) -> dict[UUID, PathNode]:
    next_frontier: dict[UUID, PathNode] = {}
    for person_id, path in frontier.items():
        for step in graph.get_steps(person_id):
            if step.to_person in visited_ids:
                continue
            candidate = _extend_path(path, step)
            best = next_frontier.get(step.to_person)
            if best is None or _get_sort_key(candidate) < _get_sort_key(best):
                next_frontier[step.to_person] = candidate
    return next_frontier


def _extend_path(path: PathNode | None, step: Step) -> PathNode:
    cost = QUALIFIER_COSTS[step.qualifier]
    if path is None:
        return PathNode(cost, step, None)
    if path.step.direction == Direction.CHILD and step.direction == Direction.PARENT:
        cost += CO_PARENT_COST
    return PathNode(path.cost + cost, step, path)


def _get_sort_key(path: PathNode) -> tuple[int, bool, UUID]:
    # An ascending path can continue by blood in both directions, so it wins a tie.
    # The ID makes the result independent of the order of the relations.
    return path.cost, path.step.direction != Direction.PARENT, path.step.from_person
