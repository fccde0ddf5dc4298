"""The symbols that a recogniser writes, and how a line of text is spelt in them."""

import re
import string
import unicodedata
from collections.abc import Iterable

from bidi import get_display

from drawing.ink import ARABIC
from drawing.scripts import digits, letters

UNKNOWN_WORD = "\ufffd"
SHARED = " " + string.ascii_letters + string.digits + "₹$.,:;!?'\"()[]-/%&+=*#@|°"
# Look-alikes that sound the same share a class, or they would split its confidence.
FOLDED = str.maketrans("“”‘’—", "\"\"''-", "\u200c")


def choose_symbols(script: str, base: Iterable[str]) -> list[str]:
    """The CTC blank, everything that is drawn, and the base model's clusters (subscripts)."""
    own = letters(script) + digits(script) + ("،؛؟۔" if script == "Arab" else "।")
    clusters = [name for name in base if len(name) > 1 and set(name) <= set(own)]
    return ["", UNKNOWN_WORD, *dict.fromkeys(SHARED + own), *clusters]


def label_of(text: str) -> str:
    """What should be read, from left to right, where `text` is drawn."""
    label = " ".join(unicodedata.normalize("NFC", text).translate(FOLDED).split())
    return str(get_display(label, base_dir="R")) if ARABIC.search(label) else label


class Speller:
    def __init__(self, symbols: list[str]) -> None:
        self.classes = {symbol: index for index, symbol in enumerate(symbols) if symbol}
        longest_first = sorted(self.classes, key=len, reverse=True)
        self.pattern = re.compile("|".join(map(re.escape, longest_first)))

    def spell(self, label: str) -> list[int]:
        return [self.classes[symbol] for symbol in self.pattern.findall(label)]
