"""Invents lines of text from Tesseract's word lists: prose, headings, prices, dates and bills."""

import re
import string
import subprocess
import tempfile
import unicodedata
from collections import Counter, defaultdict
from functools import cache
from itertools import accumulate
from pathlib import Path
from random import Random

from drawing import figures
from drawing.scripts import UNREADABLE, digits, letters

TESSDATA = Path("/usr/share/tesseract-ocr/5/tessdata")
WORD_LISTS = Path.home() / ".cache/myna-words"
LANGUAGES = {
    "Latn": ("eng",),
    "Deva": ("hin", "hin", "hin", "hin", "mar", "mar", "nep"),
    "Beng": ("ben", "ben", "asm"),
    "Gujr": ("guj",),
    "Guru": ("pan",),
    "Orya": ("ori",),
    "Taml": ("tam",),
    "Telu": ("tel",),
    "Knda": ("kan",),
    "Mlym": ("mal",),
    "Arab": ("urd",),
}
RICH_IN_CONJUNCTS = ("Deva", "Beng", "Gujr", "Orya", "Telu", "Knda", "Mlym")
FULL_STOPS = {"Deva": "।।.", "Beng": "।", "Guru": "।", "Orya": "।।.", "Arab": "۔"}
URDU_MARKS = str.maketrans(",;?", "،؛؟")
BRACKETS = ("()", "()", "()", "()", "[]", '""', "''", "“”", "‘’")
CHILLUS = {"ണ്\u200d": "ൺ", "ന്\u200d": "ൻ", "ര്\u200d": "ർ", "ല്\u200d": "ൽ", "ള്\u200d": "ൾ"}
BILL_WORDS = re.split(
    ", ",
    "Total, Sub Total, Grand Total, Cash, Change, Qty, Rate, Amount, Price, Item, Tax, GST, CGST, "
    "SGST, GSTIN, MRP, M.R.P., Net Wt., Discount, Round off, Invoice No., Bill No, Date, Time, "
    "Tel, Ph., Mob., Batch No., Mfg., Exp., Paid, Balance, Due, Card, UPI, Incl., Pvt. Ltd.",
)
# The lists give no frequencies, and these make up a good part of any page.
SMALL_WORDS = {
    "Latn": "the of and to a in is for or on be by with as at it I all if not no",
    "Deva": "के है में की और से का को हैं पर ने भी नहीं कि यह एवं लिए था थीं तो व आहे आणि या श्री डॉ",
    "Arab": "کے میں کی ہے اور سے کا کو نے اس کہ ہیں پر بھی یہ نہیں ایک ان وہ تو ہو کر تھا لیے گے",
}


def _word_list(language: str) -> str:
    path = WORD_LISTS / f"{language}.txt"
    if not path.exists():
        WORD_LISTS.mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryDirectory(dir=WORD_LISTS) as folder:
            for command in (
                ["combine_tessdata", "-u", f"{TESSDATA}/{language}.traineddata", "x."],
                ["dawg2wordlist", "x.lstm-unicharset", "x.lstm-word-dawg", "words"],
            ):
                subprocess.run(command, cwd=folder, check=True, capture_output=True)
            Path(folder, "words").rename(path)
    return path.read_text()


@cache
def _vocabulary(language: str, script: str) -> tuple[list[str], list[float]]:
    """Words with cumulative weights that favour short ones, as running text does."""
    text = unicodedata.normalize("NFC", _word_list(language))
    for joined, atomic in CHILLUS.items():
        text = text.replace(joined, atomic)
    bases, vowel_signs, _ = _letter_kinds(script)
    well_formed = re.compile(f"[{bases}][{letters(script)}\u200c]*('s)?")
    doubled_sign = re.compile(f"[{vowel_signs}\u200c]{{2}}")
    pool = [w for w in text.split() if well_formed.fullmatch(w) and not doubled_sign.search(w)]
    counts = Counter(map(len, pool))
    usual = counts.most_common(1)[0][0]
    shares = {n: min(1, count / 250) / (1 + (n / usual) ** 4) for n, count in counts.items()}
    return pool, list(accumulate(shares[len(w)] / counts[len(w)] for w in pool))


@cache
def _by_conjunct(language: str, script: str) -> tuple[list[list[str]], list[float]]:
    """Words grouped by the conjuncts in them, with cumulative weights that lift the rare ones."""
    conjunct = re.compile(f".(?:[{_letter_kinds(script)[2]}].)+")
    groups = defaultdict(list)
    for entry in _vocabulary(language, script)[0]:
        for found in conjunct.findall(entry):
            groups[found].append(entry)
    attested = [group for group in groups.values() if len(group) >= 4]
    return attested, list(accumulate(len(group) ** 0.5 for group in attested))


@cache
def _letter_kinds(script: str) -> tuple[str, str, str]:
    names = {c: unicodedata.name(c) for c in letters(script)}
    return (
        "".join(c for c in names if c.isalpha()),
        "".join(c for c, name in names.items() if "VOWEL SIGN" in name),
        "".join(c for c, name in names.items() if "VIRAMA" in name),
    )


