"""The Prometheus files, and their agreement with what the running processes export."""

import re

import requests

from tests.support.production.processes import run_command
from tests.support.production.release import REPOSITORY_DIRECTORY

PROMETHEUS_DIRECTORY = REPOSITORY_DIRECTORY / "prometheus"


def find_names(pattern, file_name):
    return set(re.findall(pattern, (PROMETHEUS_DIRECTORY / file_name).read_text()))


def run_promtool(*arguments):
    return run_command(["promtool", *arguments], PROMETHEUS_DIRECTORY)


def test_configuration_and_rules_are_valid():
    assert "SUCCESS" in run_promtool("check", "config", "prometheus.yml")


def test_rules_pass_their_unit_tests():
    assert "SUCCESS" in run_promtool("test", "rules", "alerts.test.yml")


def test_every_rule_has_a_unit_test():
    tested_names = find_names(r"alertname: (\w+)", "alerts.test.yml")

    assert tested_names == find_names(r"alert: (\w+)", "alerts.yml")


def test_every_metric_of_the_rules_is_exported(stack):
    urls = [f"{stack.metrics.url}/metrics", stack.gateway.metrics_url]
    exposition = "".join(requests.get(url, timeout=30).text for url in urls)

    exported_names = set(re.findall(r"# TYPE (\w+)", exposition))

    assert find_names(r"rispondo_\w+", "alerts.yml") <= exported_names


def test_scrape_fails_while_postgres_is_down(stack):
    with stack.postgres.simulate_crash():
        response = requests.get(f"{stack.metrics.url}/metrics", timeout=30)

    assert response.status_code == 500
