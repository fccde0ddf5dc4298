"""Measures a calibration as the app uses it: enrol some people, then look at everyone."""

from itertools import combinations
from typing import NamedTuple

import numpy as np

from faces.calibration import SAME_PERSON, Faces, fit

FOLDS, DRAWS, ENROLLED_PHOTOS = 10, 200, 5
ENROLLED_PEOPLE = {"known": 20, "india": 10}


class Rates(NamedTuple):
    named_right: float
    named_wrong: float
    strangers_named: float


def held_out(faces: Faces) -> tuple[np.ndarray, np.ndarray]:
    """For each two photos, their cosine and the first's crowding, fitted on neither person."""
    folds = faces.people % FOLDS
    cosines, crowding = np.zeros((2, len(folds), len(folds)), "f4")
    for pair in combinations(range(FOLDS), 2):
        out = np.isin(folds, pair)
        directions, raised = fit(faces.only(~out)).apply(faces.descriptors[out])
        cosines[np.ix_(out, out)] = directions @ directions.T
        crowding[np.ix_(out, out)] = raised[:, None]
    return cosines, crowding


def measure(faces: Faces, cosines: np.ndarray, group: str) -> Rates:
    random = np.random.default_rng(0)
    people, members = faces.people, faces.groups == group
    # The Indian set has no strangers of its own, so those not enrolled serve.
    passing = faces.found & (members if group == "india" else faces.groups == "strangers")
    right, wrong, strangers = [], [], []
    for _ in range(DRAWS):
        enrolled = random.permutation(np.unique(people[members]))[: ENROLLED_PEOPLE[group]]
        albums = (np.flatnonzero(faces.found & (people == person)) for person in enrolled)
        gallery = np.concatenate([random.permutation(rows)[:ENROLLED_PHOTOS] for rows in albums])
        likeness = cosines[gallery]
        named = faces.found & (likeness.max(axis=0) >= SAME_PERSON)
        correct = people[gallery[likeness.argmax(axis=0)]] == people
        known = np.isin(people, enrolled)
        strangers.append(named[passing & ~known])
        known[gallery] = False
        right.append((named & correct)[known])
        wrong.append((named & ~correct)[known])
    return Rates(*(np.concatenate(outcomes).mean() for outcomes in (right, wrong, strangers)))
