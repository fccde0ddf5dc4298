"""The two shipped graphs, each starting from the app's picture."""

import torch
from torch import Tensor, nn
from torch.nn.functional import grid_sample

from notes import crops, scenes
from notes.geometry import centres, crop_of, strongest_patch
from notes.networks import MASK_STRIDE, Finder, Reader
from notes.photos import CLASSES
from objects.graph import log_odds
from objects.picture import resample, size_of

FINDER_FILE = "things-note-finder.onnx"
READER_FILE = "things-note-reader.onnx"
VALUES = [10, 20, 50, 100, 200, 500, 2000]
WHOLE_FRAME = 224
# In log odds: notes are far rarer before the glasses than in training.
RARITY = 3.5
# A wrong value costs more than silence, so the reader's 0.7 becomes the 0.6 that is spoken.
CAUTION = 0.44


def region(
    image: Tensor, centre: Tensor, reach: Tensor, size: int
) -> tuple[Tensor, Tensor, Tensor]:
    """The pixels around a place (-1 to 1), and their centre and reach once cut to the picture."""
    half = size_of(image) / 2
    start = ((centre - reach + 1).clamp(0, 1.99) * half).floor()
    end = torch.maximum(((centre + reach + 1).clamp(max=2) * half).ceil(), start + 1)
    rgb = resample(image, start, end - start, size, size)
    return rgb, (start + end) / 2 / half - 1, (end - start) / 2 / half


class FinderGraph(nn.Module):
    """Gives the chance of a note, the crop that squares it up, and its box."""

    def __init__(self, finder: Finder) -> None:
        super().__init__()
        self.finder = finder

    def look(
        self, image: Tensor, centre: Tensor, reach: Tensor, size: int
    ) -> tuple[Tensor, Tensor]:
        rgb, centre, reach = region(image, centre, reach, size)
        mask, anywhere = self.finder(rgb.reshape(1, 3, size, size))
        cells = size // MASK_STRIDE
        crop = reach[:, None] * crop_of(strongest_patch(mask.sigmoid(), cells), cells)
        return anywhere, torch.cat([crop[:, :2], crop[:, 2:] + centre[:, None]], 1)

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        from_afar, rough = self.look(image, torch.zeros(2), torch.ones(2), WHOLE_FRAME)
        # A far note covers only a few cells, so look again from nearer.
        around = 1.4 * rough[:, :2].abs().sum(1) + 0.05
        from_near, crop = self.look(image, rough[:, 2], around, scenes.SIZE)
        reach = 0.9 * crop[:, :2].abs().sum(1)
        corners = torch.cat([crop[:, 2] - reach, crop[:, 2] + reach]).clamp(-1, 1)
        return ((from_afar + from_near) / 2).sigmoid(), crop, (corners + 1) / 2


class ReaderGraph(nn.Module):
    """Gives the likeliest value, the confidence in it, and the chance of any banknote."""

    def __init__(self, reader: Reader) -> None:
        super().__init__()
        self.reader = reader

    def views(self, image: Tensor, crop: Tensor) -> Tensor:
        size = crops.SIZE
        rgb, centre, reach = region(image, crop[:, 2], crop[:, :2].abs().sum(1), size * 3 // 2)
        steps = centres(size)
        places = steps[None, :, None] * crop[:, 0] + steps[:, None, None] * crop[:, 1] + crop[:, 2]
        grid = ((places - centre) / reach)[None]
        upright = grid_sample(rgb, grid, padding_mode="border", align_corners=False)
        turned = torch.cat([upright, upright.transpose(2, 3).flip(2)])
        return torch.cat([turned, turned.flip(2, 3)]).reshape(4, 3, size, size)

    def forward(
        self, image: Tensor, crop: Tensor, glimpse: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        chances = self.reader(self.views(image, crop)).softmax(1).mean(0, keepdim=True)
        worth = [[float(kind.split()[0] == str(value)) for value in VALUES] for kind in CLASSES]
        agreement, best = (chances @ torch.tensor(worth)).max(1)
        nothing = chances[:, CLASSES.index("none")]
        # The finder's two looks and the reader's one have an equal say.
        presence = (log_odds(glimpse) - log_odds(nothing) / 2 - RARITY).sigmoid()
        confidence = torch.minimum((log_odds(agreement) - CAUTION).sigmoid(), presence)
        return torch.tensor(VALUES).int()[best], confidence, presence
