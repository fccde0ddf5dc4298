"""Reads the int8 line recogniser in a Tesseract .traineddata file."""

import io
import struct
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np

NETWORK, UNICHARSET, RECODER = 17, 21, 22
HAS_LEARNING_RATES = 64
CONTAINERS = ("Series", "RTLReversed", "XYTranspose")


@dataclass
class Traineddata:
    height: int
    # A row is input weights, recurrent weights, bias. In order: the convolution; four LSTMs, each
    # as its cell, input, forget and output gates; the softmax.
    matrices: list[np.ndarray]
    symbols: dict[str, int]  # The softmax row of each symbol. The CTC blank is "".


class _Stream(io.BytesIO):
    def take(self, layout: str) -> tuple[Any, ...]:
        return struct.unpack(f"<{layout}", self.read(struct.calcsize(f"<{layout}")))

    def text(self) -> str:
        return self.read(*self.take("i")).decode()

    def matrix(self) -> np.ndarray:
        _mode, rows, columns, _filler = self.take("Biib")
        values = np.frombuffer(self.read(rows * columns), np.int8).reshape(rows, columns)
        scales = np.frombuffer(self.read(8 * self.take("i")[0]), np.float64)
        return (values * scales[:, None]).astype(np.float32)


def _read_layer(stream: _Stream, model: Traineddata) -> None:
    stream.take("b")
    kind = stream.text()
    flags = stream.take("bbiiii")[2]
    stream.text()
    if kind in CONTAINERS:
        for _ in range(*stream.take("i")):
            _read_layer(stream, model)
        if flags & HAS_LEARNING_RATES:
            stream.read(4 * stream.take("i")[0])
    elif kind == "Input":
        model.height = stream.take("5i")[1]
    elif kind in ("Convolve", "Maxpool"):
        stream.take("ii")
    elif kind in ("Tanh", "Softmax"):
        model.matrices.append(stream.matrix())
    elif kind in ("LSTM", "SummLSTM"):
        stream.take("i")
        model.matrices += [stream.matrix() for _ in range(4)]
    else:
        raise ValueError(f"Unsupported Tesseract layer: {kind}")


def read_traineddata(path: Path) -> Traineddata:
    stream = _Stream(path.read_bytes())
    offsets = stream.take(f"{stream.take('i')[0]}q")
    model = Traineddata(0, [], {})

    stream.seek(offsets[NETWORK])
    _read_layer(stream, model)
    stream.text()
    model.symbols[""] = stream.take("4i")[3]

    stream.seek(offsets[UNICHARSET])
    names = [stream.readline().decode().split(" ")[0] for _ in range(int(stream.readline()))]
    names[0] = " "

    stream.seek(offsets[RECODER])
    for name in names[: stream.take("i")[0]]:
        codes = stream.take(f"{stream.take('bi')[1]}i")
        # A symbol of several codes is spelt by the others.
        if len(codes) == 1 and codes[0] not in model.symbols.values():
            model.symbols[name] = codes[0]
    return model
