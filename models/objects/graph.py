"""The shipped graph: from the app's picture to one labelled box for each thing."""

import torch
from torch import Tensor, nn

from objects.detr import Detr
from objects.picture import resample, size_of

# The picture keeps its proportions, in about this many 32 px cells: 512 by 384 at 4:3.
CELLS = 192
DECODER_LAYERS = 4
MOST_THINGS = 40
# DETR is too sure: its 0.91 is right 60% of the time. objects.reliability checks this shift.
EXCESS_LOG_ODDS = 1.95
# It is more often wrong about a thing that covers less of the picture than this.
SMALL = 0.02
SMALL_DOUBT = 0.6
# COCO's 80 classes among DETR's 92 outputs, in the order of modules/vision/things/labels.json.
IN_USE = [i for i in range(91) if i not in {0, 12, 26, 29, 30, 45, 66, 68, 69, 71, 83}]


def log_odds(chance: Tensor) -> Tensor:
    return ((chance + 1e-6) / (1 - chance + 1e-6)).log()


def duplicates(corners: Tensor, labels: Tensor) -> Tensor:
    """1 for each box that shows the same thing as an earlier, surer one."""
    near = torch.maximum(corners[:, None, :2], corners[None, :, :2])
    far = torch.minimum(corners[:, None, 2:], corners[None, :, 2:])
    shared = (far - near).clamp(min=0).prod(2)
    area = (corners[:, 2:] - corners[:, :2]).prod(1) + 1e-9
    overlap = shared / (area[:, None] + area[None] - shared)
    part = (shared / torch.minimum(area[:, None], area[None]) > 0.85) & (overlap > 0.2)
    same = (labels[:, None] == labels[None]) & ((overlap > 0.5) | part) | (overlap > 0.85)
    return (same.float() * torch.ones(MOST_THINGS, MOST_THINGS).triu(1)).amax(0)


class ObjectGraph(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.detr = Detr(DECODER_LAYERS)

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        size = size_of(image)
        rows = (CELLS * size[1] / size[0]).sqrt().round().clamp(4, CELLS / 4)
        columns = (CELLS / rows).floor()
        rgb = resample(image, torch.zeros(2), size, 32 * columns.long(), 32 * rows.long())
        scores, boxes = self.detr(rgb)

        chances, labels = scores.softmax(1).index_select(1, torch.tensor(IN_USE)).max(1)
        chances, order = chances.topk(MOST_THINGS)
        labels, (centres, sizes) = labels[order].int(), boxes[order].split(2, 1)
        corners = torch.cat([centres - sizes / 2, centres + sizes / 2], 1).clamp(0, 1)

        doubt = EXCESS_LOG_ODDS - SMALL_DOUBT * (sizes.prod(1) / SMALL).clamp(1e-6, 1).log()
        confidences = (log_odds(chances) - doubt).sigmoid() * (1 - duplicates(corners, labels))
        return labels, confidences, corners
