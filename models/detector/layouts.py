"""Pages, bills and signs, laid flat."""

import math
from random import Random

import cv2

from .backgrounds import Backgrounds, scatter_shapes
from .lettering import TypeCase, choose_script
from .sheet import Pen, Sheet, any_colour, contrasting, greyish

FINISHES = ["plain"] * 5 + ["heavy", "heavy", "outline", "outline", "shadow", "shadow", "glow"]


def log_uniform(rng: Random, low: float, high: float) -> float:
    return math.exp(rng.uniform(math.log(low), math.log(high)))


def page(rng: Random, case: TypeCase, backgrounds: Backgrounds) -> Sheet:
    plain = rng.random() < 0.75
    ground = greyish(rng, 165, 255) if plain else any_colour(rng)
    sheet = Sheet(rng, rng.randint(240, 440), rng.randint(160, 340), ground)
    script, height = choose_script(rng), log_uniform(rng, rng.choice([6, 11]), 42)
    colour = greyish(rng, 0, 90) if plain else contrasting(rng, ground)
    pen = Pen(case.pick(script, "text"), height, colour, rng.uniform(0.85, 1.15))
    margin, gutter = rng.uniform(3, 40), height * log_uniform(rng, 0.8, 2.4)
    spans = [(margin, sheet.width - margin)]
    if height < 30 and rng.random() < 0.45:
        split = sheet.width * rng.uniform(0.4, 0.6)
        spans = [(margin, split - gutter / 2), (split + gutter / 2, sheet.width - margin)]
    align = rng.choice(["left", "left", "justify", "justify", "centre", "right"])
    pitch, top = height * log_uniform(rng, 1.02, 1.9), rng.uniform(3, 40)
    if rng.random() < 0.25:
        title = Pen(case.pick(script, "display"), height * rng.uniform(1.2, 2.5), colour)
        sheet.write(title, (margin, sheet.width - margin), top + title.height / 2, "centre")
        top += title.height * rng.uniform(1, 1.5)
    for left, right in spans:
        y = top + height / 2 + rng.choice([0, 0, rng.uniform(0, pitch)])
        while y < sheet.height - margin:
            if rng.random() < 0.02:
                area = sheet.pixels[int(y) : int(y + 3 * pitch), int(left) : int(right)]
                area[:] = backgrounds.photo(*area.shape[1::-1])
                y += 4 * pitch
            end = right if rng.random() < 0.85 else rng.uniform(left, right)
            sheet.write(pen, (left, end), y, align)
            y += pitch
    if rng.random() < 0.2:  # Thin paper shows the print on its back.
        share = rng.uniform(0.03, 0.12)
        sheet.pixels = cv2.addWeighted(sheet.pixels, 1 - share, cv2.flip(sheet.pixels, 0), share, 0)
    return sheet


