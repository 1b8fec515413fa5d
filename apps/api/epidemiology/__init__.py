"""Vineyard disease models: pure functions over NumPy arrays, without Django, a clock or I/O."""
