"""Squared-up crops for the reader, among them made-up notes that it must refuse.

No photograph of a withdrawn note may be trained on. Those share the old series' layout, so the
reader is shown real designs in wrong colours as "other note": colour and print must then agree.
"""

import cv2
import numpy as np
from numpy.random import Generator

from notes.camera import photograph, smooth_field
from notes.collage import (
    Pool,
    add_fingers,
    add_scribble,
    any_turn,
    cut,
    move,
    paste,
    quarter_turn,
    scenery,
    tilt,
)
from notes.photos import CLASSES, DESIGNS, OLD_DESIGNS, Outline, Photo

SIZE = 160
SHARES = {
    **dict.fromkeys(DESIGNS, 0.044),
    **dict.fromkeys(OLD_DESIGNS, 0.078),
    "other note": 0.07,
    "recoloured": 0.145,
    "smeared": 0.025,
    "overlapping": 0.02,
    "none": 0.12,
}
# Tints are (Cr, Cb) over brightness. A smaller change than this could be the lighting.
LEAST_RECOLOURING = 0.1


def framing(rng: Generator, outline: Outline) -> np.ndarray:
    view = outline.crop
    sides = np.linalg.norm(view[:2, :2], axis=0)
    if sides.max() > 1.35 * sides.min() and rng.random() < 0.35:
        # One half of a flat note, as when it is folded.
        hidden = np.eye(2)[sides.argmax()] * rng.uniform(0.3, 0.5)
        view = view @ move(1 - hidden, shift=hidden * rng.choice([-0.9, 0.9]))
    turn = any_turn(rng) if rng.random() < 0.15 else quarter_turn(rng)
    return view @ move(rng.uniform(0.8, 1.12), turn, rng.normal(0, 0.06, 2)) @ tilt(rng, 0.09)


def tint_of(rgb: np.ndarray, paper: np.ndarray) -> np.ndarray:
    light, red, blue, _ = cv2.mean(cv2.cvtColor(rgb, cv2.COLOR_RGB2YCrCb), paper)
    return (np.array([red, blue]) - 128) / (light + 1)


def retint(
    rng: Generator, rgb: np.ndarray, paper: np.ndarray, tint: np.ndarray, turn: float
) -> np.ndarray:
    """Gives the paper another overall tint, and turns the hues of its details."""
    ycc = cv2.cvtColor(rgb, cv2.COLOR_RGB2YCrCb)
    rotation = move(turn=turn)[:2, :2]
    change = tint - rotation @ tint_of(rgb, paper)
    matrix = np.vstack([[1, 0, 0, 0], np.c_[change, rotation, 128 - rotation @ [128, 128]]])
    tinted = cv2.cvtColor(cv2.transform(ycc, matrix), cv2.COLOR_YCrCb2RGB)
    uneven = (1 + 0.15 * smooth_field(rng, SIZE, 3)).clip(0.6, 1)
    return paste(tinted, rgb, (cv2.blur(paper, (9, 9)) * uneven).astype(np.uint8))


