"""Turns a line's ink into the crop that a camera and the line detector would give of it."""

from random import Random

import cv2
import numpy as np

from drawing.fonts import Style
from drawing.ink import Ink

EM = 32  # Pixels per em at which lines are drawn.
BORDER = 2 * EM
LEAST_CONTRAST = 12
GRAIN = np.random.default_rng(0).standard_normal((512, 4096), np.float32)


def _grain(rng: Random, shape: tuple[int, ...]) -> np.ndarray:
    y, x = (rng.randrange(whole - part) for whole, part in zip(GRAIN.shape, shape, strict=True))
    return GRAIN[y : y + shape[0], x : x + shape[1]]


def _clouds(rng: Random, shape: tuple[int, ...], high: float, wide: float) -> np.ndarray:
    coarse = _grain(rng, (int(shape[0] / high) + 2, int(shape[1] / wide) + 2))
    return cv2.resize(coarse, shape[::-1], interpolation=cv2.INTER_CUBIC)


def _stamp(sheet: np.ndarray, mask: np.ndarray, top: int, left: int) -> None:
    mask = mask[max(0, -top) :, max(0, -left) :]
    area = sheet[max(0, top) :, max(0, left) :][: mask.shape[0], : mask.shape[1]]
    np.maximum(area, mask[: area.shape[0], : area.shape[1]], out=area)


def _surround(rng: Random, ink: Ink, neighbour: Ink) -> np.ndarray:
    """The line among other lines, rules and table borders."""
    height, width = ink.mask.shape
    sheet = np.pad(ink.mask, BORDER)
    gap = int(EM * rng.uniform(0.02, 0.5))
    for top in (BORDER - gap - len(neighbour.mask), BORDER + height + gap):
        if rng.random() < 0.5:
            for left in range(rng.randint(-EM, BORDER), width + EM, neighbour.mask.shape[1] + 9):
                _stamp(sheet, neighbour.mask, top, left)
    for y in (BORDER - gap - 3, BORDER + height + gap):
        if rng.random() < 0.05:
            dashes = np.arange(sheet.shape[1]) % 16 < rng.choice([4, 10, 16, 16])
            sheet[y : y + rng.randint(1, 3), dashes] = 255
    if rng.random() < 0.06:
        x, thickness = BORDER - rng.randint(8, 20), rng.choice([1, 2, 3, EM])
        sheet[:, :: rng.choice([1, -1])][:, x - thickness : x] = rng.randint(100, 255)
    if rng.random() < 0.06:
        sheet[:: rng.choice([1, -1])][: BORDER - gap - 2] = rng.randint(80, 255)
    return sheet


def _frame(rng: Random, sheet: np.ndarray, ink: Ink, latin: bool, style: Style) -> np.ndarray:
    """Cuts the line out loosely, a little tilted, sheared and bent."""
    ink_height, ink_width = ink.mask.shape
    if rng.random() < 0.6:
        height = EM * (rng.uniform(1, 1.8) if latin else rng.uniform(1.25, 1.95))
        height = max(height, ink_height * rng.uniform(0.92, 1.15))
    else:
        height = max(ink_height, 0.65 * EM) * rng.uniform(1, 1.7 if ink_height < 1.2 * EM else 1.5)
    slack = max(0.04 * height, (height - ink_height) / 2)
    drift = rng.random() * (ink.baseline - 0.3 * EM - ink_height / 2) + rng.gauss(0, 0.05) * height
    middle = BORDER + ink_height / 2 + min(slack, max(-slack, drift))
    before, after = (EM * rng.triangular(0.05, 1, 0.35) for _ in range(2))

    across = np.arange(int(before + ink_width + after), dtype=np.float32)[None]
    down = np.arange(int(height), dtype=np.float32)[:, None] - height / 2
    along = 2 * across / across.size - 1
    wild = 2 if style == "display" else 1
    x = BORDER - before + across + down * rng.gauss(0, 0.06 * wild)
    bend = rng.gauss(0, 0.035) * along + rng.gauss(0, 0.035) * (along**2 - 0.4)
    y = middle + down * (1 + rng.gauss(0, 0.03 * wild) * along) + wild * EM * bend
    return cv2.remap(sheet, x, y, cv2.INTER_LINEAR).astype(np.float32) / 255


def _spread(mask: np.ndarray, radius: float, level: float) -> np.ndarray:
    return np.clip((cv2.GaussianBlur(mask, (0, 0), radius) - level) * 4 + 0.5, 0, 1)


def _till_print(rng: Random, mask: np.ndarray) -> np.ndarray:
    """Coarse dots, gaps between pins, and fading."""
    height, width = mask.shape
    if rng.random() < 0.45:
        pitch = rng.uniform(1.4, 2.4)
        dots = cv2.resize(mask, None, None, 1 / pitch, 1 / pitch, cv2.INTER_AREA)
        dots = (dots > rng.uniform(0.25, 0.4)).astype(np.float32)
        pin = np.outer([1, 1, rng.choice([0, 0.4, 1])], [1, 1, rng.choice([0, 1, 1])])
        printed = np.kron(dots, pin.astype(np.float32))
        mask = cv2.resize(printed, (width, height), interpolation=cv2.INTER_AREA)
    if rng.random() < 0.55:
        size = rng.choice([(2, 2), (4, 4), (99, 2), (3, 99), (20, 30)])
        mask = mask * np.clip(0.85 + rng.uniform(0.1, 0.3) * _clouds(rng, mask.shape, *size), 0, 1)
    return mask


