from sqlalchemy import select, update

from rowan.models.holiday_cache import HolidayCache
from tests.support.api_user import get_field_errors
from tests.support.dates import list_occurrences

CACHED_ITEMS = [{"date": "2027-07-01", "name": "Cached Day"}]


def update_settings(user, circle_path, **changes):
    return user.patch(f"{circle_path}/holidays", json=changes)


def list_holiday_names(user, circle_path):
    return [item["name"] for item in user.get_json(f"{circle_path}/holidays")["items"]]


def overwrite_cache(context, **values):
    with context.database.begin_write() as session:
        session.execute(update(HolidayCache).values(**values))


def test_public_holidays_are_off_by_default(owner, circle_path):
    assert list_occurrences(owner, circle_path) == []


def test_public_holidays_occur_once_switched_on(owner, circle_path):
    update_settings(owner, circle_path, holidays_on=True).raise_for_status()

    occurrences = list_occurrences(owner, circle_path, "2027-12-28", "2028-01-01")

    assert [(item["date"], item["label"], item["event_id"]) for item in occurrences] == [
        ("2027-12-28", "Boxing Day (observed)", None),
        ("2028-01-01", "New Year's Day", None),
    ]


def test_region_adds_its_own_holidays(owner, circle_path):
    national_names = list_holiday_names(owner, circle_path)

    update_settings(owner, circle_path, region="ENG").raise_for_status()

    assert "Easter Monday" in set(list_holiday_names(owner, circle_path)) - set(national_names)


def test_regions_are_listed_by_name(owner, circle_path):
    regions = owner.get_json(f"{circle_path}/holidays")["regions"]

    assert regions[0] == {"code": "ENG", "name": "England"}


def test_regions_are_named_in_russian(owner, circle_path):
    owner.patch("/me", json={"locale": "ru"}).raise_for_status()

    regions = owner.get_json(f"{circle_path}/holidays")["regions"]

    assert [region["name"] for region in regions] == [
        "Англия",
        "Северная Ирландия",
        "Уэльс",
        "Шотландия",
    ]


def test_new_country_clears_the_region(owner, circle_path):
    update_settings(owner, circle_path, region="ENG").raise_for_status()

    update_settings(owner, circle_path, country="DE").raise_for_status()

    assert owner.get_json(f"{circle_path}/holidays")["region"] is None


def test_region_of_another_country_gets_422(owner, circle_path):
    assert get_field_errors(update_settings(owner, circle_path, region="BY")) == {
        "region": "invalid"
    }


def test_each_member_reads_names_in_their_own_language(owner, circle_path, add_member):
    update_settings(owner, circle_path, country="RU").raise_for_status()
    russian_reader = add_member("olga", locale="ru")

    assert "Victory Day" in list_holiday_names(owner, circle_path)
    assert "День Победы" in list_holiday_names(russian_reader, circle_path)


def test_names_fall_back_to_english_where_russian_is_missing(create_user):
    user = create_user("olga", locale="ru", country="DE")

    holidays = user.get_json(f"{user.create_circle()}/holidays")

    assert (holidays["items"][0]["name"], holidays["is_translated"]) == ("New Year's Day", False)


def test_country_without_data_has_no_holidays(owner, circle_path):
    update_settings(owner, circle_path, country="TA", holidays_on=True).raise_for_status()

    assert (list_holiday_names(owner, circle_path), list_occurrences(owner, circle_path)) == (
        [],
        [],
    )


def test_contributor_cannot_change_holiday_settings(contributor, circle_path):
    assert update_settings(contributor, circle_path, holidays_on=True).status_code == 403


def test_editor_can_change_holiday_settings(editor, circle_path):
    assert update_settings(editor, circle_path, holidays_on=True).status_code == 204


def test_second_request_is_served_from_the_cache(owner, circle_path, context):
    list_holiday_names(owner, circle_path)
    overwrite_cache(context, items=CACHED_ITEMS)

    assert list_holiday_names(owner, circle_path) == ["Cached Day"]


def test_package_upgrade_replaces_the_cached_year(owner, circle_path, context):
    expected_names = list_holiday_names(owner, circle_path)
    overwrite_cache(context, items=CACHED_ITEMS, package_version="0.1")

    names = list_holiday_names(owner, circle_path)

    with context.database.begin_read() as session:
        cached_items = session.scalars(select(HolidayCache.items)).one()
    assert names == [item["name"] for item in cached_items] == expected_names
