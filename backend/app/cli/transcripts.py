import click
from flask.cli import AppGroup

from app.services.transcripts import retry_failed_transcriptions

commands = AppGroup("transcripts", help="Manage the transcription of messages.")


@commands.command("retry")
def retry_transcriptions() -> None:
    """Queue every failed transcription again."""
    click.echo(f"Queued transcriptions: {retry_failed_transcriptions()}")
