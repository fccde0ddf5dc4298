"""Turns dlib's descriptors into embeddings for which one cosine means "the same person".

dlib packs some kinds of face closer together than others, so no one threshold suits them all. Each
face gets a threshold of its own, from how near other people lie to faces like it. The embedding is
the whitened descriptor's direction and one more number, which lifts that threshold to 0.75.
"""

from dataclasses import dataclass

import numpy as np

from faces.graph import Graph

SAME_PERSON = 0.75
# Without a floor, faces unlike any in the fit could be lifted until they all matched.
LEAST_THRESHOLD = 0.5
# In mean eigenvalues. With so few people, a firmer fit does worse on those left out.
WHITENING_RIDGE, CROWDING_RIDGE = 8, 1
WHITENING_INDIAN_SHARE, CROWDING_INDIAN_SHARE = 0.12, 0.5
NEIGHBOURS = 2
LENGTH_GAIN = 5.0


@dataclass
class Faces:
    """A row for each photo, in order of person."""

    descriptors: np.ndarray
    people: np.ndarray
    groups: np.ndarray
    found: np.ndarray

    def only(self, rows: np.ndarray) -> "Faces":
        return Faces(*(column[rows] for column in vars(self).values()))

    def weights(self, indian_share: float) -> np.ndarray:
        """Within a set, every person counts alike."""
        each, indian = 1 / np.bincount(self.people)[self.people], self.groups == "india"
        shares = indian_share / each[indian].sum(), (1 - indian_share) / each[~indian].sum()
        return each * np.where(indian, *shares)


@dataclass
class Calibration:
    centre: np.ndarray
    whitening: np.ndarray
    slopes: np.ndarray
    intercept: float

    def apply(self, descriptors: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """Each face's direction, and how far its threshold lies above the usual one."""
        directions, features = whiten(descriptors - self.centre, self.whitening)
        return directions, features @ self.slopes + self.intercept

    def add_to(self, g: Graph, descriptor: str, usual_threshold: float) -> str:
        centred = g("Sub", descriptor, self.centre)
        white = g("MatMul", centred, self.whitening)
        length = g("ReduceL2", white)
        features = g("Concat", centred, g("Mul", length, LENGTH_GAIN), axis=0)
        crowding = g("ReduceSum", g("Mul", features, self.slopes))
        wanted = g("Add", crowding, self.intercept + usual_threshold)
        threshold = g("Clip", wanted, LEAST_THRESHOLD, SAME_PERSON)
        kept = g("Div", 1 - SAME_PERSON, g("Sub", 1.0, threshold))
        direction = g("Mul", white, g("Div", g("Sqrt", kept), length))
        return g("Concat", direction, g("Sqrt", g("Sub", 1.0, kept)), axis=0)


def lift(cosines: np.ndarray, thresholds: np.ndarray) -> np.ndarray:
    """The cosines between embeddings, given those between directions and each row's threshold."""
    kept = (1 - SAME_PERSON) / (1 - thresholds.clip(LEAST_THRESHOLD, SAME_PERSON))
    return np.sqrt(kept * kept.T) * cosines + np.sqrt((1 - kept) * (1 - kept.T))


def whiten(centred: np.ndarray, whitening: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    white = centred @ whitening
    lengths = np.linalg.norm(white, axis=1, keepdims=True)
    return white / lengths, np.hstack([centred, lengths * LENGTH_GAIN])


def covariance(rows: np.ndarray, weights: np.ndarray, ridge: float) -> tuple[np.ndarray, float]:
    """With the ridge added, in units of the mean eigenvalue, which is returned too."""
    matrix = np.cov(rows.T, aweights=weights, bias=True)
    unit = np.trace(matrix) / len(matrix)
    return matrix / unit + ridge * np.eye(len(matrix)), unit


def fit(faces: Faces) -> Calibration:
    faces = faces.only(faces.found)
    centre = faces.weights(indian_share=1) @ faces.descriptors
    centred = faces.descriptors - centre
    spread, _ = covariance(centred, faces.weights(WHITENING_INDIAN_SHARE), WHITENING_RIDGE)
    values, axes = np.linalg.eigh(spread)
    # Descriptors do not vary along the least axis, which makes room for the added number.
    whitening = (axes / np.sqrt(values))[:, 1:]

    directions, features = whiten(centred, whitening)
    cosines = np.where(faces.people[:, None] == faces.people, -1, directions @ directions.T)
    firsts = np.unique(faces.people, return_index=True)[1]
    crowding = np.sort(np.maximum.reduceat(cosines, firsts, axis=1))[:, -NEIGHBOURS:].mean(axis=1)

    weights = faces.weights(CROWDING_INDIAN_SHARE)
    mean = weights @ features
    spread, unit = covariance(features, weights, CROWDING_RIDGE)
    slopes = np.linalg.solve(spread * unit, (weights * crowding) @ (features - mean))
    return Calibration(centre, whitening, slopes, float(-mean @ slopes))
