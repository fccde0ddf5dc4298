"""The training loop of both networks. Run a training again to resume it."""

import argparse
import time
from collections.abc import Callable, Iterator
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor, nn

from .optimisers import optimisers_for

Losses = dict[str, Tensor]
SAVE_EVERY = 200


def options_parser(description: str | None, steps: int) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("folder", type=Path, help="for checkpoints and caches")
    parser.add_argument("--steps", type=int, default=steps)
    parser.add_argument("--threads", type=int, default=1)
    return parser


def checkpoint_of(network: nn.Module, folder: Path) -> Path:
    return folder / f"{type(network).__name__.lower()}.pt"


def fit(
    build: Callable[[], nn.Module],
    lessons: Callable[[nn.Module, Random], Iterator[Losses]],
    options: argparse.Namespace,
) -> None:
    torch.set_num_threads(options.threads)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    torch.manual_seed(0)
    options.folder.mkdir(parents=True, exist_ok=True)
    network = build().to(memory_format=torch.channels_last)
    optimisers = optimisers_for(network)
    checkpoint, start, steps = checkpoint_of(network, options.folder), 0, options.steps
    if checkpoint.exists():
        saved = torch.load(checkpoint)
        network.load_state_dict(saved["network"])
        for optimiser, state in zip(optimisers, saved["optimisers"], strict=True):
            optimiser.load_state_dict(state)
        start = saved["step"]
    history, stream = [], lessons(network, Random(start))
    for step in range(start + 1, steps + 1):
        parts = next(stream)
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
