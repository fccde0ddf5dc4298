"""Says, for each source of photographs, what the exported graphs would have the app speak."""

import argparse
import json
from collections import Counter, defaultdict
from pathlib import Path

from notes.graphs import FINDER_FILE, READER_FILE
from objects.picture import open_graph, read_image

SPOKEN = 0.6


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("models", type=Path, help="the folder that notes.export wrote to")
    parser.add_argument("data", type=Path, help="photographs, with labels.json")
    parser.add_argument("--only", nargs="+", metavar="SOURCE")
    args = parser.parse_args()
    finder, reader = (open_graph(args.models / name) for name in (FINDER_FILE, READER_FILE))

    tallies: dict[str, Counter[str]] = defaultdict(Counter)
    for name, truth in json.loads((args.data / "labels.json").read_text()).items():
        source, label = truth["source"], truth["label"]
        if args.only and source not in args.only:
            continue
        feeds = {"image": read_image(args.data / name)}
        feeds["glimpse"], feeds["crop"] = finder.run(["glimpse", "crop"], feeds)
        (value,), (confidence,) = reader.run(["value", "confidence"], feeds)
        outcome = "silent" if confidence < SPOKEN else "right" if str(value) == label else "wrong"
        tallies[f"{source}, {'rupees' if label.isdigit() else label}"][outcome] += 1
    for group, tally in sorted(tallies.items()):
        print(f"{group}: {tally['right']} right, {tally['wrong']} wrong, {tally['silent']} silent")


if __name__ == "__main__":
    main()
