"""dlib's face recognition network (`anet_type` in its example), read from its author's file."""

import re
from pathlib import Path

import numpy as np

from faces.graph import Graph

WEIGHTS_FILE = "dlib_face_recognition_resnet_model_v1.dat"
CHIP_SIDE = 150
MEAN_COLOUR = np.array([122.782, 117.001, 104.298]).reshape(3, 1, 1)
# Channels, and residual blocks. The first block of every level but the first halves the map.
LEVELS = [(32, 3), (64, 4), (128, 3), (256, 3), (256, 1)]

# Where in dlib's file a tensor's `values` lie, and any `scale` and `shift` for each of its rows.
Origin = dict[str, int]


def add_resnet(g: Graph, folder: Path, chips: str) -> tuple[str, dict[str, Origin]]:
    """Turns RGB chips [N, 3, 150, 150] into descriptors [N, 128], and lists the tensors it read."""
    data = (folder / WEIGHTS_FILE).read_bytes()
    layers = re.finditer(rb"con_4|affine_|fc_2", data)
    origins = {}

    def take(count: int, header: int = 5) -> tuple[int, np.ndarray]:
        # A layer's parameters follow its name and a few integers, each led by its length.
        at = next(layers).end()
        for _ in range(header):
            at += 1 + data[at]
        return at, np.frombuffer(data, "<f4", count, at)

    def traced(array: np.ndarray, **origin: int) -> str:
        name = g.constant(array)
        origins[name] = origin
        return name

    def layer(x: str, before: int, after: int, kernel: int = 3, stride: int = 1) -> str:
        count = after * before * kernel**2
        at, values = take(count + after)
        affine_at, affine = take(2 * after)
        scale, shift = affine.reshape(2, after)
        scaled = values[:count].reshape(after, before, kernel, kernel) * scale.reshape(-1, 1, 1, 1)
        filters = traced(scaled, values=at, scale=affine_at)
        shifted = values[count:] * scale + shift
        bias = traced(shifted, values=at + 4 * count, scale=affine_at, shift=affine_at + 4 * after)
        return g("Conv", x, filters, bias, strides=[stride] * 2, pads=[int(stride == 1)] * 4)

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
                y = g("Pad", y, [0] * 6 + [short, short]) if short else y
                x = g("AveragePool", x, kernel_shape=[2, 2], strides=[2, 2])
                x = g("Pad", x, [0] * 5 + [after - before, 0, 0]) if after > before else x
                before, side = after, side // 2
            x = g("Relu", g("Add", x, y))
    offset, matrix = take(256 * 128, header=7)
    pooled = g("Flatten", g("GlobalAveragePool", x))
    return g("MatMul", pooled, traced(matrix.reshape(256, 128), values=offset)), origins
