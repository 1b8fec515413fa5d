"""Downy mildew (Plasmopara viticola)."""
