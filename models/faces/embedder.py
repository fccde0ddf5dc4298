"""The embedding graph, and the skeleton from which `npm run face-model` rebuilds it."""

from collections.abc import Callable
from pathlib import Path
from tempfile import TemporaryDirectory

import onnx
from onnx import numpy_helper
from onnxruntime.quantization import CalibrationDataReader, QuantType, quantize_static

from faces.graph import Graph
from faces.photos import Photo
from faces.resnet import CHIP_SIDE, Origin, add_resnet
from faces.square import cut_square

ZOOMS = (1.0, 0.88)


class Samples(CalibrationDataReader):
    def __init__(self, photos: list[Photo]) -> None:
        self.feeds = (photo.feeds() for photo in photos)

    def get_next(self) -> dict | None:
        return next(self.feeds, None)


def build_embedder(
    weights: Path, samples: list[Photo], finish: Callable[[Graph, str], str]
) -> tuple[onnx.ModelProto, dict[str, Origin]]:
    """An int8 model that hands `finish` the mean descriptor of two crops and their mirrors."""
    g = Graph(chip=[4])
    crops = [cut_square(g, g("Mul", "chip", [1, 1, zoom, zoom]), CHIP_SIDE) for zoom in ZOOMS]
    mirrored = [g("Slice", crop, [-1], [-CHIP_SIDE - 1], [3], [-1]) for crop in crops]
    start = len(g.nodes)
    descriptors, origins = add_resnet(g, weights, g("Concat", *crops, *mirrored, axis=0))
    heavy = [n.name for n in g.nodes[start:] if n.op_type in ("Conv", "Relu", "MaxPool", "Add")]
    embedding = finish(g, g("ReduceMean", descriptors, [0], keepdims=0))

    with TemporaryDirectory() as folder:
        file = Path(folder, "faces-embedding.onnx")
        g.save(file, embedding=(embedding, [128]))
        quantize_static(
            file,
            file,
            Samples(samples),
            per_channel=True,
            # Full-range weights overflow on x86 without VNNI.
            reduce_range=True,
            activation_type=QuantType.QUInt8,
            nodes_to_quantize=heavy,
        )
        return onnx.load(file), origins


def remove_weights(model: onnx.ModelProto, origins: dict[str, Origin]) -> None:
    """Leaves, for each of dlib's tensors, its offsets and each row's quantisation step."""
    tensors = {tensor.name: tensor for tensor in model.graph.initializer}
    for name, origin in origins.items():
        tensor = tensors.get(name)
        if tensor is None:
            tensor = tensors[f"{name}_quantized"]
            steps = f"{name}_quantized_scale" if "shift" in origin else f"{name}_scale"
            tensor.float_data.extend(numpy_helper.to_array(tensors[steps]))
        tensor.ClearField("raw_data")
        for key, offset in origin.items():
            tensor.external_data.add(key=key, value=str(offset))
