"""Trains the small network that tells a straightened line's script and way up."""

import re
from collections import deque
from collections.abc import Iterator
from itertools import islice
from random import Random

import cv2
import numpy as np
import torch
from torch import nn
from torch.nn import functional

from drawing import fonts, words
from drawing.ink import draw_ink
from drawing.scripts import READABLE
from recogniser import crops

from .fit import Losses, fit, options_parser
from .lettering import choose_unreadable
from .network import conv

ROWS = 32
# modules/vision/text/glance.ts reads the same order.
KINDS = [*READABLE, "unknown", "illegible", "upside-down"]
SHARES = dict.fromkeys(KINDS[:-1], 6) | {
    "Latn": 18,
    "Deva": 10,
    "Telu": 8,
    "Knda": 8,
    "unknown": 12,
}
STYLES: tuple[fonts.Style, ...] = ("text", "text", "text", "display", "display", "receipt")
BATCH = 48
NEW_PER_BATCH = 10
RECENT_LINES = 20000


class Identifier(nn.Sequential):
    """Gives each kind's logit at every eighth column of a line."""

    def __init__(self) -> None:
        super().__init__(
            conv(1, 16, 2, 5),
            conv(16, 32, 2),
            conv(32, 40),
            conv(40, 64, 2),
            nn.Conv2d(64, 128, (ROWS // 8, 3), padding=(0, 1), bias=False),
            nn.BatchNorm2d(128),
            nn.ReLU(inplace=True),
            conv(128, 128, kernel=1),
            nn.Conv2d(128, len(KINDS), 1),
        )


def smeared(rng: Random, line: np.ndarray) -> np.ndarray:
    line = cv2.GaussianBlur(line, (0, 0), rng.uniform(3, 6), None, rng.uniform(1, 4))
    dark, light = np.percentile(line, [3, 60])
    return (1 + 2 * (line - light) / max(light - dark, 0.1)).clip(-1, 1).astype(np.float32)


def lines(rng: Random) -> Iterator[tuple[np.ndarray, str]]:
    neighbour = crops.clutter(rng)
    while True:
        kind, style = rng.choices(list(SHARES), list(SHARES.values()))[0], rng.choice(STYLES)
        script = {"unknown": choose_unreadable(rng), "illegible": rng.choice(READABLE)}.get(
            kind, kind
        )
        writer = words.line if script == "Latn" else rng.choice([words.prose, words.heading])
        text = writer(rng, script, rng.randint(6, 18))
        if script != "Latn" and re.search("[A-Za-z0-9]{2}", text):
            continue
        is_clutter = kind == "illegible" and rng.random() < 0.4
        faces = fonts.choose(rng, script, style)
        if ink := crops.clutter(rng) if is_clutter else draw_ink(text, faces, crops.EM):
            line, neighbour = crops.crop(rng, ink, neighbour, script == "Latn", style), ink
            line = cv2.resize(line, (1 + line.shape[1] * ROWS // len(line), ROWS))
            yield smeared(rng, line) if kind == "illegible" and not is_clutter else line, kind


def window(rng: Random, line: np.ndarray, kind: str, width: int) -> tuple[np.ndarray, int]:
    taken = round(width * rng.uniform(0.88, 1.14))
    start = rng.randint(0, max(0, line.shape[1] - taken))
    part = cv2.resize(line.take(np.arange(start, start + taken), 1, mode="wrap"), (width, ROWS))
    if kind != "illegible" and rng.random() < 0.2:
        return part[::-1, ::-1], KINDS.index("upside-down")
    return part, KINDS.index(kind)


def lessons(network: nn.Module, rng: Random) -> Iterator[Losses]:
    stream = lines(rng)
    recent = deque(islice(stream, 2000), maxlen=RECENT_LINES)
    while True:
        new, width = list(islice(stream, NEW_PER_BATCH)), rng.choice([48, 80, 112])
        recent.extend(new)
        batch = new + rng.choices(recent, k=BATCH - NEW_PER_BATCH)
        parts, kinds = zip(*(window(rng, line, kind, width) for line, kind in batch), strict=True)
        logits = network(torch.from_numpy(np.stack(parts))[:, None]).mean((2, 3))
        yield {"kind": functional.cross_entropy(logits, torch.tensor(kinds))}


if __name__ == "__main__":
    fit(Identifier, lessons, options_parser(__doc__, steps=9000).parse_args())
