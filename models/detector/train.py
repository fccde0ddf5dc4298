"""Trains the detector on scenes drawn as it goes. Run it again to resume."""

import argparse
import time
from collections import deque
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .backgrounds import Backgrounds
from .lettering import TypeCase
from .network import Detector
from .optimisers import optimisers_for
from .outputs import AXIS, HEADING, HEIGHT, LIGHT_INK, SCRIPT, UNLABELLED
from .scenes import Scene, draw_scene

BATCH = 10
# The rest of a batch is drawn from recent scenes, which halves the cost of drawing.
NEW_PER_BATCH = 5
RECENT_SCENES = 1500
SAVE_EVERY = 200


def losses(logits: Tensor, told: Tensor, core: Tensor, traits: Tensor) -> dict[str, Tensor]:
    chance = logits.sigmoid()
    missed = functional.binary_cross_entropy_with_logits(logits, core, reduction="none")
    told = functional.interpolate(told, scale_factor=2.0, mode="bilinear")
    inside = functional.avg_pool2d(core, 2)[:, 0] > 0.4
    told, traits = (maps.permute(0, 2, 3, 1)[inside] for maps in (told, traits))
    script = traits[:, SCRIPT.start].long()
    light = functional.binary_cross_entropy_with_logits(told[:, LIGHT_INK], traits[:, LIGHT_INK])
    return {
        "core": 4 * missed.mean(),
        "overlap": ((chance - core) ** 2).sum() / ((chance**2).sum() + (core**2).sum()),
        "height": 1.5 * functional.smooth_l1_loss(told[:, HEIGHT], traits[:, HEIGHT], beta=0.05),
        "axis": 0.6 * functional.smooth_l1_loss(told[:, AXIS], traits[:, AXIS], beta=0.1),
        "heading": 0.8 * functional.mse_loss(told[:, HEADING], traits[:, HEADING]),
        "light": 0.2 * light,
        "script": 0.4 * functional.cross_entropy(told[:, SCRIPT], script, ignore_index=UNLABELLED),
    }


def train(folder: Path, photos: list[Path], steps: int) -> None:
    torch.manual_seed(0)
    network = Detector().to(memory_format=torch.channels_last)
    optimisers = optimisers_for(network)
    checkpoint, start = folder / "detector.pt", 0
    if checkpoint.exists():
        saved = torch.load(checkpoint)
        network.load_state_dict(saved["network"])
        for optimiser, state in zip(optimisers, saved["optimisers"], strict=True):
            optimiser.load_state_dict(state)
        start = saved["step"]
    rng = Random(start)
    case, backgrounds = TypeCase(rng), Backgrounds(rng, photos, folder / "backgrounds")
    recent: deque[Scene] = deque(maxlen=RECENT_SCENES)
    history = []
    for step in range(start + 1, steps + 1):
        new = [draw_scene(rng, case, backgrounds) for _ in range(NEW_PER_BATCH)]
        recent.extend(new)
        batch = new + rng.choices(recent, k=BATCH - NEW_PER_BATCH)
        pixels, core, traits = (torch.from_numpy(np.stack(p)) for p in zip(*batch, strict=True))
        logits, told = network(pixels.permute(0, 3, 1, 2).float())
        parts = losses(logits, told, core[:, None], traits)
        values = torch.stack(list(parts.values()))
        values.sum().backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 2)
        for optimiser in optimisers:
            share = min(step / 60, 1, 0.02 + (steps - step) / (0.7 * steps))
            optimiser.param_groups[0]["lr"] = optimiser.defaults["lr"] * share
            optimiser.step()
            optimiser.zero_grad()
        history.append(values.detach().numpy())
        if step % SAVE_EVERY == 0 or step == steps:
            states = [optimiser.state_dict() for optimiser in optimisers]
            draft = checkpoint.with_suffix(".tmp")
            torch.save({"network": network.state_dict(), "optimisers": states, "step": step}, draft)
            draft.replace(checkpoint)
            means = zip(parts, np.mean(history[-SAVE_EVERY:], 0), strict=True)
            figures = " ".join(f"{name} {mean:.3f}" for name, mean in means)
            print(f"step {step}, {time.process_time():.0f} s: {figures}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="for the checkpoint and caches")
    parser.add_argument("--photos", type=Path, nargs="*", default=[], help="more backgrounds")
    parser.add_argument("--steps", type=int, default=24000)
    parser.add_argument("--threads", type=int, default=1)
    options = parser.parse_args()
    torch.set_num_threads(options.threads)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    train(options.folder, options.photos, options.steps)


if __name__ == "__main__":
    main()
