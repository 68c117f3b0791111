"""Helpers for tests and benchmarks that run the gateway. They use loopback addresses only."""
