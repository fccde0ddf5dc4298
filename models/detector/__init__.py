"""The line detector: drawn scenes, training, and the graphs around it."""
