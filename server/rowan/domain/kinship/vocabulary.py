from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import NamedTuple

from rowan.domain.enums import Gender
from rowan.domain.kinship.roles import Kin, Modifier, Role


class GenderedForms(NamedTuple):
    male: str
    female: str
    neutral: str

    def get_form(self, gender: Gender | None) -> str:
        return {Gender.MALE: self.male, Gender.FEMALE: self.female, None: self.neutral}[gender]


@dataclass(frozen=True)
class TermTable:
    """The terms of one language in one grammatical case."""

    terms: Mapping[Role, GenderedForms]
    # Templates with a `{term}` field.
    modifiers: Mapping[Modifier, GenderedForms]
    # Exceptions to the templates.
    modified_terms: Mapping[tuple[Modifier, Role], GenderedForms]

    def get_term(self, kin: Kin) -> str:
        term = self.terms[kin.role].get_form(kin.gender)
        if kin.modifier is None:
            return term
        if exception := self.modified_terms.get((kin.modifier, kin.role)):
            return exception.get_form(kin.gender)
        return self.modifiers[kin.modifier].get_form(kin.gender).format(term=term)


@dataclass(frozen=True)
class Vocabulary:
    nominative: TermTable
    # The case of a possessor: "son" in "son's wife".
    genitive: TermTable
    # Joins `{possessor}` and `{term}`.
    possession_template: str
    # Single words for a whole sequence of roles.
    in_law_terms: Mapping[tuple[Kin, ...], str] = field(default_factory=dict)
