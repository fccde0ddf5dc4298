"""The turned square around a face, which each model hands to the next.

It is four numbers in the picture's pixels: its centre, then the vector from there to the middle of
its right side.
"""

import numpy as np

from faces.graph import Graph


def fitting_matrix(template: np.ndarray) -> np.ndarray:
    """Maps points (x, y, x, y...) to the square in which they lie nearest to the template.

    The template's coordinates run from -1 to 1 across the square.
    """
    return np.linalg.pinv(placing_matrix(template))


def placing_matrix(points: np.ndarray) -> np.ndarray:
    """Maps a square to where its points lie in the picture (x, y, x, y...)."""
    return np.concatenate([[[1, 0, u, -v], [0, 1, v, u]] for u, v in points]).T


def cut_square(g: Graph, square: str, side: int) -> str:
    """The square's content, upright, as RGB [1, 3, side, side] from 0 to 255."""
    centre, across = g("Gather", square, [0, 1]), g("Gather", square, [2, 3])
    down = g("Mul", g("Gather", across, [1, 0]), [-1.0, 1.0])

    def rows_first(xy: str) -> str:
        return g.to_int(g("Gather", xy, [1, 0]))

    # Only the pixels around the square are touched, so a large picture costs no more.
    size = g.to_float(g("Gather", g("Shape", "image"), [2, 1]))
    reach = g("Add", g("ReduceL1", across), 2.0)
    start = g("Max", g("Min", g("Floor", g("Sub", centre, reach)), g("Sub", size, 1.0)), 0.0)
    end = g("Max", g("Min", g("Ceil", g("Add", centre, reach)), size), g("Add", start, 1.0))
    extent = g("Sub", end, start)
    patch = g("Slice", "image", rows_first(start), rows_first(end), [1, 2])

    # A near face is averaged down first, or sampling it would alias.
    shrink = g("Min", g("Div", side * 0.75, g("ReduceL2", across)), 1.0)
    sizes = g("Concat", [1], rows_first(g("Ceil", g("Mul", extent, shrink))), [4], axis=0)
    patch = g("Resize", patch, "", "", sizes, mode="linear", antialias=1)

    steps = (np.arange(side) + 0.5) * 2 / side - 1
    half = g("Mul", extent, 0.5)
    middle = g("Sub", g("Div", g("Sub", centre, start), half), 1.0)
    row = g("Add", g("Mul", g("Div", across, half), steps.reshape(1, 1, side, 1)), middle)
    grid = g("Add", g("Mul", g("Div", down, half), steps.reshape(1, side, 1, 1)), row)
    return g("GridSample", colour_planes(g, patch), grid, padding_mode="border")


def colour_planes(g: Graph, rgba: str) -> str:
    return g.to_float(g("Slice", g("Transpose", rgba, perm=[0, 3, 1, 2]), [0], [3], [1]))
