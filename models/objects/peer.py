"""Writes plain float DETR at 640 by 480, which the benchmark runs beside the app's models."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from transformers import DetrForObjectDetection

from objects.detr import WEIGHTS


class Plain(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.detr = DetrForObjectDetection.from_pretrained(WEIGHTS, attn_implementation="eager")

    def forward(self, pixel_values: Tensor) -> tuple[Tensor, Tensor]:
        found = self.detr(pixel_values)
        return found.logits, found.pred_boxes


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output", type=Path)
    output = parser.parse_args().output
    output.parent.mkdir(parents=True, exist_ok=True)
    torch.onnx.export(
        Plain().eval(),
        (torch.zeros(1, 3, 480, 640),),
        output,
        input_names=["pixel_values"],
        output_names=["logits", "pred_boxes"],
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()
