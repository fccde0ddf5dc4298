"""Draws one line of text as a mask of its ink."""

import re
from collections.abc import Sequence
from functools import lru_cache
from itertools import groupby
from typing import NamedTuple

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from drawing.fonts import Face

ARABIC = re.compile("[\u0621-\u06d3]")
# A word in a joined script must come from one face; any other character may fall back alone.
UNBREAKABLE = re.compile("[\u0621-\u06d3\u0900-\u0963\u0970-\u109f\uabc0-\uabff\u200c\u200d]+|.")
RIGHT_TO_LEFT_UNBREAKABLE = re.compile(r"\S+| ")


class Ink(NamedTuple):
    mask: np.ndarray
    baseline: int


@lru_cache(maxsize=600)
def _font(path: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, size, layout_engine=ImageFont.Layout.RAQM)


def draw_ink(
    text: str, faces: Sequence[Face], size: int, tracking: float = 0, rupee_scale: float = 1
) -> Ink | None:
    """The text at `size` px per em, or None if a glyph is missing. `tracking` is in ems."""
    right_to_left = bool(ARABIC.search(text))
    pieces = []
    for piece in (RIGHT_TO_LEFT_UNBREAKABLE if right_to_left else UNBREAKABLE).findall(text):
        face = next((face for face in faces if face.covers(piece)), None)
        if face is None:
            return None
        scale = rupee_scale if piece == "₹" else 1
        pieces.append((_font(face.path, round(size * scale)), piece))
    if not tracking:
        by_font = groupby(pieces, key=lambda piece: piece[0])
        pieces = [(font, "".join(part for _, part in run)) for font, run in by_font]

    direction = "rtl" if right_to_left else "ltr"
    runs = pieces[:: -1 if right_to_left else 1]
    widths = [font.getlength(run, direction=direction) + tracking * size for font, run in runs]
    sheet = Image.new("L", (int(sum(widths)) + 2 * size, 4 * size))
    pen, x, baseline = ImageDraw.Draw(sheet), float(size), size * 8 // 3
    for (font, run), width in zip(runs, widths, strict=True):
        pen.text((round(x), baseline), run, 255, font, anchor="ls", direction=direction)
        x += width
    mask = np.asarray(sheet)
    left, top, width, height = cv2.boundingRect(mask)
    return Ink(mask[top : top + height, left : left + width], baseline - top) if width else None
