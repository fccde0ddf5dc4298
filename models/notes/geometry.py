"""From a note's mask to the crop that squares it up. Training and the shipped graph share this."""

import math

import torch
from torch import Tensor
from torch.nn.functional import max_pool2d

# A square of unit variance reaches sqrt(3) from its centre; the rest is margin.
REACH = math.sqrt(3) * 1.08


def centres(count: int) -> Tensor:
    """Centres of the cells that divide -1 to 1."""
    return (torch.arange(count) * 2 + 1) / count - 1


def strongest_patch(mask: Tensor, size: int) -> Tensor:
    """Keeps the connected part of a [1, 1, size, size] mask that is most solidly a note."""
    solid = torch.nn.functional.avg_pool2d(mask, 7, 1, 3) * mask
    body = (mask >= 0.4 * mask.max()).float()
    reached = (solid >= solid.max()).float()
    for _ in range(size):
        reached = torch.maximum(reached, max_pool2d(reached, 3, 1, 1) * body)
    return mask * max_pool2d(reached, 3, 1, 1)


def crop_of(mask: Tensor, size: int) -> Tensor:
    """The 2x3 map from a square crop to the picture, both spanning -1 to 1.

    Whitening by the mask's second moments turns any slanted rectangle into a square, and the
    fourth moments give that square's turn. The map never mirrors.
    """
    ys, xs = torch.meshgrid(centres(size), centres(size), indexing="ij")
    points = torch.stack([xs.flatten(), ys.flatten()])
    weight = mask.flatten() + 1e-12
    weight = weight / weight.sum()
    centre = (points * weight).sum(1, keepdim=True)
    offsets = points - centre
    identity = torch.tensor([[1.0, 0.0], [0.0, 1.0]])
    spread = (offsets * weight) @ offsets.T + identity / (3 * size**2)

    area = torch.sqrt(spread[0, 0] * spread[1, 1] - spread[0, 1] ** 2)
    trace = torch.sqrt(spread[0, 0] + spread[1, 1] + 2 * area)
    root = (spread + area * identity) / trace
    white = (trace * identity - root) / area @ offsets

    real, imaginary = white[0] ** 2 - white[1] ** 2, 2 * white[0] * white[1]
    cosine = -(weight * (real**2 - imaginary**2)).sum()
    sine = -(weight * 2 * real * imaginary).sum()
    turn = torch.atan(sine / (torch.sqrt(sine**2 + cosine**2) + cosine + 1e-6)) / 2
    rotation = torch.stack([turn.cos(), -turn.sin(), turn.sin(), turn.cos()]).reshape(2, 2)
    return torch.cat([REACH * root @ rotation, centre], 1)
