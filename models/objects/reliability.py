"""Says how often the detector is right at each confidence.

The wearer hears labels and places, so a picture's surest box of each label counts as right when
it lies on such a thing.
"""

import argparse
import json
from collections.abc import Iterator
from pathlib import Path

import numpy as np

from objects.picture import open_graph, read_image

LABELS = Path(__file__).parents[2] / "modules/vision/things/labels.json"
BANDS = [(0.3, 0.5), (0.5, 0.7), (0.7, 0.9), (0.9, 1)]


def lies_on(corners: np.ndarray, box: list[float]) -> bool:
    x, y, width, height = box
    shared = np.minimum(corners[2:], [x + width, y + height]) - np.maximum(corners[:2], [x, y])
    return shared.clip(0).prod() > min(width * height, (corners[2:] - corners[:2]).prod()) / 2


def guesses(model: Path, data: Path) -> Iterator[tuple[float, bool]]:
    session, names = open_graph(model), json.loads(LABELS.read_text())
    for file, things in json.loads((data / "labels.json").read_text()).items():
        image = read_image(data / file)
        labels, confidences, boxes = session.run(None, {"image": image})
        for label in set(labels):
            surest = (confidences * (labels == label)).argmax()
            corners = boxes[surest] * np.tile(image.shape[2:0:-1], 2)
            right = any(t["label"] == names[label] and lies_on(corners, t["box"]) for t in things)
            yield confidences[surest], right


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", type=Path)
    parser.add_argument("data", type=Path, help="pictures, with labels.json of labels and boxes")
    args = parser.parse_args()
    confidences, right = np.array(list(guesses(args.model, args.data))).T
    for low, high in BANDS:
        band = right[(confidences > low) & (confidences <= high)]
        print(f"confidence {low} to {high}: {band.mean():.0%} of {len(band)} right")


if __name__ == "__main__":
    main()
