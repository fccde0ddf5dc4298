"""What the detector tells about a line. modules/vision/text/runs.ts reads the same order."""

SCRIPTS = ["Latn", "Deva", "Beng", "Gujr", "Guru", "Orya", "Taml", "Telu", "Knda", "Mlym", "Arab"]
UNKNOWN_SCRIPT = len(SCRIPTS)
UNLABELLED = -1

# The height channel is log(height / USUAL_HEIGHT).
USUAL_HEIGHT = 24
HEIGHT = slice(0, 1)
# Cosine and sine of twice the line's angle: exact, but blind to a half turn.
AXIS = slice(1, 3)
# Cosine and sine of the angle itself: rough, and settles the half turn.
HEADING = slice(3, 5)
LIGHT_INK = slice(5, 6)
SCRIPT = slice(6, 7 + len(SCRIPTS))
