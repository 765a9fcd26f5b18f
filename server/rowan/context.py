import threading
from dataclasses import dataclass, field

from rowan.clock import Clock
from rowan.database import Database
from rowan.domain.imports.progress import CommitProgress
from rowan.gateways.email import EmailGateway
from rowan.gateways.photo_storage import PhotoStorage
from rowan.gateways.telegram import TelegramGateway
from rowan.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """Everything that routes and jobs need from outside the process."""

    settings: Settings
    clock: Clock
    database: Database
    email_gateway: EmailGateway
    telegram_gateway: TelegramGateway
    photo_storage: PhotoStorage
    commit_progress: CommitProgress = field(default_factory=CommitProgress)
    shutdown_requested: threading.Event = field(default_factory=threading.Event)


def create_context(settings: Settings, clock: Clock) -> AppContext:
    return AppContext(
        settings=settings,
        clock=clock,
        database=Database(settings.database_path),
        email_gateway=EmailGateway(settings),
        telegram_gateway=TelegramGateway(settings),
        photo_storage=PhotoStorage(settings.photo_directory),
    )
