"""The vine: its growth, its observed symptoms and its protection."""