def _invented_word(rng: Random, script: str) -> str:
    """Random syllables, which bring in the letters that the word lists lack."""
    bases, vowel_signs, virama = _letter_kinds(script)
    # Indian blocks share one layout, with the consonants at these offsets.
    consonants = [c for c in bases if 0x15 <= ord(c) % 0x80 <= 0x39] if virama else list(bases)
    text = rng.choice(bases)
    for _ in range(rng.randint(1, 3 if vowel_signs else 6)):
        text += rng.choice(consonants)
        if virama and script != "Guru" and rng.random() < 0.15:
            text += virama + rng.choice(consonants)
        if vowel_signs and rng.random() < 0.6:
            text += rng.choice(vowel_signs)
    return text


def _listed_word(rng: Random, script: str) -> str:
    language = rng.choice(LANGUAGES[script])
    if script in RICH_IN_CONJUNCTS and rng.random() < 0.2:
        groups, weights = _by_conjunct(language, script)
        return min(rng.choices(rng.choices(groups, cum_weights=weights)[0], k=2), key=len)
    pool, weights = _vocabulary(language, script)
    return rng.choices(pool, cum_weights=weights)[0]


def word(rng: Random, script: str) -> str:
    if script in UNREADABLE or rng.random() < 0.03:
        return _invented_word(rng, script)
    if script in SMALL_WORDS and rng.random() < 0.1:
        return rng.choice(SMALL_WORDS[script].split())
    chosen = _listed_word(rng, script)
    if script == "Deva" and rng.random() < 0.05:
        return re.sub("[कखगजफ](?!़)", r"\g<0>़", chosen, count=1)  # The lists mostly drop this dot.
    if script == "Mlym" and rng.random() < 0.6:
        return chosen.replace("ൌ", "ൗ")  # The list has only the older spelling.
    return chosen.lower() if rng.random() < 0.75 else chosen


def _punctuated(rng: Random, script: str, text: str) -> str:
    roll = rng.random()
    if roll < 0.06:
        stop = rng.choice(FULL_STOPS.get(script, "."))
        return text + (" " if stop == "।" and rng.random() < 0.4 else "") + stop
    if roll < 0.15:
        mark = rng.choice(",,,,,,,;::?!.-")
        return text + (mark.translate(URDU_MARKS) if script == "Arab" else mark)
    if roll < 0.175:
        return text.join(rng.choice(BRACKETS))
    if roll < 0.2:
        return text + rng.choice("----//.—") + word(rng, script)
    if roll < 0.22:
        return f"{text} {rng.choice('&&---::/+=*#@|—')}"
    return text


def _figure(rng: Random, script: str) -> str:
    text = figures.plain(rng) if script == "Arab" else figures.figure(rng)
    if rng.random() < 0.3 and not re.search("[A-Za-z]", text):
        return text.translate(str.maketrans(string.digits, digits(script)))
    return text


def _cased(rng: Random, text: str, capitals: float) -> str:
    roll = rng.random()
    return text.upper() if roll < capitals else string.capwords(text) if roll > 0.8 else text


def prose(rng: Random, script: str, length: int) -> str:
    """Punctuated words, now and then with a figure or a Latin word."""
    if script in UNREADABLE:
        return heading(rng, script, length)
    latin_share = 0.35 if rng.random() < 0.1 and script != "Arab" else 0
    tokens: list[str] = []
    while len(" ".join(tokens)) < length:
        if rng.random() < 0.05:
            tokens.append(_figure(rng, script) + rng.choice(["", "", "", "", ",", "."]))
        else:
            source = "Latn" if rng.random() < latin_share else script
            tokens.append(_punctuated(rng, source, word(rng, source)))
    return _cased(rng, " ".join(tokens), 0.12)


def heading(rng: Random, script: str, length: int) -> str:
    """Bare words, as on a sign."""
    text = word(rng, script)
    while len(text) < length - 2:
        text += " " + word(rng, script)
    return _cased(rng, text, 0.55)


def receipt_row(rng: Random, script: str, length: int) -> str:
    """An item or a label with its figures. Runs of spaces stand for the gaps between columns."""
    if script == "Arab":
        return f"{heading(rng, script, length - 8)}  {_figure(rng, script)}"
    cells = [figures.price(rng) if rng.random() < 0.65 else _figure(rng, script)]
    while len(" ".join(cells)) < length - 8 and rng.random() < 0.45:
        cells.insert(0, _figure(rng, script))
    room = length - len(" ".join(cells))
    if room > 2:
        stock = rng.random() < (0.4 if script == "Latn" else 0.1)
        label = rng.choice(BILL_WORDS) if stock else heading(rng, script, room)
        label = label.upper() if rng.random() < 0.4 else label
        cells.insert(0, label + rng.choice(["", "", "", ":", " :"]))
    return (" " * rng.choice([1, 1, 1, 2, 3])).join(cells)


def line(rng: Random, script: str, length: int) -> str:
    """Any kind of line, of about `length` characters."""
    return rng.choices([prose, heading, receipt_row], [6, 2, 2])[0](rng, script, length)
