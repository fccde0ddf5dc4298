"""Fits the face calibration, prints how well it does, and writes the embedding model's skeleton."""

import argparse
from pathlib import Path

import numpy as np

from faces.calibration import Faces, fit, lift
from faces.embedder import build_embedder, remove_weights
from faces.photos import Photo, locate_faces, open_session
from faces.trials import held_out, measure

SKELETON = Path(__file__).parents[2] / "scripts/faceModel/skeleton.onnx"
MOST_STRANGERS_NAMED = {"india": 0.006, "known": 0.004}


def describe(photos: list[Photo], model: bytes) -> Faces:
    session = open_session(model)
    found = np.array([photo.chip is not None for photo in photos])
    descriptors = np.zeros((len(photos), 128))
    for row in np.flatnonzero(found):
        descriptors[row] = session.run(None, photos[row].feeds())[0]
    people = np.unique([photo.person for photo in photos], return_inverse=True)[1]
    return Faces(descriptors, people, np.array([photo.group for photo in photos]), found)


def loosest_threshold(faces: Faces, cosines: np.ndarray, crowding: np.ndarray) -> float:
    loose, strict = 0.5, 0.75
    while strict - loose > 0.001:
        middle = (loose + strict) / 2
        lifted = lift(cosines, crowding + middle)
        safe = all(
            measure(faces, lifted, group).strangers_named <= most
            for group, most in MOST_STRANGERS_NAMED.items()
        )
        loose, strict = (loose, middle) if safe else (middle, strict)
    return strict


def report(title: str, faces: Faces, cosines: np.ndarray) -> None:
    for group in MOST_STRANGERS_NAMED:
        rates = measure(faces, cosines, group)._asdict()
        print(f"{title}, {group}:", ", ".join(f"{name} {rate:.2%}" for name, rate in rates.items()))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos", type=Path, help="holds known/PERSON/, india/PERSON/, strangers/")
    parser.add_argument("weights", type=Path, help="the folder that holds dlib's file")
    args = parser.parse_args()

    photos = locate_faces(args.photos)
    samples = [photo for photo in photos if photo.chip is not None][::25]
    plain, _ = build_embedder(args.weights, samples, lambda _, descriptor: descriptor)
    faces = describe(photos, plain.SerializeToString())

    # People in the fit are told apart too easily, so those left out of it set the threshold.
    cosines, crowding = held_out(faces)
    threshold = loosest_threshold(faces, cosines, crowding)
    report("Left out", faces, lift(cosines, crowding + threshold))

    calibration = fit(faces)
    directions, raised = calibration.apply(faces.descriptors)
    report("Fitted", faces, lift(directions @ directions.T, raised[:, None] + threshold))

    model, origins = build_embedder(
        args.weights, samples, lambda g, descriptor: calibration.add_to(g, descriptor, threshold)
    )
    remove_weights(model, origins)
    SKELETON.write_bytes(model.SerializeToString())


if __name__ == "__main__":
    main()
