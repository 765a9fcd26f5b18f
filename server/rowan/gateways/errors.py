"""Outcomes of a failed delivery, shared by every channel. Messages hold no address or token."""


class DeliveryError(Exception):
    """The message was not confirmed as delivered."""


class TemporaryDeliveryError(DeliveryError):
    """The message was definitely not delivered, and a later attempt may succeed."""


class ChannelUnavailableError(TemporaryDeliveryError):
    """The channel accepts no message at present, whatever the recipient."""


class PermanentDeliveryError(DeliveryError):
    """The message was refused, and another attempt would be refused too."""


class UnknownOutcomeError(DeliveryError):
    """The message was handed over without confirmation, so a retry could duplicate it."""
