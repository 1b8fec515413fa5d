"""Active ingredients: the catalogue and the matching of typed names."""
