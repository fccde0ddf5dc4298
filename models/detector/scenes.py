"""Photographs a drawn sheet, and works out what the detector should say about the picture."""

import math
from random import Random
from typing import NamedTuple

import cv2
import numpy as np

from .backgrounds import Backgrounds
from .layouts import bill, page, sign
from .lettering import TypeCase
from .outputs import USUAL_HEIGHT
from .sheet import Line, Sheet

SIDE = 224
# A line's core, in heights: half its thickness, and how far it stops short of each end.
CORE_REACH = 0.2
CORE_INSET = 0.15
NO_LINE = Line(-1e4, -1e4, -1e4, 1, False)
ACROSS, DOWN = np.meshgrid(*[np.arange(SIDE, dtype=np.float32) - SIDE / 2] * 2)


class Scene(NamedTuple):
    pixels: np.ndarray
    # At half size: how much of each cell lies in a line's core.
    core: np.ndarray
    # At half size: how much a mistake in each cell counts.
    stress: np.ndarray
    # At quarter size: the channels of outputs.py.
    traits: np.ndarray


def view(rng: Random, sheet: Sheet) -> np.ndarray:
    """The point of the sheet that each pixel shows."""
    turn = rng.choices([0, 180, 90, 270, rng.uniform(0, 360)], [70, 12, 6, 6, 6])[0]
    angle = math.radians(turn + rng.gauss(0, rng.choice([2, 9])))
    depth = 1 + (rng.uniform(-1, 1) * ACROSS + rng.uniform(-1, 1) * DOWN) * rng.uniform(0, 0.0016)
    zoom = rng.uniform(1, 1.3) / depth
    x = (math.cos(angle) * ACROSS + math.sin(angle) * DOWN) * zoom
    y = (math.cos(angle) * DOWN - math.sin(angle) * ACROSS) * zoom
    x += y * rng.gauss(0, 0.07)
    if rng.random() < 0.2:
        y += x * x * rng.gauss(0, 0.0007)
    slack = [max(45, (side - SIDE) / 2 + 20) for side in (sheet.width, sheet.height)]
    x += sheet.width / 2 + rng.uniform(-1, 1) * slack[0]
    y += sheet.height / 2 + rng.uniform(-1, 1) * slack[1]
    return cv2.merge([x, y])


def stress_of(sheet: Sheet) -> np.ndarray:
    """Gutters and lone digits take up few pixels, but decide the reading order and quantities."""
    stress = np.ones((sheet.height, sheet.width), np.uint8)
    for left, right, middle, height, _ in sheet.lines:
        weight = round(1 + (100 if right - left < 1.2 * height else 50) / max(height, 16))
        top, bottom = round(middle - 0.4 * height), round(middle + 0.4 * height)
        for start in (left - 0.7 * height, right - 0.4 * height):
            cv2.rectangle(
                stress, (int(start), top), (int(start + 1.1 * height), bottom), weight, -1
            )
    return stress


def label(sheet: Sheet, points: np.ndarray) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    owners = np.zeros((sheet.height, sheet.width), np.uint8)
    for number, line in enumerate(sheet.lines, 1):
        top, bottom = (round(line.middle + side * 0.45 * line.height) for side in (-1, 1))
        cv2.rectangle(owners, (int(line.left) - 3, top), (int(line.right) + 3, bottom), number, -1)
    table = np.array([NO_LINE, *sheet.lines], np.float32).T

    half = cv2.resize(points, None, fx=0.5, fy=0.5)
    left, right, middle, height = table[:4].take(
        cv2.remap(owners, half, None, cv2.INTER_NEAREST), 1
    )
    half_length = np.maximum((right - left) / 2 - CORE_INSET * height, CORE_REACH * height)
    depth = np.minimum(
        np.maximum(CORE_REACH * height, 1.8) - abs(half[..., 1] + 0.5 - middle),
        half_length - abs(half[..., 0] + 0.5 - (left + right) / 2),
    )

    quarter = cv2.resize(half, None, fx=0.5, fy=0.5)
    height, light = table[3:].take(cv2.remap(owners, quarter, None, cv2.INTER_NEAREST), 1)
    down, across = np.gradient(quarter[..., 1], 4)
    zoom = np.hypot(down, across)
    cos, sin = down / zoom, -across / zoom
    size = np.log(height / zoom / USUAL_HEIGHT)
    traits = [size, cos * cos - sin * sin, 2 * cos * sin, light]
    stress = cv2.remap(stress_of(sheet), half, None, cv2.INTER_NEAREST, borderValue=1)
    return (0.5 + depth / 2.3).clip(0, 1), stress, np.stack(traits).astype(np.float32)


def photograph(rng: Random, pixels: np.ndarray) -> np.ndarray:
    """Uneven light, glare, blur, noise and JPEG."""
    noise = np.random.default_rng(rng.getrandbits(32))
    cells = rng.choice([2, 2, 3, 6])
    light = noise.uniform(rng.uniform(0.4, 1), 1, (cells, cells, 1)) * noise.uniform(0.88, 1, 3)
    lit = cv2.resize((light * 255).astype(np.uint8), (SIDE, SIDE))
    pixels = cv2.multiply(pixels, lit, scale=rng.triangular(0.35, 1.4, 1.15) / 255)
    if rng.random() < 0.15:
        glare = (noise.random((4, 4, 1)) ** 4 * 130).astype(np.uint8).repeat(3, 2)
        pixels = cv2.add(pixels, cv2.resize(glare, (SIDE, SIDE), interpolation=cv2.INTER_CUBIC))
    blur = rng.random()
    if blur < 0.55:
        pixels = cv2.GaussianBlur(pixels, (0, 0), rng.uniform(0.3, 2.6 if blur < 0.1 else 1))
    elif blur < 0.62:
        x, y = (round(rng.triangular(-5.4, 5.4)) for _ in "xy")
        shake = cv2.line(np.zeros((11, 11), np.float32), (5 - x, 5 - y), (5 + x, 5 + y), 1)
        pixels = cv2.filter2D(pixels, -1, shake / shake.sum())
    elif blur < 0.8:
        pixels = cv2.addWeighted(pixels, 1.8, cv2.blur(pixels, (3, 3)), -0.8, 0)
    grain = cv2.cvtColor(noise.integers(0, 256, (SIDE, SIDE), np.uint8), cv2.COLOR_GRAY2RGB)
    strength = rng.random() ** 2 * 0.13
    pixels = cv2.addWeighted(pixels, 1, grain, strength, -128 * strength)
    jpeg = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, rng.randint(35, 92)])[1]
    return cv2.imdecode(jpeg, cv2.IMREAD_COLOR)


def draw_scene(rng: Random, case: TypeCase, backgrounds: Backgrounds) -> Scene:
    pixels = backgrounds.scene(SIDE)
    layout = rng.choices([page, bill, sign, None], [30, 14, 44, 12])[0]
    sheet = layout(rng, case, backgrounds) if layout else Sheet(rng, 2, 2, (0, 0, 0))
    points = view(rng, sheet)
    cv2.remap(sheet.pixels, points, None, cv2.INTER_LINEAR, pixels, cv2.BORDER_TRANSPARENT)
    return Scene(photograph(rng, pixels), *label(sheet, points))
