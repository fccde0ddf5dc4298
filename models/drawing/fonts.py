"""The installed fonts, by script and style, with the characters that each can draw."""

import re
import subprocess
import unicodedata
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from random import Random
from typing import Literal

from drawing.scripts import letters

Style = Literal["text", "display", "receipt"]

DEBIAN_FONTS = Path("/usr/share/fonts")
NPM_FONTS = Path.home() / ".cache/myna-fonts/node_modules/@fontsource"
NPM_SUBSETS = re.compile(
    r"-(latin|devanagari|bengali|gujarati|gurmukhi|oriya|tamil|kannada|arabic)-\d+-"
)
FIELDS = "%{file}\t%{family[0]}\t%{weight}\t%{slant}\t%{charset}\n"
LIGHT, BOLD = 50, 180  # Fontconfig's weights.

# Most fonts of other scripts carry a copy of one of these, or symbols in the place of letters.
LATIN = re.compile(
    r"Noto (Sans|Serif)( Display| Mono)?$|DejaVu (Sans|Serif)|Liberation|Nimbus|URW|C059|P052|Z003"
    r"|Free|Carlito|Caladea|Open Sans|Roboto|Lato|League|Yanone|Comfortaa|Quicksand|Comic|Lobster"
    r"|Kaushan|Play|Cabin|Dosis|Linux (Libertine|Biolinum) O|Vollkorn$|Courier|Inconsolata|OCR B$"
    r"|DotGothic|Terminus|IBM 3270|IPAGothic|OpenDin|Routed|Oxygen|Anton|Oswald|Montserrat|Archivo"
    r"|Abril|Alfa Slab|Share Tech|Baloo 2|Poppins|Teko|Khand|Rajdhani|Kalam|Mukta|Martel|Rasa"
    r"|Ubuntu Mono|VT323|Courgette|Exo 2|Bree|Spleen|VL Gothic|IPAMincho"
)
RECEIPT = re.compile(r"Mono|Courier|Inconsolata|OCR|DotGothic|Terminus|3270|IPA|VT323|Spleen|VL ")
NASTALIQ = re.compile(r"Nastaliq|Gulzar")
EVERYDAY = re.compile(r"Noto|Liberation|Nimbus|DejaVu|Lohit|Carlito")
VARIANT = re.compile(
    r" (Thin|Extra|Semi|Demi|Light|Bold|Medium|Black|Heavy|Half|Narrow|Wide|Condensed|Basic).*"
)
MISSHAPES_CONJUNCTS = re.compile(r"Free|Mitra|Ani$|padmaa$|Karumbi")
# These give the Indian digits European shapes.
EUROPEAN_DIGITS = re.compile(r"Hind|Khand|Poppins|Rajdhani|Teko|Karma|Rozha")
INDIAN_DIGITS = sum(0x3FF << zero for zero in range(0x966, 0xD80, 0x80))


@dataclass(frozen=True, eq=False)
class Face:
    path: str
    family: str
    weight: float
    slanted: bool
    coverage: int  # Bit n is set when the face has code point n.

    def covers(self, text: str) -> bool:
        return all(_has(self, character) for character in text)


@cache
def _has(face: Face, character: str) -> bool:
    return character in "\u200c\u200d" or bool(face.coverage >> ord(character) & 1)


def _coverage(family: str, charset: str) -> int:
    bounds = ([int(code, 16) for code in span.split("-")] for span in charset.split())
    bits = sum((2 << span[-1]) - (1 << span[0]) for span in bounds if span[0] < 0xAC00)
    return bits & ~INDIAN_DIGITS if EUROPEAN_DIGITS.match(family) else bits


@cache
def _installed() -> list[Face]:
    files = list(DEBIAN_FONTS.rglob("*.[ot]tf"))
    files += [path for path in NPM_FONTS.glob("*/files/*.woff") if NPM_SUBSETS.search(path.name)]
    system = subprocess.check_output(["fc-list", "--format", FIELDS], text=True)
    npm = [str(path) for path in files if path.suffix == ".woff"]
    listing = system + subprocess.check_output(["fc-scan", "--format", FIELDS, *npm], text=True)
    wanted = set(map(str, files))
    rows = (row.split("\t") for row in sorted(listing.splitlines()))
    return [
        Face(path, VARIANT.sub("", family), float(weight), slant != "0", _coverage(family, charset))
        for path, family, weight, slant, charset in rows
        if path in wanted and weight[:1].isdigit() and float(weight) >= LIGHT
    ]


def _suits(family: str, script: str) -> bool:
    return bool(LATIN.match(family)) if script == "Latn" else not MISSHAPES_CONJUNCTS.match(family)


@cache
def faces(script: str) -> list[Face]:
    """Every face that has nearly all of the script's letters."""
    needed = [c for c in letters(script) if unicodedata.category(c)[0] == "L"]
    return [
        face
        for face in _installed()
        if _suits(face.family, script)
        and sum(face.coverage >> ord(c) & 1 for c in needed) >= 0.92 * len(needed)
    ]


@cache
def _weighted(script: str, style: Style, needs: str) -> tuple[list[Face], list[float]]:
    """Families share the draws evenly, however many faces each has."""
    families: dict[str, list[Face]] = {}
    for face in faces(script):
        if face.covers(needs):
            families.setdefault(face.family, []).append(face)
    pool, weights = [], []
    for name, members in families.items():
        share = 3.0 if EVERYDAY.match(name) else 1.0
        if RECEIPT.search(name):
            share *= 6 if style == "receipt" else 0.3
        if NASTALIQ.search(name):
            share *= 6  # Most Urdu is set in it, and few such fonts are free.
        if style == "display" and any(face.weight >= BOLD for face in members):
            share *= 2
        likes = [_liking(face, style) for face in members]
        pool += members
        weights += [share * like / sum(likes) for like in likes]
    return pool, weights


def _liking(face: Face, style: Style) -> float:
    suits = (face.weight >= BOLD) == (style == "display")
    narrow = style == "text" and re.search("Condensed|Narrow", face.path)
    return (1 if suits else 0.3) * (0.2 if face.slanted else 1) * (0.15 if narrow else 1)


def choose(rng: Random, script: str, style: Style = "text") -> tuple[Face, ...]:
    """A face for the script, then fall-backs for Latin, the rupee sign and rare letters."""
    wishes = ((script, ""), ("Latn", ""), (rng.choice(["Latn", "Deva"]), "₹"), (script, ""))
    return tuple(rng.choices(*_weighted(name, style, needs))[0] for name, needs in wishes)
