"""The disease models, each behind the `DiseaseModel` interface."""
