"""Sets lines from words drawn ahead of time: shaping each line would cost more than training."""

import re
from dataclasses import dataclass
from random import Random

import cv2
import numpy as np

from drawing import fonts, words
from drawing.ink import Ink, draw_ink
from drawing.scripts import READABLE, UNREADABLE

# A line's height is its band: from the tops of tall letters to the ends of tails.
BAND = 48
STRIP = 80
KEPT_PER_KIND = 10
RENEWAL_CHANCE = 0.03
# A mark that stands alone, such as a dash or a danda, stays with the word before it.
WORD = re.compile(r"\S+(?: [^\w\s](?!\S))?")


@dataclass
class Typeface:
    words: list[np.ndarray]
    figures: list[np.ndarray]
    space: float


def choose_unreadable(rng: Random) -> str:
    return rng.choice(rng.choice([("Olck", "Mtei"), UNREADABLE]))


def choose_script(rng: Random) -> str:
    others = rng.choice(READABLE[2:]), choose_unreadable(rng)
    return rng.choices(["Latn", "Deva", "Arab", *others], [38, 24, 3, 31, 4])[0]


def figure(rng: Random) -> str:
    amount = f"{10 ** rng.uniform(-1, 3.5):,.2f}"
    whole = str(int(10 ** rng.uniform(0, 7)))
    digit = str(rng.randint(1, 9))
    return rng.choice([amount, amount, amount, f"₹{amount}", whole, digit, digit, f"{digit}%"])


def measure_band(inks: list[Ink], capitals: bool) -> tuple[float, float]:
    """The band's middle, down from the baseline, and its height."""
    rows = np.concatenate([np.arange(len(ink.mask)) - ink.baseline for ink in inks])
    weight = np.concatenate([ink.mask.sum(1) for ink in inks])
    profile = np.bincount(rows - rows.min(), weight).cumsum()
    top, bottom = np.searchsorted(profile / profile[-1], [0.004, 0.996]) + rows.min()
    bottom = max(bottom, 0 if capitals else -0.22 * top)
    return (top + bottom + 1) / 2, (bottom - top + 1) * (1.2 if capitals else 1)


def spread(strip: np.ndarray, gap: int) -> np.ndarray:
    inked = strip.max(0) > 100
    return np.insert(strip, np.repeat(np.flatnonzero(inked[:-1] & ~inked[1:]) + 1, gap), 0, 1)


def cut_typeface(rng: Random, script: str, style: fonts.Style) -> Typeface | None:
    faces = fonts.choose(rng, script, style)
    capitals = script == "Latn" and rng.random() < (0.12 if style == "text" else 0.55)
    tracking = rng.randint(3, 16) if script == "Latn" and rng.random() < 0.12 else 0

    def draw(texts: list[str]) -> list[Ink]:
        inks = [(t, draw_ink(t.upper() if capitals else t, faces, BAND)) for t in texts]
        return [ink for text, ink in inks if ink and any(c.isalnum() for c in text)]

    plain = [words.word(rng, script) for _ in range(12)]
    sample = draw([word.lower() if i % 3 else word.title() for i, word in enumerate(plain)])
    if len(sample) < 6:
        return None
    middle, height = measure_band(sample, capitals)
    scale = BAND / height

    def cut(ink: Ink) -> np.ndarray:
        move = np.array([[scale, 0, 0], [0, scale, STRIP / 2 - (ink.baseline + middle) * scale]])
        strip = cv2.warpAffine(ink.mask, move, (int(ink.mask.shape[1] * scale) + 1, STRIP))
        return spread(strip, tracking)

    running = draw(WORD.findall(" ".join(words.line(rng, script, 24) for _ in range(3))))
    every = [cut(ink) for ink in sample + running]
    figures = [cut(ink) for ink in draw([figure(rng) for _ in range(7)])]
    space = rng.uniform(0.3, 0.8) if style == "receipt" else rng.uniform(0.2, 0.5)
    return Typeface(every, figures or every, space + 1.3 * tracking / BAND)


class TypeCase:
    """A slowly changing stock of typefaces."""

    def __init__(self, rng: Random) -> None:
        self.rng = rng
        self.stock: dict[tuple[str, str], list[Typeface]] = {}

    def pick(self, script: str, style: fonts.Style) -> Typeface:
        kept = self.stock.setdefault((script, style), [])
        while not kept or self.rng.random() < RENEWAL_CHANCE:
            if typeface := cut_typeface(self.rng, script, style):
                kept.append(typeface)
                del kept[: -KEPT_PER_KIND * (4 if script in READABLE[:2] else 1)]
        return self.rng.choice(kept)


def set_line(rng: Random, face: Typeface, length: float, figures: bool = False) -> np.ndarray:
    """A strip of words about `length` bands long."""
    space = np.zeros((STRIP, int(BAND * face.space * rng.uniform(0.9, 1.25))), np.uint8)
    chosen: list[np.ndarray] = []
    room = length * BAND
    offered = rng.choices(face.figures if figures else face.words, k=int(length / 2) + 3)
    for word in offered:
        if word.shape[1] <= room:
            chosen.append(word)
            room -= word.shape[1] + space.shape[1]
    chosen = chosen[: 1 if figures else None] or [min(offered, key=lambda word: word.shape[1])]
    return np.hstack([part for word in chosen for part in (word, space)][:-1])
