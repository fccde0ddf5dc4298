"""Outlines the note in each training photograph, since few come with a box and none with a mask.

DINOv2 patches are split in two, starting from what is nearly always so: a note's photograph has
note in the middle and none in the corners. A probe fitted to the clear cases decides the rest.
"""

import argparse
import json
from pathlib import Path
from typing import Any

import cv2
import numpy as np
import torch
from scipy.ndimage import binary_fill_holes
from torch.nn.functional import binary_cross_entropy_with_logits, max_pool2d

from notes.features import GRID, patch_features
from notes.photos import FOREIGN_SOURCES, OUTLINES

UNKNOWN = -1


def first_guess(file: Path, truth: dict[str, Any]) -> np.ndarray:
    guess = np.full((GRID, GRID), UNKNOWN, np.int8)
    if truth["source"] in FOREIGN_SOURCES:
        guess[:: GRID - 1, :: GRID - 1] = 0
    elif truth["label"] == "none":
        guess[:] = 0
    elif "box" in truth:
        height, width = cv2.imread(str(file)).shape[:2]
        x, y, w, h = np.array(truth["box"]) / [width, height, width, height]
        ys, xs = (np.mgrid[:GRID, :GRID] + 0.5) / GRID
        reach = np.maximum(abs(2 * (xs - x) / w - 1), abs(2 * (ys - y) / h - 1))
        guess[reach < 0.65] = 1
        guess[reach > 1.05] = 0
    else:
        guess[:: GRID - 1, :: GRID - 1] = 0
        guess[5:-5, 5:-5] = 1
        if truth["source"] == "parul":
            guess[:: GRID - 1] = guess[:, :: GRID - 1] = 0
    return guess.ravel()


def second_guess(features: torch.Tensor, first: torch.Tensor) -> torch.Tensor:
    """Two means, which unlike a fitted probe do not latch on to a patch's place in the picture."""
    sample, sides = features[::5].float(), first.flatten()[::5]
    for _ in range(3):
        note, rest = sample[sides == 1].mean(0), sample[sides == 0].mean(0)
        way = (note - rest) / (note - rest).square().sum()
        sides = sample @ way - rest @ way > 0.5
    likeness = torch.cat([(part - rest) @ way for part in features.split(8192)])
    likeness = likeness.reshape(-1, GRID, GRID) * first.any(1)[:, None, None]
    # The portrait looks less like a note than the paper around it does.
    filled = torch.from_numpy(binary_fill_holes(likeness > 0.5, axes=(1, 2))).float()
    inside = -max_pool2d(-filled, 3, 1, 1) > 0
    guess = torch.where(inside | (likeness > 0.85), 1, torch.where(likeness < 0.65, 0, UNKNOWN))
    return guess.flatten()


def fit_probe(features: torch.Tensor, guesses: torch.Tensor) -> torch.Tensor:
    """Returns each patch's log odds of showing a note."""
    known = torch.nonzero(guesses != UNKNOWN)[:, 0]
    probe = torch.nn.Linear(features.shape[1], 1)
    optimiser = torch.optim.AdamW(probe.parameters(), weight_decay=0.3)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 4e-3, total_steps=800)
    for batch in known[torch.randint(len(known), (800, 1024))]:
        odds = probe(features[batch].float())[:, 0]
        optimiser.zero_grad()
        binary_cross_entropy_with_logits(odds, guesses[batch].float()).backward()
        optimiser.step()
        schedule.step()
    with torch.no_grad():
        return torch.cat([probe(part.float())[:, 0] for part in features.split(8192)])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="training photographs, with labels.json")
    parser.add_argument("work", type=Path, help="folder for outlines and checkpoints")
    args = parser.parse_args()
    torch.manual_seed(0)

    truths = sorted(json.loads((args.data / "labels.json").read_text()).items())
    guessed = np.stack([first_guess(args.data / name, truth) for name, truth in truths])
    # Photographs without a note need no outline, and a few of them teach the probe enough.
    chosen = [index for index, guess in enumerate(guessed) if guess.any() or index % 6 == 0]
    files = [args.data / truths[index][0] for index in chosen]
    features = torch.from_numpy(patch_features(files, args.work / "features")).flatten(0, 1)
    odds = fit_probe(features, second_guess(features, torch.from_numpy(guessed[chosen])))
    outlines = np.full((len(truths), GRID, GRID), -np.inf, np.float32)
    outlines[chosen] = odds.reshape(-1, GRID, GRID).numpy()
    np.save(args.work / OUTLINES, outlines)


if __name__ == "__main__":
    main()
