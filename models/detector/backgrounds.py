"""Everything that is not writing: photographs, cut-out things, shapes and repeating patterns."""

from pathlib import Path
from random import Random

import cv2
import numpy as np
from PIL import Image

from .sheet import any_colour

WALLPAPERS = ["/usr/share/backgrounds", "/usr/share/wallpapers", "/usr/share/palapeli/collection"]
STAMPS = Path("/usr/share/tuxpaint/stamps")
# The other folders hold letters, coins and road signs.
STAMP_FOLDERS = ["animals", "clothes", "food", "hobbies", "household", "people", "plants"]


def load(path: Path, mode: str, side: int, cache: Path) -> np.ndarray:
    saved = cache / f"{'-'.join(path.parts[1:])}.npy"
    if not saved.exists():
        picture = Image.open(path)
        picture.thumbnail((side, side))
        np.save(saved, np.asarray(picture.convert(mode)))
    return np.load(saved)


def find_photos(folders: list[Path]) -> list[Path]:
    files = sorted(f for d in folders for f in d.rglob("*") if f.suffix in (".jpg", ".png"))
    # A Plasma wallpaper comes in many sizes under <name>/contents.
    return list(
        {str(f).split("/contents/")[0]: f for f in files if "screen" not in f.name}.values()
    )


def scatter_shapes(rng: Random, pixels: np.ndarray, count: int) -> None:
    height, width = pixels.shape[:2]
    for _ in range(count):
        x, y, colour = rng.randrange(width), rng.randrange(height), any_colour(rng)
        reach = int(max(width, height) * 10 ** rng.uniform(-1.5, -0.4)) + 2
        corners = [(x + rng.randint(-reach, reach), y + rng.randint(-reach, reach)) for _ in "abc"]
        kind, stroke = rng.randrange(4), rng.choice([-1, -1, -1, 1, 2, 4])
        if kind == 0:
            cv2.fillPoly(pixels, [np.array(corners)], colour, cv2.LINE_AA)
        elif kind == 1:
            cv2.line(pixels, corners[0], corners[1], colour, rng.randint(1, 5), cv2.LINE_AA)
        elif kind == 2:
            cv2.rectangle(pixels, corners[0], corners[1], colour, stroke)
        else:
            axes = rng.randint(1, reach) // 2 + 1, rng.randint(1, reach) // 2 + 1
            cv2.ellipse(pixels, (x, y), axes, rng.uniform(0, 180), 0, 360, colour, stroke)


class Backgrounds:
    def __init__(self, rng: Random, extra: list[Path], cache: Path) -> None:
        cache.mkdir(parents=True, exist_ok=True)
        self.rng = rng
        photos = find_photos([*map(Path, WALLPAPERS), *extra])
        self.photos = [load(file, "RGB", 900, cache) for file in photos]
        stamps = sorted(file for name in STAMP_FOLDERS for file in (STAMPS / name).rglob("*.png"))
        self.things = [load(file, "RGBA", 200, cache) for file in stamps]

    def photo(self, width: int, height: int) -> np.ndarray:
        rng = self.rng
        photo = rng.choice(self.photos)
        zoom = min(photo.shape[0] / height, photo.shape[1] / width) * rng.uniform(0.35, 1)
        wide, high = max(1, int(width * zoom)), max(1, int(height * zoom))
        x, y = rng.randint(0, photo.shape[1] - wide), rng.randint(0, photo.shape[0] - high)
        return cv2.resize(photo[y : y + high, x : x + wide], (width, height))

    def add_thing(self, area: np.ndarray) -> None:
        if area.size:
            thing = cv2.resize(self.rng.choice(self.things), area.shape[1::-1])
            cover = thing[..., 3].astype(np.float32) / 255
            area[:] = cv2.blendLinear(thing[..., :3], area, cover, 1 - cover)

    def pattern(self, side: int) -> np.ndarray:
        """Railings, tiles, windows and cloth: rows of marks that are easily taken for print."""
        rng = self.rng
        tile = self.photo(rng.randint(5, 50), rng.randint(8, 70))
        scatter_shapes(rng, tile, rng.randint(1, 6))
        turn = cv2.getRotationMatrix2D((0, 0), rng.gauss(0, 20), rng.uniform(0.7, 1.4))
        return cv2.warpAffine(tile, turn, (side, side), borderMode=cv2.BORDER_WRAP)

    def scene(self, side: int) -> np.ndarray:
        rng = self.rng
        pixels = self.photo(side, side)
        if rng.random() < 0.2:
            top, bottom = sorted(rng.randint(0, side) for _ in "ab")
            pixels[top:bottom] = self.pattern(side)[top:bottom]
        if rng.random() < 0.25:
            scatter_shapes(rng, pixels, rng.randint(5, 60))
        for _ in range(rng.choice([0, 0, 2, 4, 10])):
            x, y, size = rng.randrange(side - 20), rng.randrange(side - 20), rng.randint(15, 130)
            self.add_thing(pixels[y : y + size, x : x + size])
        return pixels
