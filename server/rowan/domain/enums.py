from enum import StrEnum


class Locale(StrEnum):
    EN = "en"
    RU = "ru"


class CircleType(StrEnum):
    FAMILY = "family"
    FRIENDS = "friends"
    WORK = "work"


class Role(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    CONTRIBUTOR = "contributor"


class Gender(StrEnum):
    MALE = "male"
    FEMALE = "female"


class DatePrecision(StrEnum):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"
    APPROX_YEAR = "approx_year"


class RelationType(StrEnum):
    PARENT = "parent"
    PARTNER = "partner"


class RelationQualifier(StrEnum):
    BIOLOGICAL = "biological"
    STEP = "step"
    ADOPTED = "adopted"
    MARRIED = "married"
    DIVORCED = "divorced"
    UNMARRIED = "unmarried"


class DateKind(StrEnum):
    BIRTHDAY = "birthday"
    ANNIVERSARY = "anniversary"
    HOLIDAY = "holiday"
    EVENT = "event"
    # The day of a person's death. The server maintains it from Person.death.
    REMEMBRANCE = "remembrance"


class RuleType(StrEnum):
    FIXED = "fixed"
    NTH_WEEKDAY = "nth_weekday"
    EASTER_OFFSET = "easter_offset"
    HEBREW = "hebrew"
    ISLAMIC = "islamic"
    CHINESE = "chinese"
    ONE_TIME = "one_time"


class StoryKind(StrEnum):
    MEMORY = "memory"
    MILESTONE = "milestone"
    TRADITION = "tradition"


class StoryVisibility(StrEnum):
    CIRCLE = "circle"
    PRIVATE = "private"
