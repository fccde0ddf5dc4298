"""Trains the detector on scenes drawn as it goes."""

from collections import deque
from collections.abc import Iterator
from functools import partial
from pathlib import Path
from random import Random

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from .backgrounds import Backgrounds
from .fit import Losses, fit, options_parser
from .lettering import TypeCase
from .network import Detector
from .outputs import AXIS, HEIGHT, LIGHT_INK
from .scenes import Scene, draw_scene

BATCH = 10
# The rest of a batch is drawn from recent scenes, which halves the cost of drawing.
NEW_PER_BATCH = 5
RECENT_SCENES = 1500


def losses(logits: Tensor, told: Tensor, core: Tensor, stress: Tensor, traits: Tensor) -> Losses:
    entropy = partial(functional.binary_cross_entropy_with_logits, reduction="none")
    distance = partial(functional.smooth_l1_loss, reduction="none", beta=0.08)
    chance = logits.sigmoid()
    told = functional.interpolate(told, scale_factor=2.0, mode="bilinear")
    inside = functional.avg_pool2d(core, 2) > 0.4
    told, traits = (maps.permute(0, 2, 3, 1)[inside] for maps in (told, traits))
    # Large letters would otherwise outvote small ones by their area.
    share = torch.softmax(-0.7 * traits[:, HEIGHT], 0)
    return {
        "core": 4 * (stress * entropy(logits, core)).mean(),
        "overlap": ((chance - core) ** 2).sum() / ((chance**2).sum() + (core**2).sum()),
        "height": 2 * (share * distance(told[:, HEIGHT], traits[:, HEIGHT])).sum(),
        "axis": 0.4 * (share * distance(told[:, AXIS], traits[:, AXIS])).sum(),
        "light": 0.3 * (share * entropy(told[:, LIGHT_INK], traits[:, LIGHT_INK])).sum(),
    }


def lessons(photos: list[Path], cache: Path, network: nn.Module, rng: Random) -> Iterator[Losses]:
    case, backgrounds = TypeCase(rng), Backgrounds(rng, photos, cache)
    recent: deque[Scene] = deque(maxlen=RECENT_SCENES)
    while True:
        new = [draw_scene(rng, case, backgrounds) for _ in range(NEW_PER_BATCH)]
        recent.extend(new)
        batch = new + rng.choices(recent, k=BATCH - NEW_PER_BATCH)
        pixels, *wanted = (torch.from_numpy(np.stack(p)) for p in zip(*batch, strict=True))
        logits, told = network(pixels.permute(0, 3, 1, 2).float())
        yield losses(logits[:, 0], told, *wanted)


def main() -> None:
    parser = options_parser(__doc__, steps=11000)
    parser.add_argument("--photos", type=Path, nargs="*", default=[], help="more backgrounds")
    options = parser.parse_args()
    fit(Detector, partial(lessons, options.photos, options.folder / "backgrounds"), options)


if __name__ == "__main__":
    main()
