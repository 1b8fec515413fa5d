"""The spray advice of one unit, by the same rules for every disease."""
