"""The training photographs, each with its design and its note's outline."""

import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import torch

from notes.geometry import crop_of

OLD_DESIGNS = ["10 old", "20 old", "50 old", "100 old"]
DESIGNS = [*OLD_DESIGNS, "10", "20", "50", "100", "200", "500", "2000"]
CLASSES = [*DESIGNS, "other note", "none"]
FOREIGN_SOURCES = {"denar", "krona"}
OUTLINES = "outlines.npy"


@dataclass
class Outline:
    paper: np.ndarray
    """255 where the note shows."""
    hull: np.ndarray
    """The same with the fingers over it."""
    crop: np.ndarray
    """3x3, from the squared-up note (-1 to 1) to the photograph's pixels."""


@dataclass
class Photo:
    name: str
    source: str
    kind: str
    rgb: np.ndarray
    outline: Outline | None


def to_pixels(width: int, height: int) -> np.ndarray:
    return np.array([[width / 2, 0, (width - 1) / 2], [0, height / 2, (height - 1) / 2], [0, 0, 1]])


def snap_to_edges(rgb: np.ndarray, rough: np.ndarray) -> np.ndarray:
    height, width = rough.shape
    inside = cv2.erode(rough, np.ones((height // 10 | 1, width // 10 | 1), np.uint8))
    near = cv2.dilate(rough, np.ones((height // 24 | 1, width // 24 | 1), np.uint8))
    return (cv2.watershed(rgb, (inside + 2 * (1 - near)).astype(np.int32)) == 1).astype(np.uint8)


def outline_of(rgb: np.ndarray, odds: np.ndarray, least: float) -> Outline | None:
    height, width = rgb.shape[:2]
    rough = (cv2.resize(odds, (width, height), interpolation=cv2.INTER_CUBIC) > 0).astype(np.uint8)
    paper = snap_to_edges(rgb, rough)
    contours, _ = cv2.findContours(paper, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    largest = max(map(cv2.contourArea, contours), default=0)
    if largest < least * width * height:
        return None
    parts = np.concatenate([c for c in contours if cv2.contourArea(c) > 0.3 * largest])
    hull = cv2.fillConvexPoly(np.zeros_like(paper), cv2.convexHull(parts), 255)
    small = torch.from_numpy(cv2.resize(hull, (48, 48), interpolation=cv2.INTER_AREA)).float()
    crop = np.vstack([crop_of(small, 48).numpy(), [0, 0, 1]])
    return Outline((paper | rough) * hull, hull, to_pixels(width, height) @ crop)


def load_photos(data: Path, work: Path) -> list[Photo]:
    truths = sorted(json.loads((data / "labels.json").read_text()).items())
    old = json.loads(Path(__file__).with_name("old-series.json").read_text())
    photos = []
    for (name, truth), odds in zip(truths, np.load(work / OUTLINES), strict=True):
        rgb = cv2.imread(str(data / name), cv2.IMREAD_COLOR_RGB)
        kind, outline = truth["label"], None
        if truth["source"] in FOREIGN_SOURCES:
            # These sources show coins too, which count as nothing.
            if (odds > 0).mean() > 0.04:
                kind, outline = "other note", outline_of(rgb, odds, 0.12)
        elif kind != "none":
            series, number = name.removesuffix(".jpg").rsplit("-", 1)
            kind += " old" if int(number) in old.get(series, []) else ""
            outline = outline_of(rgb, odds, 0.03)
        if outline or kind == "none":
            photos.append(Photo(name, truth["source"], kind, rgb, outline))
    return photos
