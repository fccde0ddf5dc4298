"""Shrinks a wide last LSTM, which takes most of the time in Tesseract's Bengali and Odia."""

from collections.abc import Iterable

import numpy as np
import scipy.linalg
import torch

from recogniser.network import Recogniser

WIDEST = 192


@torch.no_grad()
def narrowed(network: Recogniser, batches: Iterable[np.ndarray]) -> Recogniser:
    """Keeps the most useful units, and replaces the rest by their best linear estimate."""
    seen = []
    network.classes.register_forward_pre_hook(lambda _, given: seen.append(given[0].flatten(0, 1)))
    for lines in batches:
        network(torch.from_numpy(lines))
    units = torch.cat(seen)
    mean = units.mean(0)
    units -= mean
    influence = units * network.classes.weight.norm(dim=0)
    kept = torch.from_numpy(scipy.linalg.qr(influence, mode="r", pivoting=True)[1][:WIDEST]).long()
    estimate = torch.linalg.lstsq(units[:, kept].double(), units.double()).solution.T.float()
    offset = mean - estimate @ mean[kept]

    weights = network.state_dict()
    readers = {"memory.weight_hh_l0": "memory.bias_hh_l0", "classes.weight": "classes.bias"}
    for matrix, bias in readers.items():
        weights[bias] += weights[matrix] @ offset
        weights[matrix] = weights[matrix] @ estimate
    for name in [name for name in weights if name.startswith("memory")]:
        weights[name] = weights[name].unflatten(0, (4, -1))[:, kept].flatten(0, 1)
    narrow = Recogniser(network.height, network.column.hidden_size, WIDEST, network.symbols)
    narrow.load_state_dict(weights)
    return narrow
