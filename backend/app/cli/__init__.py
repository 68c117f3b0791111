"""Operator commands, run as `flask --app app.wsgi <group> <command>`."""

from app.cli import accounts, audio, numbers, speech, transcripts

COMMAND_GROUPS = (
    accounts.commands,
    audio.commands,
    numbers.commands,
    speech.commands,
    transcripts.commands,
)
