"""Support code that the tests, the production check and the benchmarks share."""
