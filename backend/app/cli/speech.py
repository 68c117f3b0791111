from typing import BinaryIO

import click
from flask.cli import AppGroup

from app.core.audio_codec import InvalidAudioError
from app.services.transcripts import transcribe_recording

commands = AppGroup("speech", help="Check the speech model.")


@commands.command("transcribe")
@click.argument("audio_file", type=click.File("rb"))
def transcribe_file(audio_file: BinaryIO) -> None:
    """Print the transcript that AUDIO_FILE would get as a message."""
    try:
        words = transcribe_recording(audio_file.read())
    except (InvalidAudioError, FileNotFoundError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(" ".join(word.text for word in words))
