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
        super().__init__(weights, {"lr": 0.006, "momentum": 0.92, "decay": 0.03})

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
    # Only the last layers have a bias.
    inner = [m.weight for m in network.modules() if isinstance(m, nn.Conv2d) and m.bias is None]
    outer = [weight for weight in network.parameters() if weight not in set(inner)]
    return [Muon(inner), torch.optim.AdamW(outer, 2e-3, weight_decay=0, fused=True)]
