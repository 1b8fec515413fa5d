"""The farm data that accompanies a question."""
