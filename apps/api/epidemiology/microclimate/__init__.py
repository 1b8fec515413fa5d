"""Quantities derived from the hourly weather that several models read."""
