"""Result types of the engine: codes and metric numbers, which the app words."""
