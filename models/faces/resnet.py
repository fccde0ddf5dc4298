"""dlib's face recognition network, with each weight a reference into its author's file."""

import re
from math import prod
from pathlib import Path

import numpy as np
from onnx import TensorProto

from faces.graph import Graph

WEIGHTS_FILE = "dlib_face_recognition_resnet_model_v1.dat"
CHIP_SIDE = 150
MEAN_COLOUR = np.array([122.782, 117.001, 104.298]).reshape(3, 1, 1)
# Channels, and residual blocks. The first block of every level but the first halves the map.
LEVELS = [(32, 3), (64, 4), (128, 3), (256, 3), (256, 1)]


class Weights:
    """Walks through the file's tensors in order."""

    def __init__(self, folder: Path) -> None:
        self.data = (folder / WEIGHTS_FILE).read_bytes()
        self.layers = re.finditer(rb"con_4|affine_|fc_2", self.data)

    def take(self, *shapes: list[int], header: int = 5) -> list[TensorProto]:
        """The next layer's parameters. They follow `header` integers, each after its length."""
        at = next(self.layers).end()
        for _ in range(header):
            at += 1 + self.data[at]
        tensors = []
        for shape in shapes:
            tensor = TensorProto(dims=shape, data_type=TensorProto.FLOAT)
            tensor.data_location = TensorProto.EXTERNAL
            length = 4 * prod(shape)
            for key, value in {"location": WEIGHTS_FILE, "offset": at, "length": length}.items():
                tensor.external_data.add(key=key, value=str(value))
            tensors.append(tensor)
            at += length
        return tensors


def add_resnet(g: Graph, folder: Path, chips: str) -> str:
    """Turns RGB chips [N, 3, 150, 150] into dlib's descriptors [N, 128]."""
    weights = Weights(folder)

    def layer(x: str, before: int, after: int, kernel: int = 3, stride: int = 1) -> str:
        filters = weights.take([after, before, kernel, kernel], [after])
        scale, shift = weights.take([after, 1, 1], [after, 1, 1])
        x = g("Conv", x, *filters, strides=[stride] * 2, pads=[int(stride == 1)] * 4)
        return g("Add", g("Mul", x, scale), shift)

    x = layer(g("Div", g("Sub", chips, MEAN_COLOUR), 256.0), 3, 32, kernel=7, stride=2)
    x = g("MaxPool", g("Relu", x), kernel_shape=[3, 3], strides=[2, 2])
    before, side = 32, 35
    for level, (after, blocks) in enumerate(LEVELS):
        for block in range(blocks):
            halves = level > 0 and block == 0
            y = layer(g("Relu", layer(x, before, after, stride=1 + halves)), after, after)
            if halves:
                # dlib sums unequal maps by padding the smaller with zeros.
                short = side // 2 - (side - 1) // 2
                y = g("Pad", y, [0] * 6 + [short, short])
                x = g("AveragePool", x, kernel_shape=[2, 2], strides=[2, 2])
                x = g("Pad", x, [0] * 5 + [after - before, 0, 0])
                before, side = after, side // 2
            x = g("Relu", g("Add", x, y))
    pooled = g("Flatten", g("GlobalAveragePool", x))
    return g("MatMul", pooled, *weights.take([256, 128], header=7))
