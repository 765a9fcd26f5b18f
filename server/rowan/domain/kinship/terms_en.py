from rowan.domain.kinship.roles import Modifier, Role
from rowan.domain.kinship.vocabulary import GenderedForms as Forms
from rowan.domain.kinship.vocabulary import TermTable, Vocabulary


def _repeat_form(form: str) -> Forms:
    return Forms(form, form, form)


_TABLE = TermTable(
    terms={
        Role.PARENT: Forms("dad", "mum", "parent"),
        Role.GRANDPARENT: Forms("grandpa", "grandma", "grandparent"),
        Role.GREAT_GRANDPARENT: Forms("great-grandpa", "great-grandma", "great-grandparent"),
        Role.GREAT_GREAT_GRANDPARENT: Forms(
            "great-great-grandpa", "great-great-grandma", "great-great-grandparent"
        ),
        Role.CHILD: Forms("son", "daughter", "child"),
        Role.GRANDCHILD: Forms("grandson", "granddaughter", "grandchild"),
        Role.GREAT_GRANDCHILD: Forms("great-grandson", "great-granddaughter", "great-grandchild"),
        Role.GREAT_GREAT_GRANDCHILD: Forms(
            "great-great-grandson", "great-great-granddaughter", "great-great-grandchild"
        ),
        Role.SIBLING: Forms("brother", "sister", "sibling"),
        Role.PARENT_SIBLING: Forms("uncle", "aunt", "aunt or uncle"),
        Role.GRANDPARENT_SIBLING: Forms("great-uncle", "great-aunt", "great-aunt or great-uncle"),
        Role.SIBLING_CHILD: Forms("nephew", "niece", "niece or nephew"),
        Role.SIBLING_GRANDCHILD: Forms(
            "great-nephew", "great-niece", "great-niece or great-nephew"
        ),
        Role.COUSIN: _repeat_form("cousin"),
        Role.SPOUSE: Forms("husband", "wife", "spouse"),
        Role.FORMER_SPOUSE: Forms("ex-husband", "ex-wife", "ex-spouse"),
        Role.PARTNER: _repeat_form("partner"),
        Role.RELATIVE: _repeat_form("relative"),
    },
    modifiers={
        Modifier.STEP: _repeat_form("step-{term}"),
        Modifier.ADOPTED: _repeat_form("adopted {term}"),
        Modifier.ADOPTIVE: _repeat_form("adoptive {term}"),
        Modifier.TWIN: Forms("twin {term}", "twin {term}", "twin"),
        Modifier.HALF: _repeat_form("half-{term}"),
        Modifier.MATERNAL_HALF: _repeat_form("half-{term}"),
        Modifier.PATERNAL_HALF: _repeat_form("half-{term}"),
    },
    modified_terms={
        (Modifier.STEP, Role.PARENT): Forms("stepdad", "stepmum", "step-parent"),
        (Modifier.STEP, Role.CHILD): Forms("stepson", "stepdaughter", "stepchild"),
        (Modifier.STEP, Role.SIBLING): Forms("stepbrother", "stepsister", "step-sibling"),
    },
)

ENGLISH = Vocabulary(nominative=_TABLE, genitive=_TABLE, possession_template="{possessor}'s {term}")