def reink(rng: Generator, rgb: np.ndarray, paper: np.ndarray) -> np.ndarray:
    """Prints a part of the design in an ink of another colour."""
    grey = cv2.cvtColor(rgb, cv2.COLOR_RGB2GRAY)
    ink = cv2.morphologyEx(grey, cv2.MORPH_BLACKHAT, np.ones((31, 31), np.uint8)) * (paper / 255)
    part = (3 * smooth_field(rng, SIZE, 5) + 0.5).clip(0, 1)
    cover = (255 * part * (ink / (np.percentile(ink, 85) + 1)).clip(0, 1)).astype(np.uint8)
    overall = tint_of(rgb, paper)
    red, blue = tint_of(rgb, cover // 128) - overall
    hue = np.arctan2(blue, red) + rng.uniform(1, 2 * np.pi - 1)
    tint = overall + rng.uniform(0.16, 0.3) * np.array([np.cos(hue), np.sin(hue)])
    return paste(retint(rng, rgb, paper, tint, 0), rgb, cover)


class Crops:
    def __init__(self, photos: list[Photo]) -> None:
        self.everything = Pool(photos)
        self.pools = {kind: Pool([p for p in photos if p.kind == kind]) for kind in CLASSES}
        self.tints = {
            kind: np.median([tint_of(p.rgb, p.outline.paper) for p in pool.photos if p.outline], 0)
            for kind, pool in self.pools.items()
            if kind in DESIGNS
        }

    def any_tint(self, rng: Generator) -> np.ndarray:
        return self.tints[rng.choice(DESIGNS + OLD_DESIGNS)] + rng.normal(0, 0.04, 2)

    def wrong_tint(self, rng: Generator, design: str, own: np.ndarray) -> np.ndarray:
        # A faded note is still itself, so stay clear of the paler tint too.
        right = np.array([own, self.tints[design], 0.6 * self.tints[design]])
        while True:
            tint = self.any_tint(rng)
            alike = tint @ right[1] > 0.9 * np.linalg.norm(tint) * np.linalg.norm(right[1])
            if not alike and np.linalg.norm(right - tint, axis=1).min() > LEAST_RECOLOURING:
                return tint

    def note(self, rng: Generator, kind: str, recolour: bool = False) -> np.ndarray:
        rgb, outline = self.pools[kind].note(rng)
        view = framing(rng, outline)
        crop, paper = cut(rgb, view, SIZE), cut(outline.paper, view, SIZE)
        own = tint_of(crop, paper)
        if recolour and rng.random() < 0.4:
            crop = reink(rng, crop, paper)
        elif recolour:
            crop = retint(rng, crop, paper, self.wrong_tint(rng, kind, own), rng.normal(0, 1.2))
        elif kind == "other note" and rng.random() < 0.6:
            crop = retint(rng, crop, paper, self.any_tint(rng), any_turn(rng))
        elif rng.random() < 0.5:
            # True notes are retouched too, or the retouching alone would give the others away.
            # A camera's white balance pulls a note that fills its view towards grey.
            tint = own * rng.uniform(0.25, 1.15) + rng.normal(0, 0.015, 2)
            crop = retint(rng, crop, paper, tint, rng.normal(0, 0.12))
        if rng.random() < 0.2:
            crop = add_scribble(rng, crop)
        if rng.random() < 0.35:
            crop = paste(crop, scenery(rng, self.everything, SIZE), cut(outline.hull, view, SIZE))
        return crop

    def overlapping(self, rng: Generator) -> np.ndarray:
        """Two values in one crop: naming either would mislead."""
        values = rng.choice([d for d in DESIGNS if d not in OLD_DESIGNS], 2, replace=False)
        half = np.zeros((SIZE, SIZE), np.uint8)
        half[: int(SIZE * rng.uniform(0.42, 0.58))] = 255
        half = np.rot90(half, int(rng.integers(2))).copy()
        return paste(self.note(rng, values[0]), self.note(rng, values[1]), half)

    def draw(self, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
        """A crop, and the places in CLASSES of its kind and of the design printed on it."""
        kind = design = rng.choice(list(SHARES), p=list(SHARES.values()))
        if kind == "none":
            crop = scenery(rng, self.pools[kind] if rng.random() < 0.5 else self.everything, SIZE)
            if rng.random() < 0.3:
                whole = np.full((SIZE, SIZE), 255, np.uint8)
                crop = retint(rng, crop, whole, self.any_tint(rng), any_turn(rng))
        elif kind == "recoloured":
            design = rng.choice(OLD_DESIGNS if rng.random() < 0.65 else DESIGNS)
            kind, crop = "other note", self.note(rng, design, recolour=True)
        elif kind == "overlapping":
            kind = design = "other note"
            crop = self.overlapping(rng)
        elif kind == "smeared":
            # Only the colour is left, and a guess from that is how wrong values come about.
            kind = design = "other note"
            crop = cv2.GaussianBlur(self.note(rng, rng.choice(DESIGNS)), (0, 0), rng.uniform(6, 12))
        else:
            crop = self.note(rng, kind)
        if rng.random() < 0.25:
            crop = add_fingers(rng, crop)
        return photograph(rng, crop), np.array([CLASSES.index(kind), CLASSES.index(design)])