def rule(rng: Random, sheet: Sheet, pen: Pen, y: int) -> None:
    """A solid, dashed or doubled rule, or a bar code."""
    step = max(3, int(pen.height * rng.uniform(0.3, 0.7)))
    dash, kind = int(step * rng.choice([0.2, 0.6, 0.7, 1])), rng.random()
    for x in range(10, sheet.width - 10, step):
        if kind < 0.1:
            tall, start = int(pen.height * 0.4), x + rng.randrange(step)
            end = start + rng.randrange(3)
            cv2.rectangle(sheet.pixels, (start, y - tall), (end, y + tall), pen.colour, -1)
            continue
        for row in (y - step // 4, y + step // 4) if kind < 0.3 else (y,):
            cv2.line(sheet.pixels, (x, row), (x + dash, row), pen.colour, 1 + int(pen.height > 28))


def bill(rng: Random, case: TypeCase, _: Backgrounds) -> Sheet:
    sheet = Sheet(rng, rng.randint(260, 460), rng.randint(200, 340), greyish(rng, 195, 255))
    face = case.pick("Latn" if rng.random() < 0.75 else choose_script(rng), "receipt")
    height, stretch = log_uniform(rng, 11, 44), rng.uniform(0.6, 1.1)
    pen = Pen(face, height, greyish(rng, 0, 135), stretch, rng.choice(["plain", "thermal"]))
    margin, pitch = rng.uniform(3, 25), height * rng.uniform(1.02, 1.7)
    cell, gap = height * stretch * rng.uniform(2.4, 4), height * rng.uniform(1.1, 2.4)
    boxed = pitch > 1.3 * height and rng.random() < 0.3
    y = margin + height / 2
    while y < sheet.height - height:
        kind, right = rng.random(), sheet.width - margin
        if kind < 0.14:
            rule(rng, sheet, pen, int(y))
        elif kind < 0.3:
            sheet.write(pen, (margin, right), y, rng.choice(["left", "centre"]))
        elif kind < 0.95:
            for _column in range(rng.randint(1, 3)):
                if right - cell > margin:
                    sheet.write(pen, (right - cell, right), y, "right", figures=True)
                    right -= cell + gap
                if boxed:
                    corner = int(right + gap / 2), int(y - pitch / 2)
                    cv2.rectangle(sheet.pixels, corner, (999, int(y + pitch / 2)), pen.colour)
            sheet.write(pen, (margin, right), y, "left")
        y += pitch
    return sheet


def places_in_row(
    rng: Random, left: float, right: float, top: float, height: float
) -> list[tuple[tuple[float, float], float, float]]:
    """Spans, middles and heights of one line, two side by side, or one beside two small ones."""
    split, middle = left + (right - left) * rng.uniform(0.3, 0.7), top + height / 2
    if height > 30 and rng.random() < 0.15:
        large, small = rng.sample(
            [(left, split - 0.15 * height), (split + 0.15 * height, right)], 2
        )
        pair = [(small, middle + side * height / 4, 0.45 * height) for side in (-1, 1)]
        return [(large, middle, height), *pair]
    if right - left > 9 * height and rng.random() < 0.4:
        spans = [(left, split - 0.7 * height), (split + 0.7 * height, right)]
        return [(span, middle, height) for span in spans]
    return [((left, right), middle, height)]


def sign(rng: Random, case: TypeCase, backgrounds: Backgrounds) -> Sheet:
    sheet = Sheet(rng, rng.randint(160, 480), rng.randint(60, 330), any_colour(rng))
    size, pixels = (sheet.width, sheet.height), sheet.pixels
    if rng.random() < 0.55:
        share = rng.uniform(0.1, 0.6)
        cv2.addWeighted(pixels, 1 - share, backgrounds.photo(*size), share, 0, pixels)
    if rng.random() < 0.4:
        cv2.rectangle(
            pixels, (3, 3), (size[0] - 4, size[1] - 4), any_colour(rng), rng.randint(1, 6)
        )
    scripts, top = [choose_script(rng), choose_script(rng), "Latn"], rng.uniform(2, 25)
    while (room := sheet.height - top) > 14:
        height = min(room, log_uniform(rng, *rng.choice([(11, 50), (28, 105)])))
        left, right = rng.uniform(3, 25), sheet.width - rng.uniform(3, 25)
        if rng.random() < 0.25:
            top += height * 0.12
            corners = (int(left - 6), int(top - height * 0.1)), (999, int(top + height * 1.1))
            cv2.rectangle(pixels, *corners, any_colour(rng), -1)
        if rng.random() < 0.25 and right - left > 4 * height:
            logo = pixels[int(top) : int(top + height), int(left) : int(left + height)]
            if rng.random() < 0.6:
                backgrounds.add_thing(logo)
            else:
                scatter_shapes(rng, logo, 6)
            left += height * rng.uniform(1.1, 1.6)
        for span, y, tall in places_in_row(rng, left, right, top, height):
            face = case.pick(rng.choice(scripts), rng.choice(["display", "display", "text"]))
            colour = contrasting(rng, sheet.ground_at(sum(span) / 2, y))
            pen = Pen(face, tall, colour, log_uniform(rng, 0.6, 1.4), rng.choice(FINISHES))
            align = rng.choice(["centre", "centre", "left", "justify"])
            sheet.write(pen, span, y, align, figures=rng.random() < 0.08)
        top += height * log_uniform(rng, 0.92, 1.5)
    return sheet
