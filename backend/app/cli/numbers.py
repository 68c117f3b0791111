from typing import TextIO

import click
from flask.cli import AppGroup

from app.core.number_lists import NumberListError, parse_number_list
from app.services import service_numbers
from app.services.service_numbers import MIN_EXPIRED_DAYS, NumberState, PoolEntry

MAX_EXPIRED_DAYS = 3650

commands = AppGroup("numbers", help="Manage the pool of service numbers.")


@commands.command("import")
@click.argument("file", type=click.File(encoding="utf-8-sig", errors="replace"))
def import_numbers(file: TextIO) -> None:
    """Add the numbers in FILE (UTF-8 text or CSV, one number a line; - for standard input)."""
    try:
        number_list = parse_number_list(file)
    except NumberListError as error:
        raise click.ClickException(f"{error}. Nothing was imported.") from error
    if not number_list.numbers:
        raise click.ClickException("FILE has no phone numbers; expected UTF-8 text or CSV.")
    for line_number in number_list.skipped_line_numbers:
        click.echo(f"Skipped line {line_number}: no phone number", err=True)
    added_count = service_numbers.import_numbers(number_list.numbers)
    click.echo(f"Added: {added_count}")
    click.echo(f"Duplicates: {len(number_list.numbers) - added_count}")
    click.echo(f"Assigned to waiting accounts: {service_numbers.assign_waiting_accounts()}")


@commands.command("list")
@click.option(
    "--state", type=click.Choice(NumberState, case_sensitive=False), help="Show only this state."
)
def list_numbers(state: NumberState | None) -> None:
    """Print each number with its state. The totals go to standard error."""
    for entry in service_numbers.list_numbers():
        if state is None or entry.state is state:
            click.echo(_format_entry(entry))
    click.echo(f"Free numbers: {service_numbers.count_free_numbers()}", err=True)
    click.echo(f"Waiting accounts: {service_numbers.count_waiting_accounts()}", err=True)


@commands.command("release")
@click.option(
    "--expired-days",
    type=click.IntRange(MIN_EXPIRED_DAYS, MAX_EXPIRED_DAYS),
    default=MIN_EXPIRED_DAYS,
    show_default=True,
    help="Minimum number of days since the subscription ended.",
)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def release_numbers(expired_days: int, is_confirmed: bool) -> None:
    """Move the numbers of long-expired accounts into quarantine."""
    profiles = service_numbers.find_long_expired_profiles(expired_days)
    for profile in profiles:
        click.echo(f"{profile.service_number}\t{profile.email}")
    if profiles and not is_confirmed:
        click.confirm("Release these numbers?", abort=True)
    click.echo(f"Released: {service_numbers.release_expired_numbers(expired_days)}")


def _format_entry(entry: PoolEntry) -> str:
    columns = [entry.number_e164, entry.state]
    if entry.email:
        columns.append(entry.email)
    if entry.quarantined_until:
        columns.append(f"until {entry.quarantined_until:%Y-%m-%d}")
    return "\t".join(columns)
