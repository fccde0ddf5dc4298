"""Writes the detector, the cropper and the identifier, from checkpoints and graphs/."""

import argparse
import io
from functools import reduce
from pathlib import Path

import onnx
import onnx.parser
import torch
from torch import Tensor, nn

from .fit import checkpoint_of
from .identifier import ROWS, Identifier
from .network import Detector

GRAPHS = Path(__file__).parent / "graphs"
ASSETS = Path(__file__).parents[2] / "assets/models"


def graph(name: str) -> onnx.ModelProto:
    return onnx.parser.parse_model((GRAPHS / f"{name}.onnxtxt").read_text())


def trained(
    network: nn.Module, folder: Path, example: Tensor, outputs: list[str]
) -> onnx.ModelProto:
    network.load_state_dict(torch.load(checkpoint_of(network, folder))["network"])
    file = io.BytesIO()
    torch.onnx.export(
        network.eval(),
        example,
        file,
        input_names=["pixels"],
        output_names=outputs,
        dynamic_axes={name: {2: f"{name}_h", 3: f"{name}_w"} for name in ["pixels", *outputs]},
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
    parser.add_argument("folder", type=Path, help="the folder given to both trainings")
    parser.add_argument("--out", type=Path, default=ASSETS)
    options = parser.parse_args()
    detector = trained(Detector(), options.folder, torch.zeros(1, 3, 64, 64), ["core", "traits"])
    identifier = trained(Identifier(), options.folder, torch.zeros(2, 1, ROWS, 64), ["kinds"])
    for name, parts in {
        "text-detector": [graph("shrink"), graph("pad"), detector, graph("runs")],
        "text-identifier": [graph("both"), identifier, graph("shares")],
        "text-crop": [graph("shrink"), graph("crop")],
    }.items():
        onnx.save(reduce(chained, parts), options.out / f"{name}.onnx")


if __name__ == "__main__":
    main()
