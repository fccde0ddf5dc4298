"""Measures the exported recognisers on freshly drawn lines."""

import argparse
import json
import re
from collections import defaultdict
from itertools import groupby, islice
from pathlib import Path
from random import Random

import cv2
import numpy as np
import onnxruntime
from rapidfuzz.distance import Levenshtein

from recogniser.alphabet import UNKNOWN_WORD
from recogniser.export import ALPHABETS, MODELS
from recogniser.network import BASES
from recogniser.samples import samples

RUPEES = re.compile(r"₹ ?([\d,.]*\d)")


class Reader:
    def __init__(self, model: Path, height: int, symbols: list[str]) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(model, options)
        self.height, self.symbols = height, symbols

    def read(self, picture: np.ndarray) -> str:
        width = round(picture.shape[1] * self.height / picture.shape[0])
        line = cv2.resize(picture, (max(6, width), self.height))[None, None]
        best = self.session.run(["best"], {"line": line})[0]
        return " ".join("".join(self.symbols[index] for index, _ in groupby(best)).split())


def measure(reader: Reader, script: str, count: int) -> dict[str, np.ndarray]:
    tallies: dict[str, np.ndarray] = defaultdict(lambda: np.zeros(2, int))
    for picture, label in islice(samples(Random("evaluation"), script), count):
        read = reader.read(picture)
        if not label:
            tallies["clutter read"] += bool(read.strip(f"{UNKNOWN_WORD} ")), 1
        elif UNKNOWN_WORD in label:
            tallies["foreign or upside-down refused"] += UNKNOWN_WORD in read or not read, 1
        else:
            tallies["character errors"] += Levenshtein.distance(label, read), len(label)
            tallies["readable refused"] += UNKNOWN_WORD in read, 1
            for amount in RUPEES.findall(label):
                grown = "₹" not in read and re.search(rf"\d{re.escape(amount)}", read)
                tallies["₹ read as a digit"] += bool(grown and grown[0] not in label), 1
    return tallies


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--scripts", nargs="+", choices=BASES, default=list(BASES))
    parser.add_argument("--lines", type=int, default=2000)
    arguments = parser.parse_args()
    cv2.setNumThreads(0)
    alphabets = json.loads(ALPHABETS.read_text())
    for script in arguments.scripts:
        reader = Reader(MODELS / f"text-line-{script}.onnx", **alphabets[script])
        tallies = sorted(measure(reader, script, arguments.lines).items())
        print(script, "; ".join(f"{name} {a / b:.1%} of {b}" for name, (a, b) in tallies))


if __name__ == "__main__":
    main()
