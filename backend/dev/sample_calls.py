"""One week of calls for a sample account. The numbers are invented."""

from dataclasses import dataclass

from app.core.caller_identity import CallerIdentity
from app.core.enums import CallOutcome
from dev.scripts import Script

MARCO = CallerIdentity("+393335550123")
MOTHER = CallerIdentity("+393475550111")
FATHER = CallerIdentity("+393355550112")
SARA = CallerIdentity("+393285550145")
LUCA = CallerIdentity("+393405550167")
EMILY = CallerIdentity("+442079460123")
COURIER = CallerIdentity("+393335550188")
TELEMARKETER = CallerIdentity("+390255500911")
WITHHELD = CallerIdentity(None, is_withheld=True)
REVEALED = CallerIdentity(None, is_withheld=True, revealed_number="+393475550198")

# The calls of day 0 are placed as if it were now this time.
REFERENCE_TIME = "09:41"


@dataclass(frozen=True)
class SampleCall:
    days_ago: int
    time: str
    caller: CallerIdentity
    outcome: CallOutcome
    script: Script | None = None


# Oldest first. Only a Basic account gets the alert, which follows that day's third message.
SAMPLE_CALLS = (
    SampleCall(6, "10:12", TELEMARKETER, CallOutcome.BLOCKED),
    SampleCall(6, "11:40", LUCA, CallOutcome.HUNG_UP),
    SampleCall(6, "18:25", FATHER, CallOutcome.MESSAGE, Script.BOILER),
    SampleCall(5, "16:05", MOTHER, CallOutcome.HUNG_UP),
    SampleCall(4, "09:15", TELEMARKETER, CallOutcome.BLOCKED),
    SampleCall(4, "12:30", WITHHELD, CallOutcome.HUNG_UP),
    SampleCall(4, "14:47", TELEMARKETER, CallOutcome.BLOCKED),
    SampleCall(4, "15:20", MARCO, CallOutcome.HUNG_UP),
    SampleCall(4, "19:02", SARA, CallOutcome.MESSAGE, Script.COFFEE),
    SampleCall(3, "08:55", COURIER, CallOutcome.HUNG_UP),
    SampleCall(3, "17:34", LUCA, CallOutcome.HUNG_UP),
    SampleCall(2, "11:08", LUCA, CallOutcome.MESSAGE, Script.MEETING),
    SampleCall(2, "13:21", TELEMARKETER, CallOutcome.BLOCKED),
    SampleCall(1, "10:26", COURIER, CallOutcome.MESSAGE, Script.COURIER),
    SampleCall(1, "12:03", MOTHER, CallOutcome.MESSAGE, Script.SUNDAY_LUNCH),
    SampleCall(1, "17:48", EMILY, CallOutcome.MESSAGE, Script.LONDON_VISIT),
    SampleCall(1, "21:15", SARA, CallOutcome.ALERT_ONLY),
    SampleCall(0, "08:11", WITHHELD, CallOutcome.HUNG_UP),
    SampleCall(0, "08:40", REVEALED, CallOutcome.MESSAGE, Script.DENTIST),
    SampleCall(0, "09:02", TELEMARKETER, CallOutcome.BLOCKED),
    SampleCall(0, "09:36", MARCO, CallOutcome.MESSAGE, Script.GARAGE),
)
