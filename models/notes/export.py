"""Writes the banknote finder and reader."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx.helper import make_node
from onnx.numpy_helper import from_array, to_array

from notes.graphs import FINDER_FILE, READER_FILE, FinderGraph, ReaderGraph
from notes.networks import Finder, Reader
from objects.picture import export_graph

LEAST_FOR_HALF = 500
LEAST_FOR_INT8 = 30_000


def pack_weights(file: Path) -> None:
    """Stores filters in fewer bits. The runtime turns them back into floats as it loads."""
    model = onnx.load(file)
    graph = model.graph
    filters = {node.input[1] for node in graph.node if node.op_type == "Conv"}
    unpacking = []
    for stored in [tensor for tensor in graph.initializer if tensor.name in filters]:
        name, weights = stored.name, to_array(stored)
        if weights.size < LEAST_FOR_HALF:
            continue
        step = np.abs(weights).max((1, 2, 3), keepdims=True).clip(1e-12) / 127
        steps = weights / step
        small = (
            steps.round().astype("int8")
            if steps.size >= LEAST_FOR_INT8
            else steps.astype("float16")
        )
        stored.CopyFrom(from_array(small, f"{name}.packed"))
        graph.initializer.append(from_array(step, f"{name}.step"))
        unpacking += [
            make_node("Cast", [f"{name}.packed"], [f"{name}.steps"], to=onnx.TensorProto.FLOAT),
            make_node("Mul", [f"{name}.steps", f"{name}.step"], [name]),
        ]
    for index, node in enumerate(unpacking):
        graph.node.insert(index, node)
    onnx.save(model, file)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("finder", type=Path, help="checkpoint")
    parser.add_argument("reader", type=Path, help="checkpoint")
    parser.add_argument("output", type=Path, help="folder")
    args = parser.parse_args()
    finder, reader = Finder(), Reader()
    finder.load_state_dict(torch.load(args.finder)["model"])
    reader.load_state_dict(torch.load(args.reader)["model"])

    file = args.output / FINDER_FILE
    export_graph(FinderGraph(finder), file, ["glimpse", "crop", "box"])
    pack_weights(file)

    file = args.output / READER_FILE
    outputs = ["value", "confidence", "presence"]
    export_graph(ReaderGraph(reader), file, outputs, crop=torch.eye(2, 3), glimpse=torch.ones(1))
    pack_weights(file)


if __name__ == "__main__":
    main()
