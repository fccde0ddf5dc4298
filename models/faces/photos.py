"""The labelled photos that the calibration is fitted on, each with its face located."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnxruntime
from PIL import Image

from faces.convert import MODELS

# Model-labelled: these show someone other than their folder's person. Eight are i010 (three of
# them byte for byte), one is i004, and one is a woman in a man's folder.
MISLABELLED = {
    "i002/8.jpg",
    *(f"i020/{number}.jpg" for number in (4, 5, 7, 12, 15, 16, 17, 20, 27)),
}
MIN_SCORE, MIN_PRESENCE = 0.3, 5


@dataclass
class Photo:
    file: Path
    group: str
    person: str
    chip: np.ndarray | None
    """None when no face was found."""

    def feeds(self) -> dict[str, np.ndarray | None]:
        return {"image": read_image(self.file), "chip": self.chip}


def read_image(file: Path) -> np.ndarray:
    return np.asarray(Image.open(file).convert("RGBA"))[None]


def open_session(model: Path | bytes) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model, options)


def locate_faces(folder: Path) -> list[Photo]:
    """Reads known/PERSON/, india/PERSON/ and strangers/. The labelled face is the middle one."""
    detector = open_session(MODELS / "faces-detector.onnx")
    aligner = open_session(MODELS / "faces-aligner.onnx")

    def middle_chip(image: np.ndarray) -> np.ndarray | None:
        scores, _, squares = detector.run(None, {"image": image})
        looks = (
            aligner.run(None, {"image": image, "square": s}) for s in squares[scores >= MIN_SCORE]
        )
        chips = [chip for chip, presence, *_ in looks if presence >= MIN_PRESENCE]
        middle = np.array(image.shape[2:0:-1]) / 2
        return min(chips, key=lambda chip: np.hypot(*chip[:2] - middle), default=None)

    photos = []
    for file in sorted(folder.rglob("*.jpg")):
        group, *rest = file.relative_to(folder).parts
        if "/".join(rest) not in MISLABELLED:
            photos.append(Photo(file, group, f"{group}/{rest[0]}", middle_chip(read_image(file))))
    return photos
