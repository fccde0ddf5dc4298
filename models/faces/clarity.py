"""Measures blur and noise in a face. Under either, dlib finds different people alike."""

import numpy as np

from faces.graph import Graph

ALONG, SLOPE, BEND = [0.0, 1.0, 0.0], [-1.0, 0.0, 1.0], [1.0, -2.0, 1.0]


def add_clarity(g: Graph, planes: str, side: int) -> tuple[str, str]:
    """The sharpness and the grain of the middle of a square, from the eyes to the mouth.

    Both are relative to the strength of its edges, so neither changes with brightness.
    """
    middle = g("Slice", planes, [side // 4] * 2, [side * 3 // 4] * 2, [2, 3])
    grey = g("AveragePool", g("ReduceMean", middle, [1]), kernel_shape=[2, 2], strides=[2, 2])

    def responses(across: list[float], down: list[float]) -> str:
        kernel = np.outer(down, across)
        return g("Conv", grey, np.stack([kernel, kernel.T])[:, None])

    def energies(across: list[float]) -> str:
        return g("ReduceMean", g("Pow", responses(across, ALONG), 2.0), [0, 2, 3], keepdims=0)

    slopes = g("Add", energies(SLOPE), 1e-9)
    # A turn of the head blurs one way only, so the worse direction counts.
    sharpness = g("ReduceMin", g("Div", energies(BEND), slopes))
    # Noise is everywhere. A geometric mean overlooks the few crisp lines of spectacles.
    specks = g("Log", g("Add", g("Abs", responses(BEND, BEND)), 1e-3))
    noise = g("Exp", g("ReduceMean", specks, keepdims=0))
    return sharpness, g("Div", noise, g("Sqrt", g("ReduceMean", slopes)))
