"""Cutting, placing and pasting photographs. A view maps a square (-1 to 1) to a photo's pixels."""

from collections import Counter

import cv2
import numpy as np
from numpy.random import Generator

from notes.photos import Outline, Photo, to_pixels

# How much red, green and blue each ink lets through.
PENS = [(0.25, 0.45, 0.85), (0.45, 0.35, 0.85), (0.3, 0.3, 0.35), (0.9, 0.35, 0.4)]


class Pool:
    """Draws photographs so that a large source does not drown a small one."""

    def __init__(self, photos: list[Photo]) -> None:
        sizes = Counter((photo.kind, photo.source) for photo in photos)
        self.photos = photos
        self.bounds = np.cumsum([(sizes[p.kind, p.source] + 8) ** -0.5 for p in photos])

    def photo(self, rng: Generator) -> Photo:
        return self.photos[np.searchsorted(self.bounds, rng.uniform(0, self.bounds[-1]))]

    def note(self, rng: Generator) -> tuple[np.ndarray, Outline]:
        photo = self.photo(rng)
        assert photo.outline
        return photo.rgb, photo.outline


def move(
    scale: float | np.ndarray = 1, turn: float = 0, shift: float | np.ndarray = 0
) -> np.ndarray:
    matrix = np.eye(3)
    matrix[:2, :2] = np.array([[np.cos(turn), -np.sin(turn)], [np.sin(turn), np.cos(turn)]]) * scale
    matrix[:2, 2] = shift
    return matrix


def tilt(rng: Generator, amount: float) -> np.ndarray:
    """A little stretch, shear and perspective."""
    matrix = np.eye(3)
    matrix[:, :2] += rng.uniform(-amount, amount, (3, 2))
    return matrix


def any_turn(rng: Generator) -> float:
    return rng.uniform(0, 2 * np.pi)


def quarter_turn(rng: Generator) -> float:
    return int(rng.integers(4)) * np.pi / 2 + rng.normal(0, 0.08)


def cut(image: np.ndarray, view: np.ndarray, size: int) -> np.ndarray:
    """Past its edges a picture is smeared, as in the shipped graph, and a mask is empty."""
    return cv2.warpPerspective(
        image,
        view @ np.linalg.inv(to_pixels(size, size)),
        (size, size),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE if image.ndim == 3 else cv2.BORDER_CONSTANT,
    )


def paste(front: np.ndarray, back: np.ndarray, mask: np.ndarray) -> np.ndarray:
    alpha = cv2.blur(mask, (3, 3)).astype(np.float32) / 255
    return cv2.blendLinear(front, back, alpha, 1 - alpha)


def scenery(rng: Generator, pool: Pool, size: int) -> np.ndarray:
    """A part of any photograph that shows no note: also the hands and cloth beside one."""
    while True:
        photo = pool.photo(rng)
        whole = to_pixels(photo.rgb.shape[1], photo.rgb.shape[0])
        scale = rng.uniform(0.2, 0.45) if photo.outline else rng.uniform(0.3, 1)
        view = whole @ move(scale, quarter_turn(rng), rng.uniform(scale - 1, 1 - scale, 2))
        if rng.random() < 0.4:
            # In a frame with no note, the finder closes in on some small, slanted detail.
            view = view @ move(rng.uniform(0.15, 0.7, 2), any_turn(rng), rng.uniform(-0.4, 0.4, 2))
        if not photo.outline or not cut(photo.outline.hull, view @ move(1.15), 12).any():
            rgb = cut(photo.rgb, view, size)
            # The photographs show few places, so their colours are shuffled into more.
            return rgb.take(rng.integers(3, size=3), 2) if rng.random() < 0.25 else rgb


def add_fingers(rng: Generator, rgb: np.ndarray) -> np.ndarray:
    size = len(rgb)
    mask = np.zeros((size, size), np.uint8)
    side = any_turn(rng)
    for finger in range(rng.integers(1, 3)):
        way = np.array([np.cos(side + finger / 2), np.sin(side + finger / 2)])
        root, tip = (size * (0.5 + way * reach) for reach in (0.8, rng.uniform(0.2, 0.45)))
        width = int(size * rng.uniform(0.12, 0.26))
        cv2.line(mask, root.astype(int).tolist(), tip.astype(int).tolist(), 255, width)
    skin = rng.uniform(0.25, 0.85) * np.array([1, rng.uniform(0.64, 0.78), rng.uniform(0.5, 0.66)])
    rounded = cv2.blur(mask, (size // 8, size // 8)) // 2 + 127
    return paste(cv2.transform(cv2.merge([rounded] * 3), np.diag(skin)), rgb, mask)


def add_scribble(rng: Generator, rgb: np.ndarray) -> np.ndarray:
    """Notes in use are often written on, and are no less valid for it."""
    size = len(rgb)
    strokes = rng.normal(0, 0.035, (int(rng.integers(6, 20)), 2)) + rng.normal(0, 0.012, 2)
    path = (size * (rng.uniform(0.25, 0.75, 2) + strokes.cumsum(0))).astype(np.int32)
    mask = np.zeros((size, size), np.uint8)
    cv2.polylines(mask, [path], False, int(rng.integers(120, 256)), int(rng.integers(1, 3)))
    pen = PENS[rng.integers(len(PENS))]
    return paste(cv2.transform(rgb, np.diag(pen)), rgb, mask)
