"""A flat surface that lines are printed on, and the record of where they are."""

from random import Random
from typing import NamedTuple

import cv2
import numpy as np

from .lettering import BAND, STRIP, Typeface, set_line

Colour = tuple[int, ...]


class Line(NamedTuple):
    left: float
    right: float
    middle: float
    height: float
    light_ink: bool


class Pen(NamedTuple):
    face: Typeface
    height: float
    colour: Colour
    stretch: float = 1
    finish: str = "plain"


def brightness(colour: Colour | np.ndarray) -> float:
    return 0.3 * colour[0] + 0.59 * colour[1] + 0.11 * colour[2]


def any_colour(rng: Random) -> Colour:
    kind = rng.random()
    if kind < 0.4:
        return greyish(rng, *rng.choice([(0, 60), (190, 255), (40, 220)]))
    shape = 0.45 if kind < 0.8 else 1
    return tuple(int(255 * rng.betavariate(shape, shape)) for _ in range(3))


def greyish(rng: Random, low: int, high: int) -> Colour:
    level = rng.randint(low, high)
    return tuple(min(255, max(0, level + rng.randint(-12, 12))) for _ in range(3))


def contrasting(rng: Random, ground: Colour | np.ndarray) -> Colour:
    least = rng.uniform(40, 110)
    while abs(brightness(colour := any_colour(rng)) - brightness(ground)) < least:
        pass
    return colour


def wear(rng: Random, mask: np.ndarray) -> np.ndarray:
    """A thermal or dot-matrix printer's coarse dots and weak columns."""
    height, width = mask.shape
    coarse = min(1, rng.uniform(18, 34) / height)
    grid = int(width * coarse) + 1, int(height * coarse)
    dots = cv2.resize(mask, grid, interpolation=cv2.INTER_AREA)
    if coarse < 1:
        dots = cv2.addWeighted(dots, 4, dots, 0, -250)
    mask = cv2.resize(dots, (width, height), interpolation=cv2.INTER_NEAREST_EXACT)
    heat = np.minimum(np.random.default_rng(rng.getrandbits(32)).uniform(0.3, 1.6, width), 1)
    return (mask * heat).astype(np.uint8)


class Sheet:
    def __init__(self, rng: Random, width: int, height: int, ground: Colour) -> None:
        self.rng, self.width, self.height = rng, width, height
        self.pixels = np.empty((height, width, 3), np.uint8)
        cv2.rectangle(self.pixels, (0, 0), (width, height), ground, -1)
        self.lines: list[Line] = []

    def ground_at(self, x: float, y: float) -> np.ndarray:
        return self.pixels[min(int(y), self.height - 1), min(int(x), self.width - 1)]

    def stamp(self, mask: np.ndarray, x: int, y: int, colour: Colour) -> None:
        mask = mask[max(0, -y) : max(0, self.height - y), max(0, -x) : max(0, self.width - x)]
        if not mask.size:
            return
        area = self.pixels[max(0, y) :, max(0, x) :][: mask.shape[0], : mask.shape[1]]
        paint = cv2.rectangle(np.empty_like(area), (0, 0), mask.shape[::-1], colour, -1)
        cover = mask.astype(np.float32) / 255
        area[:] = cv2.blendLinear(paint, area, cover, 1 - cover)

    def write(
        self, pen: Pen, span: tuple[float, float], y: float, align: str, figures: bool = False
    ) -> None:
        """Prints one line with its middle at `y`, unless no word fits the span."""
        rng, room = self.rng, span[1] - span[0]
        if room < pen.height * 0.6 or y + 0.4 * pen.height > self.height:
            return
        strip = set_line(rng, pen.face, room / pen.height / pen.stretch, figures)
        natural = strip.shape[1] * pen.height / BAND * pen.stretch
        if natural > 1.6 * room:
            return
        fills = natural > room or (align == "justify" and natural > 0.8 * room)
        size = max(2, int(room if fills else natural)), round(STRIP * pen.height / BAND)
        while strip.shape[0] > 2 * size[1] and strip.shape[1] > 3:
            strip = cv2.resize(strip, None, fx=0.5, fy=0.5)
        mask = cv2.resize(strip, size)
        if pen.height > BAND:
            mask = cv2.addWeighted(mask, 2, mask, 0, -110)
        x = int(span[0] + (room - size[0]) * {"centre": 0.5, "right": 1}.get(align, 0))
        top = round(y - size[1] / 2)
        light = brightness(pen.colour) > brightness(self.ground_at(x + size[0] / 2, y))
        self.stamp(self.finish(pen, mask, x, top), x, top, pen.colour)
        self.lines.append(Line(x, x + size[0], top + size[1] / 2, pen.height, light))

    def finish(self, pen: Pen, mask: np.ndarray, x: int, y: int) -> np.ndarray:
        """Paints whatever lies under the letters, and gives their final shape."""
        rng = self.rng
        reach = max(1, round(pen.height * rng.uniform(0.02, 0.06)))
        if pen.finish == "thermal":
            return wear(rng, mask)
        if pen.finish == "heavy" and pen.height > 18:
            return cv2.dilate(mask, np.ones((reach + 1, reach + 1), np.uint8))
        if pen.finish == "outline":
            halo = cv2.dilate(np.pad(mask, reach), np.ones((2 * reach + 1,) * 2, np.uint8))
            self.stamp(halo, x - reach, y - reach, contrasting(rng, pen.colour))
        if pen.finish == "glow":
            halo = cv2.blur(np.pad(mask, 3 * reach), (6 * reach + 1,) * 2)
            self.stamp(
                halo, x - 3 * reach, y - 3 * reach, rng.choice([pen.colour, any_colour(rng)])
            )
        if pen.finish == "shadow":
            across, down, shade = rng.choice([-1, 1]), rng.choice([-1, 1, 1]), greyish(rng, 0, 110)
            for depth in (reach // 2 + 1, reach + 1):
                self.stamp(mask, x + across * depth, y + down * depth, shade)
        return mask
