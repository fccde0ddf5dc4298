"""Invents the numbers and codes found on bills, packets and signs."""

import string
from random import Random

CURRENCIES = ("₹", "₹", "₹", "₹", "₹ ", "₹ ", "Rs.", "Rs. ", "Rs ", "$", "-", "@")
UNITS = ("mg", "ml", "g", "kg", "L", "km", "pcs", "x", "X", "%", "%", "%", "°C", "mm", "AM", "PM")
TAX_CODES = "ABCDEFGHNRSTVXZ"
MONTHS = ("JAN", "Feb", "MAR", "Apr", "MAY", "Jun", "JUL", "Aug", "SEP", "Oct", "NOV", "Dec")


def _digits(rng: Random, count: int) -> str:
    return "".join(rng.choices(string.digits, k=count))


def _number(rng: Random) -> str:
    return str(rng.randrange(10 ** rng.choice([1, 1, 2, 2, 3, 3, 4])))


def _amount(rng: Random) -> str:
    whole = _number(rng) if rng.random() < 0.9 else f"{rng.randint(1, 99)},{_digits(rng, 3)}"
    paise = rng.choice(["00", _digits(rng, 1) + "0", _digits(rng, 2), _digits(rng, 2)])
    return whole + rng.choices([f".{paise}", "", "/-"], [16, 3, 1])[0]


def price(rng: Random) -> str:
    return (rng.choice(CURRENCIES) if rng.random() < 0.5 else "") + _amount(rng)


def cell(rng: Random) -> str:
    """What stands alone in a bill's column: a price in rupees, an amount, a count or a tax code."""
    rupees = rng.choice(["₹", "₹", "₹ "]) + _amount(rng)
    kinds = [rupees, _amount(rng), _number(rng), _digits(rng, 1), rng.choice(TAX_CODES)]
    return rng.choices(kinds, [9, 6, 2, 2, 1])[0]


def _date(rng: Random) -> str:
    day, month, year = rng.randint(1, 31), rng.randint(1, 12), rng.randint(1990, 2039)
    parts = [f"{day:02}", f"{month:02}", str(year)[rng.choice([0, 0, 2]) :]]
    return rng.choice("//-.").join(parts[rng.choice([0, 0, 1]) :])


def _named_date(rng: Random) -> str:
    return rng.choice(" -").join([str(rng.randint(1, 31)), rng.choice(MONTHS), _digits(rng, 2)])


def _time(rng: Random) -> str:
    return ":".join(f"{rng.randrange(top):02}" for top in (24, 60, 60)[: rng.randint(2, 3)])


def _phone(rng: Random) -> str:
    shape = rng.choice(["##########", "##### #####", "+91 ##########", "0##-########", "######"])
    return "".join(_digits(rng, 1) if mark == "#" else mark for mark in shape)


def _quantity(rng: Random) -> str:
    fraction = rng.choice(["", "", "", ".00", f".{_digits(rng, rng.randint(1, 3))}"])
    return _number(rng) + fraction + rng.choice(["", " "]) + rng.choice(UNITS)


def _code(rng: Random) -> str:
    prefix = "".join(rng.choices(string.ascii_uppercase, k=rng.randint(1, 3)))
    number = _digits(rng, rng.randint(1, 6)) if rng.random() < 0.8 else _amount(rng)
    text = rng.choice(["", "", "", "-", "/", "#", " "]).join(rng.sample([prefix, number], 2))
    return f"({text})" if rng.random() < 0.15 else text


def _address(rng: Random) -> str:
    name = "".join(rng.choices(string.ascii_lowercase + "_", k=rng.randint(3, 6)))
    return rng.choice([f"www.{name}.in", f"{name}@mail.com"])


def plain(rng: Random) -> str:
    """A figure without letters or spaces."""
    return rng.choice([_number, _number, _amount, _amount, _date, _time])(rng)


def figure(rng: Random) -> str:
    kinds = [price, _number, _quantity, _code, _date, _named_date, _time, _phone, _address]
    return rng.choices(kinds, [10, 10, 5, 5, 3, 1, 2, 2, 1])[0](rng)
