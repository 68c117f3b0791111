"""The server's metrics. Each scrape reads PostgreSQL, so they cover any number of processes."""

from collections.abc import Iterator, Mapping

from flask import Flask
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector

from app.services import monitoring, service_numbers


class DatabaseCollector(Collector):
    """The scrape fails while PostgreSQL is unavailable, which sets the target's `up` to 0."""

    def __init__(self, app: Flask) -> None:
        self._app = app

    def collect(self) -> list[GaugeMetricFamily]:
        with self._app.app_context():
            return list(_read_gauges())


def _read_gauges() -> Iterator[GaugeMetricFamily]:
    yield _create_labelled_gauge(
        "rispondo_recent_calls",
        "Finished calls that started in the last hour.",
        "outcome",
        monitoring.count_recent_calls(),
    )
    yield GaugeMetricFamily(
        "rispondo_free_service_numbers",
        "Service numbers that can be assigned.",
        service_numbers.count_free_numbers(),
    )
    yield GaugeMetricFamily(
        "rispondo_waiting_accounts",
        "Paying accounts without a service number.",
        service_numbers.count_waiting_accounts(),
    )
    yield GaugeMetricFamily(
        "rispondo_stale_subscriptions",
        "Active subscriptions that their store has not confirmed for two days.",
        monitoring.count_stale_subscriptions(),
    )
    yield _create_labelled_gauge(
        "rispondo_transcriptions",
        "Messages whose transcription is pending or has failed.",
        "state",
        monitoring.count_untranscribed_messages(),
    )
    yield GaugeMetricFamily(
        "rispondo_recent_push_failures",
        "Devices for which a push was abandoned in the last hour.",
        monitoring.count_recent_push_failures(),
    )
    yield _create_labelled_gauge(
        "rispondo_oldest_job_age_seconds",
        "Age of the oldest unfinished job, or 0.",
        "kind",
        monitoring.get_oldest_job_ages_s(),
    )
    yield GaugeMetricFamily(
        "rispondo_oldest_deletion_age_seconds",
        "Time since the deletion of the oldest message that awaits the purge, or 0.",
        monitoring.get_oldest_deletion_age_s(),
    )


def _create_labelled_gauge(
    name: str, description: str, label_name: str, values: Mapping[str, float]
) -> GaugeMetricFamily:
    gauge = GaugeMetricFamily(name, description, labels=[label_name])
    for label_value, value in values.items():
        gauge.add_metric([label_value], value)
    return gauge
