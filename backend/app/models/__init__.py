"""SQLAlchemy mappings. Importing this package registers every table."""

from app.models.auth import AuthSession, SignInCode
from app.models.base import Base, OwnedRow, db
from app.models.block import BlockedPrefix, BlockEntry
from app.models.call import Call, DailyUsage
from app.models.greeting import Greeting
from app.models.group import Group, GroupMember
from app.models.job import Job
from app.models.message import Message
from app.models.profile import Profile
from app.models.push_token import PushToken
from app.models.service_number import ServiceNumber
from app.models.subscription import RetiredTransaction, Subscription

__all__ = [
    "AuthSession",
    "Base",
    "BlockEntry",
    "BlockedPrefix",
    "Call",
    "DailyUsage",
    "Greeting",
    "Group",
    "GroupMember",
    "Job",
    "Message",
    "OwnedRow",
    "Profile",
    "PushToken",
    "RetiredTransaction",
    "ServiceNumber",
    "SignInCode",
    "Subscription",
    "db",
]
