"""Writes ONNX graphs one operator at a time."""

from itertools import count
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

Shape = list[int | str]


class Graph:
    """A graph whose first input, `image`, is the RGBA picture."""

    def __init__(self, **inputs: Shape) -> None:
        self.nodes: list[onnx.NodeProto] = []
        self.constants: list[TensorProto] = []
        self.names = (f"v{number}" for number in count())
        picture = helper.make_tensor_value_info("image", TensorProto.UINT8, [1, "H", "W", 4])
        self.inputs = [picture, *(floats(name, shape) for name, shape in inputs.items())]

    def constant(self, value: Any) -> str:
        array, name = np.asarray(value), next(self.names)
        narrowed = array.astype("f4") if array.dtype == "f8" else array
        self.constants.append(numpy_helper.from_array(narrowed, name))
        return name

    def __call__(self, operator: str, *inputs: Any, **attributes: Any) -> str:
        """Adds a node. An input is a value's name, or anything else as a constant."""
        names = [each if isinstance(each, str) else self.constant(each) for each in inputs]
        output = next(self.names)
        self.nodes.append(helper.make_node(operator, names, [output], output, **attributes))
        return output

    def to_float(self, value: Any) -> str:
        return self("Cast", value, to=TensorProto.FLOAT)

    def to_int(self, value: str) -> str:
        return self("Cast", value, to=TensorProto.INT64)

    def save(self, path: Path, **outputs: tuple[str, Shape]) -> None:
        named = [helper.make_node("Identity", [of], [name]) for name, (of, _) in outputs.items()]
        declared = [floats(name, shape) for name, (_, shape) in outputs.items()]
        graph = helper.make_graph(
            self.nodes + named, path.stem, self.inputs, declared, self.constants
        )
        opsets = [helper.make_opsetid("", 18)]
        model = helper.make_model(graph, opset_imports=opsets, ir_version=8)
        path.write_bytes(model.SerializeToString())


def floats(name: str, shape: Shape) -> onnx.ValueInfoProto:
    return helper.make_tensor_value_info(name, TensorProto.FLOAT, shape)
