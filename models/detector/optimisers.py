"""Muon for the inner convolutions, which learns in fewer steps, and AdamW for the rest."""

import torch
from torch import Tensor, nn


def orthogonalised(matrix: Tensor) -> Tensor:
    """Newton-Schulz iteration, with Muon's published coefficients."""
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, 2.0315 * gram @ gram - 4.775 * gram, matrix, beta=3.4445)
    return matrix


class Muon(torch.optim.Optimizer):
    """PyTorch's own takes no convolutions, and works in bfloat16, which most CPUs only emulate."""

    def __init__(self, weights: list[nn.Parameter]) -> None:
        super().__init__(weights, {"lr": 0.012, "momentum": 0.92, "decay": 0.03})

    @torch.no_grad()
    def step(self) -> None:
        (group,) = self.param_groups
        for weight in group["params"]:
            speed = self.state[weight].setdefault("speed", torch.zeros_like(weight))
            speed.lerp_(weight.grad, 1 - group["momentum"])
            change = orthogonalised(weight.grad.lerp(speed, group["momentum"]).flatten(1))
            weight.mul_(1 - group["lr"] * group["decay"])
            weight.sub_(change.view(weight.shape), alpha=group["lr"])


def optimisers_for(network: nn.Module) -> list[torch.optim.Optimizer]:
    def is_inner(name: str, weight: Tensor) -> bool:
        return weight.ndim == 4 and not name.startswith(("core", "traits"))

    named = list(network.named_parameters())
    outer = [weight for name, weight in named if not is_inner(name, weight)]
    return [
        Muon([weight for name, weight in named if is_inner(name, weight)]),
        torch.optim.AdamW(outer, 3e-3, weight_decay=0, fused=True),
    ]
