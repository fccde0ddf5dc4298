"""An endless stream of labelled training lines, in batches of one width."""

import re
from collections.abc import Iterator
from itertools import islice
from random import Random
from typing import NamedTuple

import cv2
import numpy as np

from drawing import fonts, words
from drawing.ink import Ink, draw_ink
from drawing.scripts import READABLE, UNREADABLE
from recogniser import crops
from recogniser.alphabet import UNKNOWN_WORD, label_of

WRITERS = {"text": words.prose, "display": words.heading, "receipt": words.receipt_row}
STYLES: tuple[fonts.Style, ...] = ("text", "display", "receipt")
STYLE_SHARES = {"Latn": (36, 30, 34), "Deva": (62, 33, 5)}
OTHER_STYLE_SHARES = (80, 11, 9)
KINDS = {"readable": 92, "foreign": 4, "upside-down": 2.5, "clutter": 1.5}
NON_LATIN = re.compile("[\u0600-\u1fff\u3000-\uabff]")
POOL = 600


class Sample(NamedTuple):
    picture: np.ndarray
    label: str


def _write(rng: Random, script: str, kind: str) -> tuple[str, Ink | None, fonts.Style]:
    if kind == "clutter":
        return "", crops.clutter(rng), "display"
    if kind == "foreign":
        source = rng.choice([s for s in READABLE + UNREADABLE if s not in (script, "Latn")])
    else:
        source = "Latn" if rng.random() < (0.48 if script == "Deva" else 0.1) else script
    style = rng.choices(STYLES, STYLE_SHARES.get(source, OTHER_STYLE_SHARES))[0]
    writer = WRITERS[style] if rng.random() < 0.65 else words.line
    text = (writer if kind == "readable" else words.heading)(rng, source, rng.randint(1, 26))
    spaced = source == "Latn" and style != "text" and rng.random() < 0.15
    tracking = rng.uniform(-0.04, 0.18) if spaced else 0
    return text, draw_ink(text, fonts.choose(rng, source, style), crops.EM, tracking), style


def samples(rng: Random, script: str) -> Iterator[Sample]:
    neighbour = crops.clutter(rng)
    while True:
        kind = rng.choices(list(KINDS), list(KINDS.values()))[0]
        text, ink, style = _write(rng, script, kind)
        if ink is None:
            continue
        picture = crops.crop(rng, ink, neighbour, not NON_LATIN.search(text), style)
        if kind == "readable":
            neighbour = ink
            yield Sample(picture, label_of(text))
        else:
            turned = cv2.flip(picture, -1) if kind == "upside-down" else picture
            yield Sample(turned, " ".join(UNKNOWN_WORD for _ in text.split()))


def batches(
    rng: Random, script: str, height: int, span: int
) -> Iterator[tuple[np.ndarray, list[str]]]:
    """Each batch is about `span` heights of line in all."""

    def aspect(sample: Sample) -> float:
        return sample.picture.shape[1] / sample.picture.shape[0]

    stream = samples(rng, script)
    while True:
        groups: list[list[Sample]] = [[]]
        for sample in sorted(islice(stream, POOL), key=aspect, reverse=True):
            if groups[-1] and len(groups[-1]) * aspect(groups[-1][0]) >= span:
                groups.append([])
            groups[-1].append(sample)
        for group in rng.sample(groups, len(groups)):
            # Few distinct shapes, because PyTorch prepares its kernels afresh for each.
            width = 12 * max(2, round(aspect(group[len(group) // 4]) * height / 12))
            lines = np.ones((len(group), 1, height, width), np.float32)
            for line, sample in zip(lines, group, strict=True):
                own = round(aspect(sample) * height)
                own = width if own > 0.87 * width else own
                line[0, :, :own] = cv2.resize(sample.picture, (own, height))
            yield lines, [sample.label for sample in group]
