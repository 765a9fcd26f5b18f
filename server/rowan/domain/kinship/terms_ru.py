from rowan.domain.enums import Gender
from rowan.domain.kinship.roles import Kin, Modifier, Role
from rowan.domain.kinship.vocabulary import GenderedForms as Forms
from rowan.domain.kinship.vocabulary import TermTable, Vocabulary

_NOMINATIVE = TermTable(
    terms={
        Role.PARENT: Forms("папа", "мама", "родитель"),
        Role.GRANDPARENT: Forms("дедушка", "бабушка", "дедушка или бабушка"),
        Role.GREAT_GRANDPARENT: Forms("прадедушка", "прабабушка", "прадедушка или прабабушка"),
        Role.GREAT_GREAT_GRANDPARENT: Forms(
            "прапрадедушка", "прапрабабушка", "прапрадедушка или прапрабабушка"
        ),
        Role.CHILD: Forms("сын", "дочь", "ребёнок"),
        Role.GRANDCHILD: Forms("внук", "внучка", "внук или внучка"),
        Role.GREAT_GRANDCHILD: Forms("правнук", "правнучка", "правнук или правнучка"),
        Role.GREAT_GREAT_GRANDCHILD: Forms(
            "праправнук", "праправнучка", "праправнук или праправнучка"
        ),
        Role.SIBLING: Forms("брат", "сестра", "брат или сестра"),
        Role.PARENT_SIBLING: Forms("дядя", "тётя", "дядя или тётя"),
        Role.GRANDPARENT_SIBLING: Forms(
            "двоюродный дедушка", "двоюродная бабушка", "двоюродный дедушка или бабушка"
        ),
        Role.SIBLING_CHILD: Forms("племянник", "племянница", "племянник или племянница"),
        Role.SIBLING_GRANDCHILD: Forms(
            "внучатый племянник", "внучатая племянница", "внучатый племянник или племянница"
        ),
        Role.COUSIN: Forms("двоюродный брат", "двоюродная сестра", "двоюродный брат или сестра"),
        Role.SPOUSE: Forms("муж", "жена", "супруг или супруга"),
        Role.FORMER_SPOUSE: Forms("бывший муж", "бывшая жена", "бывший супруг или супруга"),
        Role.PARTNER: Forms("спутник", "спутница", "партнёр"),
        Role.RELATIVE: Forms("родственник", "родственница", "родственник"),
    },
    modifiers={
        Modifier.STEP: Forms("неродной {term}", "неродная {term}", "неродной {term}"),
        Modifier.ADOPTED: Forms("приёмный {term}", "приёмная {term}", "приёмный {term}"),
        Modifier.ADOPTIVE: Forms("приёмный {term}", "приёмная {term}", "приёмный {term}"),
        Modifier.TWIN: Forms("{term}-близнец", "{term}-близнец", "близнец"),
        Modifier.HALF: Forms(
            "неполнородный {term}", "неполнородная {term}", "неполнородный {term}"
        ),
        Modifier.MATERNAL_HALF: Forms("{term} по матери", "{term} по матери", "{term} по матери"),
        Modifier.PATERNAL_HALF: Forms("{term} по отцу", "{term} по отцу", "{term} по отцу"),
    },
    modified_terms={
        (Modifier.STEP, Role.PARENT): Forms("отчим", "мачеха", "отчим или мачеха"),
        (Modifier.STEP, Role.CHILD): Forms("пасынок", "падчерица", "пасынок или падчерица"),
        (Modifier.STEP, Role.SIBLING): Forms(
            "сводный брат", "сводная сестра", "сводный брат или сестра"
        ),
    },
)

