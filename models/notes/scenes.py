"""Whole frames for the finder: notes near and far, and things that only sit where a note would."""

import cv2
import numpy as np
from numpy.random import Generator

from notes.camera import photograph
from notes.collage import (
    Pool,
    add_fingers,
    any_turn,
    cut,
    move,
    paste,
    quarter_turn,
    scenery,
    tilt,
)
from notes.networks import MASK_STRIDE
from notes.photos import Outline, Photo

SIZE = 160


def framing(rng: Generator, outline: Outline) -> np.ndarray:
    if rng.random() < 0.12:
        close = move(rng.uniform(0.55, 1.05), quarter_turn(rng), rng.normal(0, 0.1, 2))
        return outline.crop @ close @ tilt(rng, 0.08)
    share = (
        np.exp(rng.uniform(np.log(0.11), np.log(0.5)))
        if rng.random() < 0.5
        else rng.uniform(0.4, 0.9)
    )
    reach = np.sqrt(np.linalg.det(outline.crop)) / share
    turn = any_turn(rng) if rng.random() < 0.5 else quarter_turn(rng)
    centred = move(reach * np.exp(rng.normal(0, 0.15, 2)), turn, outline.crop[:2, 2])
    return centred @ tilt(rng, 0.1) @ move(shift=rng.uniform(-1, 1, 2) * (0.95 - 0.7 * share))


class Scenes:
    def __init__(self, photos: list[Photo]) -> None:
        self.everything = Pool(photos)
        self.notes = Pool([photo for photo in photos if photo.outline])
        self.empty = Pool([photo for photo in photos if not photo.outline])

    def draw(self, rng: Generator) -> tuple[np.ndarray, np.ndarray]:
        """A frame, and how much of each mask cell is note."""
        rgb, outline = self.notes.note(rng)
        view = framing(rng, outline)
        frame, mask = cut(rgb, view, SIZE), cut(outline.hull, view, SIZE)
        back = scenery(rng, self.empty if rng.random() < 0.6 else self.everything, SIZE)

        setting = rng.random()
        if setting < 0.3:
            frame = paste(frame, back, mask)
        elif setting < 0.8:
            frame = paste(frame, back, cut(np.full_like(outline.hull, 255), view, SIZE))

        content = rng.random()
        if content < 0.3:
            frame = back
        elif content < 0.43:
            covered = cut(cv2.dilate(outline.hull, np.ones((21, 21), np.uint8)), view, SIZE)
            frame = paste(scenery(rng, self.empty, SIZE), frame, covered)
        if content < 0.43:
            mask[:] = 0
        if rng.random() < 0.15 and not 0 < mask.mean() < 60:
            frame = add_fingers(rng, frame)

        cells = cv2.resize(mask, (SIZE // MASK_STRIDE,) * 2, interpolation=cv2.INTER_AREA)
        return photograph(rng, frame), cells.astype(np.float32) / 255
