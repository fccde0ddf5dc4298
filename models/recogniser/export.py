"""Writes text-line-<Script>.onnx and its entry in alphabets.json."""

import argparse
import json
import tempfile
from pathlib import Path

import torch
from onnxruntime.quantization import QuantType, quantize_dynamic
from torch import Tensor, nn

from recogniser.alphabet import UNKNOWN_WORD
from recogniser.network import BASES, Recogniser, load

ROOT = Path(__file__).resolve().parents[2]
MODELS = ROOT / "assets/models"
ALPHABETS = ROOT / "modules/vision/text/alphabets.json"


class BestPath(nn.Module):
    def __init__(self, network: Recogniser) -> None:
        super().__init__()
        self.network = network

    def forward(self, line: Tensor) -> tuple[Tensor, Tensor]:
        chance, best = self.network(line)[:, 0].softmax(1).max(1)
        # Being sure that a word is unreadable is no confidence in the reading.
        readable = best != self.network.symbols.index(UNKNOWN_WORD)
        return best.int(), chance * readable.float()


def write_model(network: Recogniser, path: Path) -> None:
    with tempfile.TemporaryDirectory(dir=path.parent) as folder:
        exact, small = Path(folder, "float"), Path(folder, "int8")
        torch.onnx.export(
            BestPath(network).eval(),
            (torch.zeros(1, 1, network.height, 96),),
            exact,
            input_names=["line"],
            output_names=["best", "chance"],
            dynamic_axes={"line": {3: "width"}, "best": {0: "steps"}, "chance": {0: "steps"}},
            opset_version=17,
            dynamo=False,
        )
        quantize_dynamic(
            exact,
            small,
            op_types_to_quantize=["LSTM", "MatMul"],
            per_channel=True,
            reduce_range=True,
            weight_type=QuantType.QInt8,
        )
        small.replace(path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="where the checkpoints are")
    parser.add_argument("--scripts", nargs="+", choices=BASES, default=list(BASES))
    arguments = parser.parse_args()

    alphabets = json.loads(ALPHABETS.read_text()) if ALPHABETS.exists() else {}
    for script in arguments.scripts:
        network = load(script, arguments.folder)
        write_model(network, MODELS / f"text-line-{script}.onnx")
        alphabets[script] = {"height": network.height, "symbols": network.symbols}
        draft = ALPHABETS.with_suffix(".part")
        draft.write_text(json.dumps(alphabets, ensure_ascii=False, indent=2) + "\n")
        draft.replace(ALPHABETS)


if __name__ == "__main__":
    main()
