import pytest

from rowan.jobs.reminders import send_reminders
from tests.support.api_user import build_date
from tests.support.reminders import BIRTH_IN_THREE_DAYS, list_subjects


def link_people(user, circle_path, from_person, relation_type, to_person):
    user.post_json(
        f"{circle_path}/relations",
        from_person=from_person["id"],
        to_person=to_person["id"],
        type=relation_type,
        qualifier="biological" if relation_type == "parent" else "married",
    )


@pytest.mark.parametrize(
    ("locale", "name", "expected"),
    [
        ("en", "Rose", "Your grandma Rose turns 90 in 3 days"),
        ("ru", "Роза", "Через 3 дня бабушка Роза отмечает 90 лет"),
    ],
)
def test_headline_has_the_members_own_label(
    context, smtp_sink, owner, circle_path, locale, name, expected
):
    owner.patch("/me", json={"locale": locale})
    me = owner.create_person(circle_path, "Anna", is_me=True)
    mother = owner.create_person(circle_path, "Helen", gender="female")
    grandmother = owner.create_person(circle_path, name, gender="female", birth=BIRTH_IN_THREE_DAYS)
    link_people(owner, circle_path, mother, "parent", me)
    link_people(owner, circle_path, grandmother, "parent", mother)

    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == [expected]


def test_compound_russian_label_follows_the_name(context, smtp_sink, owner, circle_path):
    owner.patch("/me", json={"locale": "ru"})
    me = owner.create_person(circle_path, "Нина", is_me=True)
    son = owner.create_person(circle_path, "Иван", gender="male")
    grandson = owner.create_person(circle_path, "Лев", gender="male")
    wife = owner.create_person(circle_path, "Анна", gender="female", birth=build_date(1996, 1, 12))
    link_people(owner, circle_path, me, "parent", son)
    link_people(owner, circle_path, son, "parent", grandson)
    link_people(owner, circle_path, grandson, "partner", wife)

    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["Завтра Анна (жена внука) отмечает 31 год"]


def test_birthday_without_a_year_has_no_age(context, smtp_sink, owner, circle_path):
    owner.create_person(circle_path, "Rose", birth=build_date(month=1, day=14))

    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["In 3 days: Rose’s birthday"]


def test_markup_in_a_name_stays_text(context, smtp_sink, owner, circle_path):
    owner.create_person(circle_path, "<b>{Rose}</b>", birth=BIRTH_IN_THREE_DAYS)

    send_reminders(context)

    [email] = smtp_sink.messages
    assert "<b>{Rose}</b> turns 90" in email.text
    assert "&lt;b&gt;{Rose}&lt;/b&gt; turns 90" in email.html
    assert "<b>" not in email.html


def test_unsubscribe_header_turns_reminders_off(context, client, smtp_sink, owner, circle_path):
    owner.create_person(circle_path, birth=BIRTH_IN_THREE_DAYS)
    send_reminders(context)

    client.post(smtp_sink.messages[0].message["List-Unsubscribe"].strip("<>"))

    assert owner.get_json("/me")["email_on"] is False
