"""Fine-tunes one script's recogniser on drawn lines. Run it again to resume."""

import argparse
import time
from itertools import islice
from pathlib import Path
from random import Random

import cv2
import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from recogniser.alphabet import Speller
from recogniser.narrow import WIDEST, narrowed
from recogniser.network import BASES, Recogniser, load
from recogniser.samples import batches
from recogniser.soap import Soap

SPAN = 130
HEAVIEST_LINE = 8
WARM_UP = 40
SAVE_EVERY = 100


def make_optimiser(network: Recogniser, rate: float) -> Soap:
    named = {name: part for name, part in network.named_parameters() if part.requires_grad}
    gates = [named.pop(name) for name in list(named) if ".weight_" in name]
    kernels = [named.pop(name) for name in list(named) if name.startswith("shapes")]
    # The rates follow the sizes of the weights, which differ fiftyfold.
    groups: list[dict[str, object]] = [
        {"params": gates, "blocks": 4},
        {"params": kernels, "lr": rate / 5},
        {"params": [named.pop("classes.weight")], "lr": rate * 4},
        {"params": list(named.values())},
    ]
    return Soap(groups, rate)


def ctc_loss(logits: Tensor, spellings: list[list[int]]) -> Tensor:
    targets = torch.tensor([symbol for spelling in spellings for symbol in spelling]).long()
    steps, lengths = [len(logits)] * len(spellings), [len(spelling) for spelling in spellings]
    losses = nn.functional.ctc_loss(
        logits.log_softmax(2), targets, steps, lengths, reduction="none", zero_infinity=True
    )
    # A few lines come out illegible, and would otherwise drown the rest.
    weights = (HEAVIEST_LINE / losses.detach().clamp(min=HEAVIEST_LINE)) ** 0.75
    return (weights * losses).sum() / (2 * SPAN)


def borrow_shapes(network: Recogniser, lender: Recogniser) -> None:
    """Strokes and curves are common to all scripts. The last block fits one height only."""
    shared = slice(None if network.height == lender.height else -1)
    network.shapes[shared].load_state_dict(lender.shapes[shared].state_dict())


def train(script: str, folder: Path, steps: int, rate: float) -> None:
    torch.manual_seed(0)
    network = load(script, folder)
    path = folder / f"{script}.pt"
    done = torch.load(path)["step"] if path.exists() else 0
    stream = batches(Random(f"{script} {done}"), script, network.height, SPAN)
    if network.memory.hidden_size > WIDEST:
        network = narrowed(network, (lines for lines, _ in islice(stream, 12)))
    if not done and script != "Deva":
        borrow_shapes(network, load("Deva", folder))
    network.to(memory_format=torch.channels_last)
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.995), use_buffers=True)
    speller = Speller(network.symbols)
    optimiser = make_optimiser(network, rate)

    def pace(taken: int) -> float:
        return min(1, (taken + 1) / WARM_UP, (steps - done - taken) / (0.6 * steps))

    schedule = torch.optim.lr_scheduler.LambdaLR(optimiser, pace)
    losses, seen = [], 0
    for step, (lines, labels) in zip(range(done + 1, steps + 1), stream, strict=False):
        loss = ctc_loss(network(torch.from_numpy(lines)), list(map(speller.spell, labels)))
        network.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimiser.step()
        schedule.step()
        average.update_parameters(network)
        losses.append(loss.item())
        seen += len(labels)
        if step % SAVE_EVERY == 0 or step == steps:
            saved = {"shape": network.shape, "weights": average.module.state_dict(), "step": step}
            torch.save(saved, path.with_suffix(".part"))
            path.with_suffix(".part").replace(path)
            mean, losses = sum(losses) / len(losses), []
            cost = f"{seen} lines in {time.process_time():.0f} s"
            print(f"{script} {step}/{steps}: loss {mean:.3f}, {cost}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="where checkpoints are kept")
    parser.add_argument("script", choices=BASES)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--rate", type=float, default=0.004)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    arguments.folder.mkdir(parents=True, exist_ok=True)
    train(arguments.script, arguments.folder, arguments.steps, arguments.rate)


if __name__ == "__main__":
    main()