def _paint(rng: Random, mask: np.ndarray, style: Style) -> np.ndarray:
    """Ink near 0 on a ground near 1."""
    if rng.random() < (0.55 if style == "display" else 0.2):
        mask = _spread(mask, rng.uniform(0.6, 1), rng.uniform(0.15, 0.45))
    if style == "receipt":
        mask = _till_print(rng, mask)
    ground = 1 + rng.uniform(0, 0.07) * _clouds(rng, mask.shape, 60, 150)
    if style == "display":
        if rng.random() < 0.4:
            size = rng.uniform(4, 40), rng.uniform(4, 80)
            ground += rng.uniform(0.03, 0.16) * _clouds(rng, mask.shape, *size)
        if rng.random() < 0.2:
            shadow = np.roll(mask, (rng.randint(-1, 3), rng.randint(-3, 3)), (0, 1))
            ground += shadow * (rng.choice([0.35, 0.6, 1.4, 1.8]) - ground)
        if rng.random() < 0.25:
            outline = _spread(mask, rng.uniform(0.8, 1.8), 0.14)
            tone, fill = rng.choice([(1.4, 0), (1.9, 0), (0.6, 0), (-0.4, 0.2), (0, 0.9)])
            ground += outline * (tone - ground)
            return ground + mask * (fill - ground)
        if rng.random() < 0.2:
            return ground + mask * (0.18 * _clouds(rng, mask.shape, 20, 50) - ground)
    return ground * (1 - mask)


def _photograph(rng: Random, picture: np.ndarray, latin: bool, style: Style) -> np.ndarray:
    least = (9 if latin else 11) + (0 if style == "text" else 2.5)
    per_em = least * (36 / least) ** (rng.random() ** 1.4)
    stretch = rng.lognormvariate(0, 0.07) if style == "text" else rng.lognormvariate(-0.03, 0.19)
    if style == "receipt" and latin and per_em > 17 and rng.random() < 0.5:
        # Tills print narrow type, and totals at double height or double width.
        stretch = rng.uniform(0.45, 0.9) if rng.random() < 0.88 else rng.uniform(1.4, 1.9)
        per_em /= min(1, stretch)
    if style == "display" and per_em > 17 and rng.random() < 0.3:
        stretch = rng.uniform(0.65, 0.9)  # Sign makers squeeze a line until it fits.
    height, width = (max(6, round(side * per_em / EM)) for side in picture.shape)
    softness = rng.uniform(0.15, 0.3 + 0.042 * per_em) * EM / per_em
    picture = cv2.GaussianBlur(picture, (0, 0), softness * rng.uniform(0.8, 1.15), None, softness)
    picture = cv2.resize(picture, (round(width * stretch), height), interpolation=cv2.INTER_AREA)
    if rng.random() < 0.15:
        picture += rng.uniform(0.3, 1.2) * (picture - cv2.GaussianBlur(picture, (0, 0), 1.2))
    if rng.random() < 0.15:
        light = np.linspace(1, rng.uniform(0.55, 1), picture.shape[1], dtype=np.float32)
        picture *= light[:: rng.choice([1, -1])]
    contrast = rng.triangular(45, 210, 150)
    grey = rng.uniform(10, 235 - contrast) + contrast * picture
    grey += rng.uniform(0, 0.05) * contrast * _grain(rng, grey.shape)
    quality = [cv2.IMWRITE_JPEG_QUALITY, rng.randint(45, 92)]
    jpeg = cv2.imencode(".jpg", grey.clip(0, 255).astype(np.uint8), quality)[1]
    return cv2.imdecode(jpeg, cv2.IMREAD_GRAYSCALE)


def crop(rng: Random, ink: Ink, neighbour: Ink, latin: bool, style: Style) -> np.ndarray:
    """At the camera's resolution, stretched as the app does so that ink is -1 and paper +1."""
    mask = _frame(rng, _surround(rng, ink, neighbour), ink, latin, style)
    grey = _photograph(rng, _paint(rng, mask, style), latin, style)
    below = np.bincount(grey.ravel()).cumsum() / grey.size
    dark, light = map(int, np.searchsorted(below, [0.03, 0.6]))
    scaled = 1 + 2 * (grey.astype(np.float32) - light) / max(light - dark, LEAST_CONTRAST)
    return scaled.clip(-1, 1)


def clutter(rng: Random) -> Ink:
    """Marks that are not writing: nothing at all, blotches, railings or stray edges."""
    mask = np.zeros((int(EM * rng.uniform(0.8, 2)), rng.randint(2 * EM, 9 * EM)), np.uint8)
    height, width = mask.shape
    roll = rng.random()
    if roll < 0.45:
        clouds = _clouds(rng, mask.shape, rng.uniform(3, 30), rng.uniform(3, 50))
        mask = (rng.uniform(60, 400) * clouds).clip(0, 255).astype(np.uint8)
    elif roll < 0.6:
        mask[:, np.arange(width) % rng.randint(6, 24) < rng.randint(2, 5)] = 255
    elif roll < 0.85:
        for _ in range(rng.randint(1, 8)):
            ends = [(rng.randrange(width), rng.randint(-height, 2 * height)) for _ in range(2)]
            cv2.line(mask, *ends, rng.randint(80, 255), rng.randint(1, 6))
    return Ink(mask, height * 3 // 4)
