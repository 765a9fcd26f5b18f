from dataclasses import replace
from datetime import UTC, datetime, timedelta
from io import BytesIO

from dateutil.relativedelta import relativedelta

from dev.server.demo.demo_family import DemoFamily
from dev.server.demo.illustrations import draw_illustration
from rowan.authorization import Viewer
from rowan.context import AppContext
from rowan.domain.enums import StoryVisibility
from rowan.domain.send_time import SEND_TIME
from rowan.schemas.stories import StoryCreate
from rowan.services.newsletters.building import build_newsletter
from rowan.services.photos import upload_photo
from rowan.services.stories import create_story

NEWSLETTER_COUNT = 4


def create_stories(context: AppContext, family: DemoFamily, viewers: dict[str, Viewer]) -> None:
    for story in family.stories:
        author = viewers[story.author]
        person_ids = [family.get_id(key) for key in story.people]
        photo_ids = []
        if story.illustration is not None:
            file = BytesIO(draw_illustration(story.illustration))
            photo_ids.append(upload_photo(context, author, file).id)
        payload = StoryCreate(
            id=family.get_id(story.title),
            title=story.title,
            body=story.body,
            kind=story.kind,
            happened=story.happened.to_date_value(author.today),
            visibility=StoryVisibility.PRIVATE if story.viewers else StoryVisibility.CIRCLE,
            person_ids=person_ids,
            viewer_ids=[viewers[key].user.id for key in story.viewers],
            photo_ids=photo_ids,
            question_id=story.question_id,
            question_person_id=person_ids[0] if story.question_id else None,
        )
        backdated_author = replace(author, now=author.now - timedelta(days=story.written_days_ago))
        with context.database.begin_write(author.user.id) as session:
            create_story(session, backdated_author, context.photo_storage, payload)


def create_newsletters(context: AppContext, owner: Viewer) -> None:
    """Build the issues of this month and the months before it. The job mails this month's."""
    with context.database.begin_write() as session:
        for months_ago in range(NEWSLETTER_COUNT):
            first_day = owner.today + relativedelta(months=-months_ago, day=1)
            built_at = datetime.combine(first_day, SEND_TIME, UTC)
            session.add(build_newsletter(session, owner.circle.id, first_day, built_at))
