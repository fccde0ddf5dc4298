"""A small U-Net of plain convolutions, which CPUs run far faster than depthwise ones."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from .outputs import TRAITS


def conv(inputs: int, outputs: int, stride: int = 1, kernel: int = 3) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2, bias=False),
        nn.BatchNorm2d(outputs),
        nn.ReLU(inplace=True),
    )


def doubled(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0)


class Residual(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.body = nn.Sequential(conv(width, width), conv(width, width)[:2])

    def forward(self, features: Tensor) -> Tensor:
        return torch.relu_(self.body(features) + features)


class Detector(nn.Module):
    """Takes RGB in 0..255 with sides that divide by 32. Layers are named after their strides."""

    def __init__(self) -> None:
        super().__init__()
        self.down4 = nn.Sequential(conv(3, 16, 2, 4), conv(16, 32, 2))
        self.down8 = nn.Sequential(conv(32, 48, 2), Residual(48))
        self.down16 = nn.Sequential(conv(48, 80, 2), Residual(80))
        self.down32 = nn.Sequential(conv(80, 96, 2), Residual(96), conv(96, 80, kernel=1))
        self.up16 = conv(80, 80)
        self.narrow16 = conv(80, 48, kernel=1)
        self.up8 = conv(48, 32)
        self.up4 = conv(32, 16)
        self.core = nn.Conv2d(16, 4, 3, padding=1)
        self.traits16 = nn.Conv2d(80, TRAITS, 1)
        self.traits8 = nn.Conv2d(32, TRAITS, 1)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        """Logits of the lines' cores at half size, and their traits at an eighth."""
        at4 = self.down4(pixels / 64 - 2)
        at8 = self.down8(at4)
        at16 = self.down16(at8)
        at16 = self.up16(at16 + doubled(self.down32(at16)))
        at8 = self.up8(at8 + doubled(self.narrow16(at16)))
        core = functional.pixel_shuffle(self.core(self.up4(at4 + doubled(at8))), 2)
        return core, self.traits8(at8) + doubled(self.traits16(at16))
