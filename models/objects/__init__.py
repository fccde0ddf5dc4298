"""Recipe for the object detector."""
