"""The Ask-in-time catalog. The texts are in locales/<locale>/questions.toml."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

MIN_ELDER_AGE = 70


class QuestionStatus(StrEnum):
    SKIPPED = "skipped"
    ANSWERED = "answered"


class QuestionTopic(StrEnum):
    CHILDHOOD = "childhood"
    ROOTS = "roots"
    HOME = "home"
    YOUTH = "youth"
    LOVE = "love"
    WORK = "work"
    TRADITIONS = "traditions"
    HISTORY = "history"
    WISDOM = "wisdom"


# AskedQuestion rows store these IDs, so an ID is never renamed or reused.
_QUESTION_IDS_BY_TOPIC = {
    QuestionTopic.CHILDHOOD: (
        "kitchen_smell",
        "first_memory",
        "outdoor_games",
        "childhood_treasure",
        "mischief",
        "summer_day",
        "childhood_fear",
        "first_animal",
    ),
    QuestionTopic.ROOTS: (
        "mothers_hands",
        "fathers_saying",
        "parents_meeting",
        "oldest_relative",
        "name_origin",
        "family_legend",
        "family_origin",
        "family_resemblance",
    ),
    QuestionTopic.HOME: (
        "first_home",
        "window_view",
        "neighbours",
        "own_front_door",
        "oldest_object",
        "vanished_place",
        "first_long_journey",
        "first_sea",
    ),
    QuestionTopic.YOUTH: (
        "way_to_school",
        "teacher",
        "best_friend",
        "favourite_outfit",
        "dance_song",
        "young_dream",
        "leaving_home",
        "book_or_film",
    ),
    QuestionTopic.LOVE: (
        "first_crush",
        "first_date",
        "important_meeting",
        "wedding_mishap",
        "awaited_letter",
        "holding_a_baby",
        "making_up",
        "longest_friendship",
    ),
    QuestionTopic.WORK: (
        "first_wage",
        "first_workday",
        "mentor",
        "proud_work",
        "funny_workday",
        "long_saving",
        "lost_skill",
        "ordinary_weekday",
    ),
    QuestionTopic.TRADITIONS: (
        "family_recipe",
        "winter_holiday",
        "best_present",
        "family_table",
        "lullaby",
        "home_remedy",
        "family_words",
        "lost_tradition",
    ),
    QuestionTopic.HISTORY: (
        "big_news",
        "first_television",
        "lean_years",
        "war_stories",
        "corner_shop",
        "new_invention",
        "strangers_kindness",
        "missed_from_the_past",
    ),
    QuestionTopic.WISDOM: (
        "day_to_relive",
        "bravest_decision",
        "lucky_mistake",
        "hard_times",
        "changed_mind",
        "unsaid_thanks",
        "small_joy",
        "message_to_descendants",
    ),
}

# Ordered so that consecutive questions have different topics.
QUESTION_TOPICS: dict[str, QuestionTopic] = {
    question_id: topic
    for question_ids in zip(*_QUESTION_IDS_BY_TOPIC.values(), strict=True)
    for topic, question_id in zip(_QUESTION_IDS_BY_TOPIC, question_ids, strict=True)
}


def list_open_question_ids(person_id: UUID, closed_question_ids: Collection[str]) -> list[str]:
    """Return the catalog without closed_question_ids, from a start index fixed by person_id.

    The start index differs between people, so that relatives get different first questions.
    """
    question_ids = list(QUESTION_TOPICS)
    start_index = person_id.int % len(question_ids)
    rotated_ids = question_ids[start_index:] + question_ids[:start_index]
    return [question_id for question_id in rotated_ids if question_id not in closed_question_ids]
