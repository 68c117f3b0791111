"""The production stack as real processes, for the fault tests and the benchmarks."""
