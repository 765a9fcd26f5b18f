from collections.abc import Sequence, Set
from typing import NamedTuple
from uuid import UUID

from rowan.domain.enums import Gender, Locale
from rowan.domain.kinship.graph import FamilyGraph, Step
from rowan.domain.kinship.paths import find_path, find_paths
from rowan.domain.kinship.roles import Kin, Role, classify_path
from rowan.domain.kinship.terms_en import ENGLISH
from rowan.domain.kinship.terms_ru import RUSSIAN
from rowan.domain.kinship.vocabulary import Vocabulary

MAX_LABELLED_STEPS = 4

VOCABULARIES = {Locale.EN: ENGLISH, Locale.RU: RUSSIAN}


class ChainLink(NamedTuple):
    person_id: UUID
    # What this person is to the previous one in the chain.
    label: str


def compute_labels(
    graph: FamilyGraph, viewer_id: UUID, locale: Locale, person_ids: Set[UUID] | None = None
) -> dict[UUID, str]:
    """Label everyone with a path from `viewer_id`, or only `person_ids`. The viewer has none."""
    vocabulary = VOCABULARIES[locale]
    distant_terms = vocabulary.nominative.terms[Role.RELATIVE]
    distant_labels = {gender: distant_terms.get_form(gender) for gender in (*Gender, None)}
    paths = find_paths(graph, viewer_id, MAX_LABELLED_STEPS)

    labels = {
        person_id: _describe_path(graph, path.list_steps(), vocabulary)
        for person_id, path in paths.items()
        if person_ids is None or person_id in person_ids
    }
    if labels.keys() == person_ids:
        return labels

    for person_id in graph.find_connected_ids(viewer_id).difference(paths, [viewer_id]):
        if person_ids is None or person_id in person_ids:
            labels[person_id] = distant_labels[graph.get_gender(person_id)]
    return labels


def compute_close_labels(graph: FamilyGraph, person_id: UUID, locale: Locale) -> dict[UUID, str]:
    """Label the parents, partners, children and siblings of `person_id`."""
    paths = find_paths(graph, person_id, max_step_count=2)
    return {
        relative_id: _describe_path(graph, paths[relative_id].list_steps(), VOCABULARIES[locale])
        for relative_id in graph.get_close_relative_ids(person_id)
    }


def compute_chain(
    graph: FamilyGraph, viewer_id: UUID, person_id: UUID, locale: Locale
) -> list[ChainLink]:
    """List the people on the path from `viewer_id` to `person_id`, without placeholders."""
    path = find_path(graph, viewer_id, person_id)
    if path is None:
        return []

    chain = []
    pending_steps = []
    for step in path.list_steps():
        pending_steps.append(step)
        is_visible = step.to_person not in graph.placeholder_ids
        if is_visible or len(pending_steps) == MAX_LABELLED_STEPS:
            label = _describe_path(graph, pending_steps, VOCABULARIES[locale])
            chain.append(ChainLink(step.to_person, label))
            pending_steps = []
    return chain


def _describe_path(graph: FamilyGraph, steps: Sequence[Step], vocabulary: Vocabulary) -> str:
    kins = tuple(classify_path(graph, steps))
    viewer_gender = graph.get_gender(steps[0].from_person)
    # Words such as «тёща» imply the viewer's gender, which a same-sex marriage contradicts.
    is_same_sex_marriage = kins[0] == Kin(Role.SPOUSE, viewer_gender)
    if kins in vocabulary.in_law_terms and not is_same_sex_marriage:
        return vocabulary.in_law_terms[kins]

    *possessors, last_kin = kins
    label = vocabulary.nominative.get_term(last_kin)
    for possessor in reversed(possessors):
        possessor_term = vocabulary.genitive.get_term(possessor)
        label = vocabulary.possession_template.format(possessor=possessor_term, term=label)
    return label
