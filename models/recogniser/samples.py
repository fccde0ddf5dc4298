"""An endless stream of labelled training lines, in batches of one width."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from random import Random
from typing import NamedTuple

import cv2
import numpy as np

from drawing import figures, fonts, words
from drawing.ink import Ink, draw_ink
from drawing.scripts import READABLE, UNREADABLE
from recogniser import crops
from recogniser.alphabet import UNKNOWN_WORD, label_of

WRITERS = {"text": words.prose, "display": words.heading, "receipt": words.receipt_row}
STYLES: tuple[fonts.Style, ...] = ("text", "display", "receipt")
STYLE_SHARES = {"Latn": (28, 32, 40), "Deva": (54, 42, 4)}
OTHER_STYLE_SHARES = (78, 11, 11)
KINDS = {"readable": 85, "cell": 8, "foreign": 3.5, "upside-down": 2, "clutter": 1.5}
NON_LATIN = re.compile("[\u0600-\u1fff\u3000-\uabff]")
WIDTH_RATIO, NARROWEST = 1.25, 1.9


class Sample(NamedTuple):
    picture: np.ndarray
    label: str


def _write(rng: Random, script: str, kind: str) -> tuple[str, Ink | None, fonts.Style]:
    if kind == "clutter":
        return "", crops.clutter(rng), "display"
    if kind == "foreign":
        source = rng.choice([s for s in READABLE + UNREADABLE if s not in (script, "Latn")])
    else:
        latin_share = 0.7 if kind == "cell" else 0.4 if script == "Deva" else 0.1
        source = "Latn" if rng.random() < latin_share else script
    style = rng.choices(STYLES, STYLE_SHARES.get(source, OTHER_STYLE_SHARES))[0]
    writer = WRITERS[style] if rng.random() < 0.65 else words.line
    length = rng.randint(1, 55 if style == "text" and rng.random() < 0.12 else 24)
    if kind == "cell":
        text = figures.cell(rng)
    else:
        text = (writer if kind == "readable" else words.heading)(rng, source, length)
    spaced = source == "Latn" and style != "text" and rng.random() < 0.3
    tracking = rng.triangular(-0.08, 0.2, -0.05) if spaced else 0
    rupee_scale = rng.choice([0.75, 0.875, 1, 1, 1, 1.125])  # It often comes from another font.
    faces = fonts.choose(rng, source, style)
    return text, draw_ink(text, faces, crops.EM, tracking, rupee_scale), style


def samples(rng: Random, script: str) -> Iterator[Sample]:
    neighbour = crops.clutter(rng)
    while True:
        kind = rng.choices(list(KINDS), list(KINDS.values()))[0]
        text, ink, style = _write(rng, script, kind)
        if ink is None:
            continue
        picture = crops.crop(rng, ink, neighbour, not NON_LATIN.search(text), style)
        if kind in ("readable", "cell"):
            neighbour = ink
            yield Sample(picture, label_of(text))
        else:
            turned = cv2.flip(picture, -1) if kind == "upside-down" else picture
            yield Sample(turned, " ".join(UNKNOWN_WORD for _ in text.split()))


def batches(
    rng: Random, script: str, height: int, span: int
) -> Iterator[tuple[np.ndarray, list[str]]]:
    """Each batch is about `span` heights of line in all."""
    waiting: dict[int, list[Sample]] = defaultdict(list)
    for sample in samples(rng, script):
        aspect = sample.picture.shape[1] / sample.picture.shape[0]
        # Lines are stretched to a few widths, because PyTorch prepares kernels afresh for each.
        nearest = WIDTH_RATIO ** round(math.log(max(aspect, NARROWEST), WIDTH_RATIO))
        width = round(nearest * height)
        waiting[width].append(sample)
        if (len(waiting[width]) + 0.5) * nearest < span:
            continue
        group = waiting.pop(width)
        lines = np.ones((len(group), 1, height, width), np.float32)
        for line, (picture, _) in zip(lines, group, strict=True):
            own = round(picture.shape[1] / picture.shape[0] * height)
            own = own if own * WIDTH_RATIO < width else width
            line[0, :, :own] = cv2.resize(picture, (own, height))
        yield lines, [label for _, label in group]
