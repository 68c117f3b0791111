"""`python -m dev` prepares the dev database, then runs the API, the worker and the gateway."""

import os
import shlex
import shutil
import signal
import subprocess
import sys

import click

from dev import local_servers
from dev.accounts import TEST_LOGINS, create_missing_test_logins
from dev.application import app
from dev.settings import settings


@click.command()
@click.option("--reset", is_flag=True, help="Delete the dev database, audio and queues first.")
@click.option("--reload", is_flag=True, help="Restart the API when its code changes.")
def main(reset: bool, reload: bool) -> None:
    if reset:
        delete_dev_data()
    settings.dev_data_directory.mkdir(parents=True, exist_ok=True)
    local_servers.prepare_database(settings.database_url)
    with app.app_context():
        create_missing_test_logins()

    click.echo(f"API: {settings.api_url}")
    click.echo(f"SIP gateway: udp://127.0.0.1:{settings.sip_port}")
    for login in TEST_LOGINS:
        click.echo(f"Test login: {login.email} / {login.password}")
    run_processes(reload=reload)


def delete_dev_data() -> None:
    local_servers.drop_database(settings.database_url)
    local_servers.delete_redis_keys(settings.redis_url, settings.redis_key_prefix)
    for directory_name in ("audio", "spool"):
        shutil.rmtree(settings.dev_data_directory / directory_name, ignore_errors=True)


def run_processes(*, reload: bool) -> None:
    """Run until one process exits or a signal arrives, then stop the others."""
    schedule_path = shlex.quote(str(settings.dev_data_directory / "celery-schedule"))
    commands = (
        f"gunicorn dev.application:app --bind {settings.dev_host}:{settings.api_port} --threads 32"
        " --graceful-timeout 1 --log-level warning --no-control-socket"
        f" {'--reload' if reload else ''}",
        "celery --quiet --app dev.application:celery worker --concurrency 2"
        f" --without-mingle --without-gossip --beat --schedule {schedule_path}",
        "gateway",
    )
    environment = os.environ | {
        "API_URL": settings.api_url,
        "TELEPHONY_SECRET": settings.telephony_secret.get_secret_value(),
        "SIP_HOST": "127.0.0.1",
        "SIP_PORT": str(settings.sip_port),
        "TRUNK_ADDRESSES": "127.0.0.1",
        "SPOOL_DIRECTORY": str(settings.dev_data_directory / "spool"),
    }
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    processes = [
        subprocess.Popen([sys.executable, "-m", *shlex.split(command)], env=environment)
        for command in commands
    ]
    try:
        process_id, _status = os.wait()
        raise SystemExit(f"Process pid={process_id} exited; stopping the others.")
    except KeyboardInterrupt:
        pass
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait()


main()
