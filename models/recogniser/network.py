"""Tesseract's line recogniser in PyTorch, with a small convolutional branch added."""

from pathlib import Path

import torch
from torch import Tensor, nn

from drawing.words import CHILLUS, TESSDATA
from recogniser.alphabet import choose_symbols
from recogniser.traineddata import read_traineddata

BASES = {
    "Deva": "Devanagari",
    "Beng": "Bengali",
    "Gujr": "Gujarati",
    "Guru": "Gurmukhi",
    "Orya": "Oriya",
    "Taml": "Tamil",
    "Telu": "Telugu",
    "Knda": "Kannada",
    "Mlym": "Malayalam",
    "Arab": "Arabic",
}
STRIDE = 3
EDGES, SHAPES, CONTEXT = 16, 96, 96

Pair = tuple[int, int]


def _block(inputs: int, outputs: int, kernel: Pair, stride: Pair, padding: Pair) -> nn.Sequential:
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, padding, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU())


class Recogniser(nn.Module):
    def __init__(self, height: int, column: int, memory: int, symbols: list[str]) -> None:
        super().__init__()
        self.height, self.symbols = height, symbols
        self.shape = (height, column, memory, symbols)
        # Left as Tesseract has it: at full resolution, its gradient is the dearest of all.
        self.edges = nn.Conv2d(1, EDGES, 3, padding=1).requires_grad_(False)
        self.column = nn.LSTM(EDGES, column)
        # Tesseract sees one 3 px column at a time. Heavy, outlined or dotted type needs more.
        self.shapes = nn.Sequential(
            _block(1, 16, (5, 5), (STRIDE, STRIDE), (1, 1)),
            _block(16, 32, (3, 3), (2, 1), (1, 1)),
            _block(32, 64, (3, 3), (2, 1), (1, 1)),
            _block(64, SHAPES, (height // 12, 3), (1, 1), (0, 1)),
        )
        self.rightward = nn.LSTM(column + SHAPES, CONTEXT)
        self.leftward = nn.LSTM(CONTEXT, CONTEXT)
        self.memory = nn.LSTM(CONTEXT, memory)
        self.classes = nn.Linear(memory, len(symbols))

    def forward(self, lines: Tensor) -> Tensor:
        """[batch, 1, height, width] to logits [width / 3, batch, symbol]."""
        edges = torch.tanh(nn.functional.max_pool2d(self.edges(lines), STRIDE))
        shapes = self.shapes(lines)[:, :, 0].permute(2, 0, 1)
        columns = self.column(edges.permute(2, 3, 0, 1).flatten(1, 2))[1][0]
        columns = columns.reshape(-1, lines.shape[0], self.column.hidden_size)
        steps = self.rightward(torch.cat([columns, shapes], 2))[0]
        steps = self.leftward(steps.flip(0))[0].flip(0)
        return self.classes(self.memory(steps)[0])


@torch.no_grad()
def from_tesseract(script: str) -> Recogniser:
    """Reads as Tesseract does: the added branch and the added symbols start out silent."""
    base = read_traineddata(TESSDATA / f"{BASES[script]}.traineddata")
    kernel, *gates, softmax = map(torch.from_numpy, base.matrices)
    symbols = choose_symbols(script, base.symbols)
    network = Recogniser(base.height, len(gates[0]), len(gates[-1]), symbols)

    network.edges.weight.copy_(kernel[:, :-1].reshape(EDGES, 1, 3, 3).transpose(2, 3))
    network.edges.bias.copy_(kernel[:, -1])
    layers = (network.column, network.rightward, network.leftward, network.memory)
    for index, layer in enumerate(layers):
        cell, admit, forget, output = gates[4 * index : 4 * index + 4]
        stacked = torch.cat([admit, forget, cell, output])
        inputs = stacked.shape[1] - layer.hidden_size - 1
        layer.weight_ih_l0.zero_()[:, :inputs] = stacked[:, :inputs]
        layer.weight_hh_l0.copy_(stacked[:, inputs:-1])
        layer.bias_ih_l0.copy_(stacked[:, -1])
        layer.bias_hh_l0.zero_()

    # The rows share a large offset, which softmax ignores but quantising would not.
    softmax -= softmax.mean(0)
    rows = base.symbols | {CHILLUS[s]: row for s, row in base.symbols.items() if s in CHILLUS}
    chosen = torch.stack([softmax[rows[s]] if s in rows else 0 * softmax[0] for s in symbols])
    network.classes.weight.copy_(chosen[:, :-1])
    network.classes.bias.copy_(chosen[:, -1])
    return network


def load(script: str, folder: Path) -> Recogniser:
    """The script's checkpoint in `folder`, or Tesseract's model if there is none yet."""
    path = folder / f"{script}.pt"
    if not path.exists():
        return from_tesseract(script)
    saved = torch.load(path)
    network = Recogniser(*saved["shape"])
    network.load_state_dict(saved["weights"])
    return network
