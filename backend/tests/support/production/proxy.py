"""nginx with the deployed configuration, in which only addresses and paths are replaced."""

from pathlib import Path

import trustme

from tests.support.ports import LOOPBACK_HOST, reserve_port
from tests.support.production.processes import ServerProcess
from tests.support.production.release import REPOSITORY_DIRECTORY

BUFFERING_MODULES = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


class ProxyServer(ServerProcess):
    def __init__(self, directory: Path, api_address: str, realtime_address: str) -> None:
        self.port = reserve_port()
        self.url = f"https://{LOOPBACK_HOST}:{self.port}"
        self.authority_path = _write_certificates(directory)

        temporary_paths = "".join(f"{name}_temp_path {name};" for name in BUFFERING_MODULES)
        replacements = {
            "listen 443": f"listen {LOOPBACK_HOST}:{self.port}",
            "resolver 127.0.0.11": "# resolver",
            "api:8000": api_address,
            "realtime:8000": realtime_address,
            "/etc/rispondo/tls": str(directory),
            "http {": "http {" + temporary_paths,
        }
        configuration = (REPOSITORY_DIRECTORY / "nginx" / "nginx.conf").read_text()
        for text, replacement in replacements.items():
            if text not in configuration:
                raise ValueError(f"nginx.conf does not contain text={text!r}")
            configuration = configuration.replace(text, replacement)
        (directory / "nginx.conf").write_text(configuration)

        self._pid_path = directory / "nginx.pid"
        # A single process keeps the current user, who can read `directory`.
        directives = f"daemon off; master_process off; pid {self._pid_path};"
        super().__init__(
            ["nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr", "-g", directives],
            ready_text="",
            log_path=directory / "proxy.log",
            working_directory=directory,
        )

    def is_ready(self) -> bool:
        """nginx logs nothing at start-up, and writes its pid file after it has bound the port."""
        return self._pid_path.exists()


def _write_certificates(directory: Path) -> Path:
    """Write a certificate for the loopback address, and return the path of its authority."""
    authority = trustme.CA()
    certificate = authority.issue_cert(LOOPBACK_HOST)
    certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
    certificate.private_key_pem.write_to_path(directory / "privkey.pem")
    authority.cert_pem.write_to_path(directory / "authority.pem")
    return directory / "authority.pem"
