"""Writes text-detector.onnx and text-crop.onnx, from a checkpoint and the graphs in graphs/."""

import argparse
import io
from functools import reduce
from pathlib import Path

import onnx
import onnx.parser
import torch

from .network import Detector

GRAPHS = Path(__file__).parent / "graphs"
ASSETS = Path(__file__).parents[2] / "assets/models"


def graph(name: str) -> onnx.ModelProto:
    return onnx.parser.parse_model((GRAPHS / f"{name}.onnxtxt").read_text())


def trained(checkpoint: Path) -> onnx.ModelProto:
    network, file = Detector().eval(), io.BytesIO()
    network.load_state_dict(torch.load(checkpoint)["network"])
    torch.onnx.export(
        network,
        torch.zeros(1, 3, 64, 64),
        file,
        input_names=["pixels"],
        output_names=["core", "traits"],
        dynamic_axes={"pixels": {2: "ph", 3: "pw"}},
        opset_version=18,
        dynamo=False,
    )
    return onnx.load_from_string(file.getvalue())


def chained(first: onnx.ModelProto, second: onnx.ModelProto) -> onnx.ModelProto:
    second.ir_version = first.ir_version
    joints = zip(first.graph.output, second.graph.input, strict=False)
    model = onnx.compose.merge_models(first, second, [(a.name, b.name) for a, b in joints])
    del model.opset_import[1:]
    return model


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="the folder given to detector.train")
    parser.add_argument("--out", type=Path, default=ASSETS)
    options = parser.parse_args()
    network = trained(options.folder / "detector.pt")
    for name, parts in {
        "text-detector": [graph("shrink"), graph("pad"), network, graph("runs")],
        "text-crop": [graph("shrink"), graph("crop")],
    }.items():
        onnx.save(reduce(chained, parts), options.out / f"{name}.onnx")


if __name__ == "__main__":
    main()
