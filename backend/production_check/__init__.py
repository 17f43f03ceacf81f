"""Tests of a deployment with production settings. Run with `pytest production_check`."""
