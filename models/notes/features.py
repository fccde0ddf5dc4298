"""DINOv2 patch features of the training photographs, from which notes are outlined."""

from pathlib import Path

import cv2
import numpy as np
import torch
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor, nn
from transformers import AutoModel

from objects.picture import INT8_WEIGHTS, open_graph

GRID = 14
SIDE = 14 * GRID
CHUNK = 128
MEAN = np.array([0.485, 0.456, 0.406], np.float32)
STD = np.array([0.229, 0.224, 0.225], np.float32)


class Patches(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.dino = AutoModel.from_pretrained("facebook/dinov2-small", attn_implementation="eager")

    def forward(self, rgb: Tensor) -> Tensor:
        return self.dino(rgb).last_hidden_state[0, 1:]


def write_quantised(file: Path) -> None:
    """In int8 the features take half the time."""
    example = (torch.zeros(1, 3, SIDE, SIDE),)
    torch.onnx.export(Patches().eval(), example, file, input_names=["rgb"], dynamo=False)
    quantize_dynamic(file, file, ["MatMul"], **INT8_WEIGHTS)


def prepare(file: Path) -> np.ndarray:
    rgb = cv2.imread(str(file), cv2.IMREAD_COLOR_RGB)
    small = cv2.resize(rgb, (SIDE, SIDE), interpolation=cv2.INTER_AREA)
    return ((small.astype(np.float32) / 255 - MEAN) / STD).transpose(2, 0, 1)[None]


def patch_features(files: list[Path], cache: Path) -> np.ndarray:
    """Returns [photo, GRID * GRID, 384]. Chunks already in the cache are not worked out again."""
    cache.mkdir(parents=True, exist_ok=True)
    write_quantised(cache / "dino.onnx")
    session = open_graph(cache / "dino.onnx")
    chunks = []
    for start in range(0, len(files), CHUNK):
        chunk = cache / f"{start}.npy"
        if not chunk.exists():
            parts = [session.run(None, {"rgb": prepare(f)})[0] for f in files[start:][:CHUNK]]
            np.save(chunk, np.array(parts, np.float16))
        chunks.append(np.load(chunk))
    return np.concatenate(chunks)
