"""Sample accounts, farms and weather, dated relative to the time of seeding."""
