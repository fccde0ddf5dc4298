"""The scripts that are drawn, by ISO 15924 code."""

import unicodedata
from functools import cache

READABLE = ("Latn", "Deva", "Beng", "Gujr", "Guru", "Orya", "Taml", "Telu", "Knda", "Mlym", "Arab")
UNREADABLE = ("Olck", "Mtei", "Sinh", "Thai", "Mymr", "Tibt", "Kana")

BLOCKS = {
    "Latn": range(0x41, 0x7B),
    "Deva": range(0x900, 0x980),
    "Beng": range(0x980, 0xA00),
    "Guru": range(0xA00, 0xA80),
    "Gujr": range(0xA80, 0xB00),
    "Orya": range(0xB00, 0xB80),
    "Taml": range(0xB80, 0xC00),
    "Telu": range(0xC00, 0xC80),
    "Knda": range(0xC80, 0xD00),
    "Mlym": range(0xD00, 0xD80),
    "Arab": range(0x600, 0x700),
    "Olck": range(0x1C5A, 0x1C78),
    "Mtei": range(0xABC0, 0xABEB),
    "Sinh": range(0xD9A, 0xDDA),
    "Thai": range(0xE01, 0xE3A),
    "Mymr": range(0x1000, 0x1022),
    "Tibt": range(0xF40, 0xF69),
    "Kana": range(0x30A1, 0x30F4),
}

# Letters and signs in present-day use, as ranges.
IN_USE = {
    "Deva": "ँ-ः अ-ऋ ऍ ए-ऑ ओ-न प-ळ व-ह ़-ृ ॅ े-ॉ ो-् ॐ",
    "Beng": "ঁ-ঋ এ-় া-ৃ ে-ৎ ৰ-ৱ",
    "Guru": "ਂ ਅ-ਲ ਵ ਸ-੍ ੜ ੰ-ੱ",
    "Gujr": "ઁ-ઋ ઍ-હ ા-ૃ ૅ-્",
    "Orya": "ଁ-ଋ ଏ-଼ ା-ୃ େ-୍ ୟ ୱ",
    "Taml": "ஃ-்",
    "Telu": "ం-ః అ-ఋ ఎ-ళ వ-హ ా-ృ ె-్",
    "Knda": "ಂ-ಃ ಅ-ಋ ಎ-ರ ಲ-ಹ ಾ-ೃ ೆ-್",
    "Mlym": "ം-ഃ അ-ഋ എ-ന പ-ഹ ാ-ൃ െ-് ൗ ൺ-ൾ",
    "Arab": "ء-آ ؤ ئ-غ ف-ق ل-ن و ً َ-ّ ٰ ٹ پ چ ڈ ڑ ژ ک گ ں ھ ہ-ۃ ی ے-ۓ",
}


@cache
def letters(script: str) -> str:
    """The script's letters and combining signs."""
    spans = [range(ord(s[0]), ord(s[-1]) + 1) for s in IN_USE.get(script, "").split()]
    characters = (chr(code) for span in spans or [BLOCKS[script]] for code in span)
    return "".join(c for c in characters if unicodedata.category(c)[0] in "LM")


@cache
def digits(script: str) -> str:
    """The script's own digits where print still uses them, else ASCII's."""
    own = "".join(chr(code) for code in BLOCKS[script] if chr(code).isdecimal())[-10:]
    return own if own and script not in ("Taml", "Telu", "Mlym") else "0123456789"
