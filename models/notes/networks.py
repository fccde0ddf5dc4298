"""The finder and the reader, both on MobileNetV3. Each takes RGB from 0 to 255."""

import timm
import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy, interpolate

from notes.photos import CLASSES, DESIGNS

MASK_STRIDE = 8


def even_light(rgb: Tensor) -> Tensor:
    """One mean and one spread for all three channels, so that dimness goes and colour stays."""
    centred = rgb - rgb.mean((1, 2, 3), keepdim=True)
    return centred / ((centred * centred).mean((1, 2, 3), keepdim=True).sqrt() + 3)


class Backbone(nn.Module):
    """The first stages stay as ImageNet left them: they cost the most and need change least."""

    def __init__(self, frozen: int, end: int) -> None:
        super().__init__()
        net = timm.create_model(
            "mobilenetv3_large_100.ra_in1k", pretrained=True, drop_path_rate=0.1
        )
        self.stem = nn.Sequential(net.conv_stem, net.bn1, *net.blocks[:frozen])
        self.stem.requires_grad_(False)
        self.stages = nn.Sequential(*net.blocks[frozen:end])

    def train(self, mode: bool = True) -> "Backbone":
        super().train(mode)
        self.stem.eval()
        return self


def mixer(channels: int) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(channels, channels, 3, padding=1, bias=False), nn.BatchNorm2d(channels), nn.ReLU()
    )


class Finder(Backbone):
    """Log odds of a note in each cell of the frame, and anywhere in it."""

    def __init__(self) -> None:
        super().__init__(frozen=3, end=6)
        self.stages[2] = self.stages[2][:1]
        self.from32 = nn.Conv2d(160, 48, 1)
        self.from16 = nn.Conv2d(112, 48, 1)
        self.from8 = nn.Conv2d(40, 16, 1)
        self.middle = mixer(48)
        self.narrow = nn.Conv2d(48, 16, 1)
        self.mask = nn.Sequential(mixer(16), nn.Conv2d(16, 1, 1))
        self.anywhere = nn.Linear(48, 1)
        nn.init.zeros_(self.from8.weight)

    def forward(self, rgb: Tensor) -> tuple[Tensor, Tensor]:
        at8 = self.stem(even_light(rgb))
        at16 = self.stages[1](self.stages[0](at8))
        at32 = self.stages[2](at16)
        middle = self.middle(self.from16(at16) + self.doubled(self.from32(at32)))
        mask = self.mask(self.from8(at8) + self.doubled(self.narrow(middle)))
        return 3 * mask, self.anywhere(middle.amax((2, 3)))[:, 0]

    @staticmethod
    def doubled(cells: Tensor) -> Tensor:
        return interpolate(cells, scale_factor=2.0, mode="bilinear")

    def loss(self, rgb: Tensor, cells: Tensor) -> Tensor:
        mask, anywhere = self(rgb)
        present = (cells.amax((1, 2)) > 0.3).float()
        chance = mask[:, 0].sigmoid()
        # Dice gives a far note as much say as a near one.
        dice = 1 - (2 * (chance * cells).sum((1, 2)) + 1) / ((chance + cells).sum((1, 2)) + 1)
        return (
            2 * binary_cross_entropy_with_logits(mask[:, 0], cells)
            + (dice * present).mean()
            + 0.5 * binary_cross_entropy_with_logits(anywhere, present)
        )


class Reader(Backbone):
    """A score for each of CLASSES, from a squared-up crop."""

    def __init__(self) -> None:
        super().__init__(frozen=2, end=7)
        self.head = nn.Sequential(nn.Dropout(0.2), nn.Linear(960, len(CLASSES)))

    def forward(self, rgb: Tensor) -> Tensor:
        return self.head(self.stages(self.stem(even_light(rgb))).mean((2, 3)))

    def loss(self, rgb: Tensor, truths: Tensor) -> Tensor:
        scores, (kinds, designs) = self(rgb), truths.T
        # Naming the design under false colours teaches the print, where colour alone would do.
        disguised = kinds != designs
        by_print = cross_entropy(
            scores[disguised, : len(DESIGNS)], designs[disguised], reduction="sum"
        )
        return cross_entropy(scores, kinds, label_smoothing=0.03) + 0.7 * by_print / len(kinds)


def as_batch(pictures: Tensor) -> Tensor:
    """From uint8 [n, height, width, 3], keeping the memory layout, which trains fastest."""
    return pictures.permute(0, 3, 1, 2).to(torch.float32)
