"""Writes the quantised object detector."""

import argparse
import random
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
from onnxruntime import quantization

from objects.graph import ObjectGraph
from objects.picture import INT8_WEIGHTS, export_graph, read_image

PICTURES = 16


class Pictures(quantization.CalibrationDataReader):
    def __init__(self, files: list[Path]) -> None:
        chosen = random.Random(0).sample(sorted(files), min(PICTURES, len(files)))
        self.feeds = ({"image": read_image(file)} for file in chosen)

    def get_next(self) -> dict[str, np.ndarray] | None:
        return next(self.feeds, None)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path)
    parser.add_argument("pictures", type=Path, nargs="+", help="scenes to set the int8 ranges by")
    args = parser.parse_args()

    with TemporaryDirectory() as folder:
        exact, folded, convolutions = (Path(folder, f"{step}.onnx") for step in range(3))
        export_graph(ObjectGraph(), exact, ["labels", "confidences", "boxes"])
        quantization.quant_pre_process(exact, folded, skip_symbolic_shape=True)
        backbone = [
            node.name
            for node in onnx.load(folded).graph.node
            if node.op_type == "Conv" or "/backbone/" in node.name
        ]
        quantization.quantize_static(
            folded,
            convolutions,
            Pictures(args.pictures),
            quant_format=quantization.QuantFormat.QOperator,
            op_types_to_quantize=["Conv", "Relu", "Add", "MaxPool"],
            nodes_to_quantize=backbone,
            activation_type=quantization.QuantType.QUInt8,
            # Without a least range, the bias of a dead channel overflows 32 bits.
            extra_options={"CalibMovingAverage": True, "MinimumRealRange": 1e-3},
            **INT8_WEIGHTS,
        )
        quantization.quantize_dynamic(convolutions, args.output, ["MatMul"], **INT8_WEIGHTS)


if __name__ == "__main__":
    main()
