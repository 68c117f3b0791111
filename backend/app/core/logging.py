"""JSON logs from which phone numbers, codes, e-mail addresses and tokens are removed."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

REDACTIONS = (
    (re.compile(r"eyJ[\w-]+\.[\w-]+\.[\w-]*|(?<=Bearer )\S+"), "[token]"),
    # The lookarounds leave the digit groups of a UUID intact.
    (re.compile(r"(?<![\w-])\+?\d{6,}(?![\w-])"), "[number]"),
    (re.compile(r"[\w.+-]{1,64}@[\w-]+\.[\w.-]+"), "[email]"),
    # PostgreSQL quotes the offending row, which can hold a transcript.
    (re.compile(r"(?<=DETAIL:).*"), " [row]"),
)


def redact_text(text: str) -> str:
    for pattern, replacement in REDACTIONS:
        text = pattern.sub(replacement, text)
    return text


def redact_event(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: value if isinstance(value, int | float | None) else redact_text(str(value))
        for key, value in event.items()
    }


def configure_logging() -> None:
    """Send structlog and standard library records through one redacting JSON formatter."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                redact_event,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
