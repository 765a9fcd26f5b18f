"""Seeds the demo families, with every date relative to today."""

from dev.server.demo.demo_family import load_demo_families
from dev.server.demo.seed_chronicle import create_newsletters, create_stories
from dev.server.demo.seed_dates import create_dates
from dev.server.demo.seed_people import create_circle, create_people, create_relations
from rowan.context import AppContext


def seed_demo_data(context: AppContext) -> None:
    now = context.clock.now()
    for family in load_demo_families():
        with context.database.begin_write() as session:
            viewers = create_circle(session, family, now)
            owner = viewers[family.members[0].person]
            create_people(session, family, viewers)
            create_relations(session, family, owner)
            create_dates(session, family, owner)
        create_stories(context, family, viewers)
        create_newsletters(context, owner)
