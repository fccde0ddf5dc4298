"""What the detector tells about a line. modules/vision/text/runs.ts reads the same order."""

# The height channel is log(height / USUAL_HEIGHT).
USUAL_HEIGHT = 24
HEIGHT = slice(0, 1)
# Cosine and sine of twice the line's angle, which is blind to a half turn.
AXIS = slice(1, 3)
LIGHT_INK = slice(3, 4)
TRAITS = 4
