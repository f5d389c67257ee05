"""Runs the processes of deploy/compose.yaml on loopback, for fault tests and the benchmark."""
