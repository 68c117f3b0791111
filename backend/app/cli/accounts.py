import click
from flask.cli import AppGroup

from app.schemas.auth import normalize_email
from app.services import account_deletion, auth

commands = AppGroup("accounts", help="Manage subscribers' accounts.")


@commands.command("delete")
@click.argument("email", type=normalize_email)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def delete_account(email: str, is_confirmed: bool) -> None:
    """Delete the account of EMAIL with its rows and audio, on its owner's request."""
    profile = auth.find_profile_by_email(email)
    if profile is None:
        raise click.ClickException(f"No account has email={email}.")
    if not is_confirmed:
        click.confirm(f"Permanently delete {email}?", abort=True)
    account_deletion.delete_account(profile.id, forwarding_deactivated=True)
    click.echo(f"Deleted {email}. Only its owner can cancel store billing and call forwarding.")
