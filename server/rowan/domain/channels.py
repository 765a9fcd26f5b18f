from enum import StrEnum


class ReminderChannel(StrEnum):
    EMAIL = "email"
    TELEGRAM = "telegram"
