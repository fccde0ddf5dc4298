"""Trains the finder or the reader. Run again with the same arguments to resume."""

import argparse
from pathlib import Path

import numpy as np
import torch

from notes.crops import Crops
from notes.networks import Finder, Reader, as_batch
from notes.photos import load_photos
from notes.scenes import Scenes

BATCH = 24
SAVE_EVERY = 100


def arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=["finder", "reader"])
    parser.add_argument("data", type=Path, help="training photographs, with labels.json")
    parser.add_argument("checkpoint", type=Path, help="a file in the folder of notes.outline")
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--rate", type=float, default=1e-3)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--start-from", type=Path, help="an earlier run's checkpoint")
    parser.add_argument("--leave-out", nargs="*", default=[], metavar="SOURCE")
    return parser.parse_args()


def main() -> None:
    args = arguments()
    torch.manual_seed(args.seed)
    torch.set_flush_denormal(True)
    photos = load_photos(args.data, args.checkpoint.parent)
    photos = [photo for photo in photos if photo.source not in args.leave_out]
    model = Finder() if args.network == "finder" else Reader()
    draw = Scenes(photos).draw if args.network == "finder" else Crops(photos).draw
    model.to(memory_format=torch.channels_last).train()

    learning = [weight for weight in model.parameters() if weight.requires_grad]
    optimiser = torch.optim.AdamW(learning, weight_decay=0.03, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimiser,
        args.rate,
        args.steps,
        pct_start=0.06,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    parts = {"model": model, "optimiser": optimiser, "schedule": schedule}
    if args.checkpoint.exists():
        for name, state in torch.load(args.checkpoint).items():
            parts[name].load_state_dict(state)
    elif args.start_from:
        model.load_state_dict(torch.load(args.start_from)["model"])

    losses = []
    for step in range(schedule.last_epoch + 1, args.steps + 1):
        rng = np.random.default_rng([args.seed, step])
        torch.manual_seed(rng.integers(2**32))
        pictures, truths = zip(*(draw(rng) for _ in range(BATCH)), strict=True)
        loss = model.loss(
            as_batch(torch.from_numpy(np.stack(pictures))), torch.from_numpy(np.stack(truths))
        )
        optimiser.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(learning, 3)
        optimiser.step()
        schedule.step()
        losses.append(loss.item())
        if step % SAVE_EVERY == 0 or step == args.steps:
            print(f"step {step}: loss {np.mean(losses[-SAVE_EVERY:]):.3f}", flush=True)
            partial = args.checkpoint.with_suffix(".partial")
            torch.save({name: part.state_dict() for name, part in parts.items()}, partial)
            partial.replace(args.checkpoint)


if __name__ == "__main__":
    main()