# A possessor is followed by at least one more step, so four-step roles have no genitive.
_GENITIVE = TermTable(
    terms={
        Role.PARENT: Forms("папы", "мамы", "родителя"),
        Role.GRANDPARENT: Forms("дедушки", "бабушки", "дедушки или бабушки"),
        Role.GREAT_GRANDPARENT: Forms("прадедушки", "прабабушки", "прадедушки или прабабушки"),
        Role.CHILD: Forms("сына", "дочери", "ребёнка"),
        Role.GRANDCHILD: Forms("внука", "внучки", "внука или внучки"),
        Role.GREAT_GRANDCHILD: Forms("правнука", "правнучки", "правнука или правнучки"),
        Role.SIBLING: Forms("брата", "сестры", "брата или сестры"),
        Role.PARENT_SIBLING: Forms("дяди", "тёти", "дяди или тёти"),
        Role.SIBLING_CHILD: Forms("племянника", "племянницы", "племянника или племянницы"),
        Role.SPOUSE: Forms("мужа", "жены", "супруга или супруги"),
        Role.FORMER_SPOUSE: Forms("бывшего мужа", "бывшей жены", "бывшего супруга или супруги"),
        Role.PARTNER: Forms("спутника", "спутницы", "партнёра"),
    },
    modifiers={
        Modifier.STEP: Forms("неродного {term}", "неродной {term}", "неродного {term}"),
        Modifier.ADOPTED: Forms("приёмного {term}", "приёмной {term}", "приёмного {term}"),
        Modifier.ADOPTIVE: Forms("приёмного {term}", "приёмной {term}", "приёмного {term}"),
        Modifier.TWIN: Forms("{term}-близнеца", "{term}-близнеца", "близнеца"),
        Modifier.HALF: Forms(
            "неполнородного {term}", "неполнородной {term}", "неполнородного {term}"
        ),
        Modifier.MATERNAL_HALF: _NOMINATIVE.modifiers[Modifier.MATERNAL_HALF],
        Modifier.PATERNAL_HALF: _NOMINATIVE.modifiers[Modifier.PATERNAL_HALF],
    },
    modified_terms={
        (Modifier.STEP, Role.PARENT): Forms("отчима", "мачехи", "отчима или мачехи"),
        (Modifier.STEP, Role.CHILD): Forms("пасынка", "падчерицы", "пасынка или падчерицы"),
        (Modifier.STEP, Role.SIBLING): Forms(
            "сводного брата", "сводной сестры", "сводного брата или сестры"
        ),
    },
)

_HUSBAND = Kin(Role.SPOUSE, Gender.MALE)
_WIFE = Kin(Role.SPOUSE, Gender.FEMALE)
_FATHER = Kin(Role.PARENT, Gender.MALE)
_MOTHER = Kin(Role.PARENT, Gender.FEMALE)
_SON = Kin(Role.CHILD, Gender.MALE)
_DAUGHTER = Kin(Role.CHILD, Gender.FEMALE)
_BROTHER = Kin(Role.SIBLING, Gender.MALE)
_SISTER = Kin(Role.SIBLING, Gender.FEMALE)

RUSSIAN = Vocabulary(
    nominative=_NOMINATIVE,
    genitive=_GENITIVE,
    possession_template="{term} {possessor}",
    in_law_terms={
        (_SON, _WIFE): "невестка",
        (_DAUGHTER, _HUSBAND): "зять",
        (_BROTHER, _WIFE): "невестка",
        (_SISTER, _HUSBAND): "зять",
        (_WIFE, _MOTHER): "тёща",
        (_WIFE, _FATHER): "тесть",
        (_WIFE, _BROTHER): "шурин",
        (_WIFE, _SISTER): "свояченица",
        (_WIFE, _SISTER, _HUSBAND): "свояк",
        (_HUSBAND, _MOTHER): "свекровь",
        (_HUSBAND, _FATHER): "свёкор",
        (_HUSBAND, _BROTHER): "деверь",
        (_HUSBAND, _SISTER): "золовка",
        (_SON, _WIFE, _FATHER): "сват",
        (_SON, _WIFE, _MOTHER): "сватья",
        (_DAUGHTER, _HUSBAND, _FATHER): "сват",
        (_DAUGHTER, _HUSBAND, _MOTHER): "сватья",
    },
)
