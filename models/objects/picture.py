"""Reading the app's uint8 [1, height, width, 4] picture in a graph, and exporting such graphs."""

from pathlib import Path

import cv2
import numpy as np
import onnx
import onnxruntime
import torch
from onnxruntime.quantization import QuantType
from torch import Tensor, nn
from torch.nn.functional import interpolate

# Seven-bit weights cannot overflow the 16-bit sums of x86 processors without VNNI.
INT8_WEIGHTS = {"weight_type": QuantType.QInt8, "per_channel": True, "reduce_range": True}


def size_of(image: Tensor) -> Tensor:
    """Width and height. While tracing, a shape's members are tensors and so stay variable."""
    return torch.stack([image.shape[2], image.shape[1]]).float()


def taps(start: Tensor, length: Tensor, wanted: Tensor | int) -> Tensor:
    count = length.clamp(max=2.0 * wanted)
    return (start + (torch.arange(count.long()) + 0.5) * length / count).long()


def resample(
    image: Tensor, origin: Tensor, extent: Tensor, width: Tensor | int, height: Tensor | int
) -> Tensor:
    """A region, given in whole pixels, as float RGB [1, 3, height, width].

    At most four pixels are read for each one made, so a large picture costs little more than a
    small one.
    """
    rows = image.index_select(1, taps(origin[1], extent[1], height))
    picked = rows.index_select(2, taps(origin[0], extent[0], width))
    return interpolate(picked.permute(0, 3, 1, 2)[:, :3].float(), (height, width), mode="bilinear")


def export_graph(model: nn.Module, file: Path, outputs: list[str], **inputs: Tensor) -> None:
    """The graph takes `image`, of any size, and then the other inputs."""
    torch.onnx.export(
        model.eval().requires_grad_(False),
        (torch.zeros(1, 480, 640, 4, dtype=torch.uint8), *inputs.values()),
        file,
        input_names=["image", *inputs],
        output_names=outputs,
        dynamic_axes={"image": {1: "height", 2: "width"}},
        opset_version=17,
        dynamo=False,
    )
    onnx.checker.check_model(file)


def open_graph(file: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = torch.get_num_threads()
    return onnxruntime.InferenceSession(file, options)


def read_image(file: Path) -> np.ndarray:
    return cv2.cvtColor(cv2.imread(str(file)), cv2.COLOR_BGR2RGBA)[None]
