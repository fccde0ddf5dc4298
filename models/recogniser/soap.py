"""SOAP (Vyas et al., 2024): Adam in the eigenbasis of each matrix's gradient statistics."""

from collections.abc import Iterable
from typing import Any

import torch
from torch import Tensor

MOMENTUM, MEMORY = 0.9, 0.99
REFRESH_EVERY = 40


def _axes(statistics: Tensor) -> Tensor:
    return torch.linalg.eigh(statistics.double() + 1e-20 * torch.eye(len(statistics)))[1].float()


class Soap(torch.optim.Optimizer):
    """A group's "blocks" splits each matrix by rows, such as an LSTM's into its four gates."""

    def __init__(self, groups: Iterable[dict[str, Any]], rate: float) -> None:
        super().__init__(groups, {"lr": rate, "blocks": 1})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for weights in group["params"]:
                gradients = weights.grad.reshape(len(weights), -1).chunk(group["blocks"])
                for index, block in enumerate(weights.chunk(group["blocks"])):
                    change = _direction(self.state[weights].setdefault(index, {}), gradients[index])
                    block.sub_(change.reshape(block.shape), alpha=group["lr"])


def _turn_axes(state: dict[str, Any]) -> None:
    left, right = _axes(state["rows"]), _axes(state["columns"])
    if "axes" in state:
        old_left, old_right = state["axes"]
        state["mean"] = left.T @ (old_left @ state["mean"] @ old_right.T) @ right
    state["axes"] = left, right


def _adam(state: dict[str, Any], gradient: Tensor) -> Tensor:
    mean = state["mean"].lerp_(gradient, 1 - MOMENTUM) / (1 - MOMENTUM ** state["step"])
    square = state["square"].lerp_(gradient.square(), 1 - MEMORY) / (1 - MEMORY ** state["step"])
    return mean.div_(square.sqrt_().add_(1e-8)).clamp_(-2, 2)


def _direction(state: dict[str, Any], gradient: Tensor) -> Tensor:
    rows, columns = gradient.shape
    if not state:
        state.update(step=0, mean=torch.zeros(rows, columns), square=torch.zeros(rows, columns))
        state.update(rows=torch.zeros(rows, rows), columns=torch.zeros(columns, columns))
    step = state["step"] = state["step"] + 1
    if columns == 1:
        return _adam(state, gradient)
    if step % 2:
        state["rows"].addmm_(gradient, gradient.T, beta=MEMORY)
        state["columns"].addmm_(gradient.T, gradient, beta=MEMORY)
    if step in (1, 5, 15) or step % REFRESH_EVERY == 0:
        _turn_axes(state)
    left, right = state["axes"]
    return left @ _adam(state, left.T @ gradient @ right) @ right.T
