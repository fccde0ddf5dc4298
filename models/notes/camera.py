"""What poor light and a cheap camera do to a picture."""

import cv2
import numpy as np
from numpy.random import Generator

LUMA = np.array([0.299, 0.587, 0.114])


def smooth_field(rng: Generator, size: int, cells: int) -> np.ndarray:
    coarse = rng.standard_normal((cells, cells), np.float32)
    return cv2.resize(coarse, (size, size), interpolation=cv2.INTER_CUBIC)


def relight(rng: Generator, rgb: np.ndarray) -> np.ndarray:
    picture = rgb.astype(np.float32)
    if rng.random() < 0.5:
        field = smooth_field(rng, len(rgb), int(rng.integers(2, 6)))
        shade = np.tanh(field * rng.choice([0.7, 6])) * rng.uniform(0.05, 0.3) + 0.9
        picture *= cv2.merge([shade.astype(np.float32)] * 3)
    saturation = rng.uniform(0.55, 1.45)
    colours = saturation * np.eye(3) + (1 - saturation) * LUMA
    cast = np.exp(rng.normal(0, 0.06) * np.array([1, 0, -1]) + rng.normal(0, 0.02, 3))
    brightest = rng.uniform(45, 130) if rng.random() < 0.22 else rng.uniform(150, 290)
    gain = min(brightest / (picture[::8, ::8].max() + 1), 2.5)
    haze = rng.uniform(0, 0.45) if rng.random() < 0.35 else rng.uniform(-0.15, 0.05)
    matrix = cast[:, None] * np.c_[gain * (1 - haze) * colours, np.full(3, haze * brightest)]
    return cv2.transform(picture, matrix).clip(0, 255).astype(np.uint8)


def degrade(rng: Generator, rgb: np.ndarray) -> np.ndarray:
    size = len(rgb)
    flaw = rng.random()
    if flaw < 0.25:
        small = cv2.resize(rgb, None, fx=rng.uniform(0.35, 0.9), fy=rng.uniform(0.35, 0.9))
        rgb = cv2.resize(small, (size, size))
    elif flaw < 0.37:
        rgb = cv2.GaussianBlur(rgb, (0, 0), rng.uniform(0.5, 1.6))
    elif flaw < 0.47:
        x, y = rng.integers(0, 7, 2).tolist()
        streak = cv2.line(np.zeros((7, 7), np.float32), (x, y), (6 - x, 6 - y), 1)
        rgb = cv2.filter2D(rgb, -1, streak / streak.sum())
    elif flaw < 0.72:
        amount = rng.uniform(0.3, 1.6)
        rgb = cv2.addWeighted(rgb, 1 + amount, cv2.GaussianBlur(rgb, (5, 5), 1.2), -amount, 0)
    if rng.random() < 0.4:
        noise = rng.standard_normal(rgb.shape, np.float32) * rng.uniform(1, 5)
        rgb = cv2.add(rgb, noise, dtype=cv2.CV_8U)
    if rng.random() < 0.4:
        quality = [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(35, 90))]
        rgb = cv2.imdecode(cv2.imencode(".jpg", rgb, quality)[1], cv2.IMREAD_COLOR)
    return rgb


def photograph(rng: Generator, rgb: np.ndarray) -> np.ndarray:
    return degrade(rng, relight(rng, rgb))
