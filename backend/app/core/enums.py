"""Enumerations shared by the database, the API and the integrations."""

from enum import StrEnum, auto


class Network(StrEnum):
    TIM = auto()
    VODAFONE = auto()
    WIND_TRE = auto()
    ILIAD = auto()
    OTHER = auto()


class Plan(StrEnum):
    NONE = auto()
    BASIC_YEAR = auto()
    PREMIUM_MONTH = auto()
    PREMIUM_YEAR = auto()


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    GRACE = auto()
    EXPIRED = auto()


class Store(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class TrunkNumberFormat(StrEnum):
    """How the trunk writes a number that starts with neither `+` nor `00`."""

    NATIONAL = auto()
    INTERNATIONAL_WITHOUT_PLUS = auto()


class CallAction(StrEnum):
    REJECT = auto()
    PLAY = auto()
    RECORD = auto()


class CallOutcome(StrEnum):
    MESSAGE = auto()
    ALERT_ONLY = auto()
    BLOCKED = auto()
    HUNG_UP = auto()


class ForwardingCheckState(StrEnum):
    PENDING = auto()
    PASSED = auto()
    FAILED = auto()


class TranscriptState(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()
    SKIPPED = auto()


class GreetingKind(StrEnum):
    DEFAULT = auto()
    PRIVATE = auto()
    FOREIGN = auto()
    GROUP = auto()
    CALLER = auto()


class GreetingSource(StrEnum):
    RECORDED = auto()
    SYNTHETIC = auto()


class Language(StrEnum):
    IT = auto()
    EN = auto()


class BlockReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    OTHER = auto()


class BlockRule(StrEnum):
    NUMBER = auto()
    WITHHELD = auto()
    PREFIX = auto()
    KNOWN_SPAM = auto()


class JobKind(StrEnum):
    TRANSCRIPTION = auto()
    PUSH = auto()


class Resource(StrEnum):
    """Names that a live event uses to tell the app what to refetch."""

    ME = auto()
    MESSAGES = auto()
    CALLS = auto()
    GREETINGS = auto()
    GROUPS = auto()
    BLOCKS = auto()
