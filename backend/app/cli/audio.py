import click
from flask.cli import AppGroup

from app.integrations.storage import AudioNotFoundError, StorageUnavailableError
from app.services.context import get_integrations

commands = AppGroup("audio", help="Manage the stored audio.")


@commands.command("reencrypt")
def reencrypt_all_audio() -> None:
    """Encrypt all stored audio with the first of AUDIO_ENCRYPTION_KEYS."""
    storage = get_integrations().audio_storage
    # A directory listing can repeat or skip the files that are replaced while it is read.
    audio_keys = [audio.audio_key for audio in storage.list_audio()]
    success_count = failure_count = 0
    for audio_key in audio_keys:
        try:
            storage.reencrypt_audio(audio_key)
            success_count += 1
        except AudioNotFoundError:
            continue  # Purged since the listing.
        except StorageUnavailableError as error:
            click.echo(str(error), err=True)
            failure_count += 1
    click.echo(f"Re-encrypted files: {success_count}")
    if failure_count:
        raise click.ClickException(
            f"failure_count={failure_count}; keep the previous keys and run the command again"
        )
