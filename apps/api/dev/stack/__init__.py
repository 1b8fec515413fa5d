"""A disposable deployment on loopback for the end-to-end tests, fault tests and benchmarks."""
