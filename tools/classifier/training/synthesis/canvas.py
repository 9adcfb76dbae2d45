"""A drawing surface for one animal, seen from above with its head at the top.

Coordinates are in body lengths, with the origin at the centre of the body.
"""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]
Array = NDArray[np.floating]
Rgb = tuple[int, int, int]
Range = tuple[float, float]

SPRITE_SIZE = 224
SPRITE_SPAN = 2.8
"""The side of a sprite, in body lengths."""
PIXELS_PER_UNIT = SPRITE_SIZE / SPRITE_SPAN
SUBPIXEL_BITS = 4

_axis = ((np.arange(SPRITE_SIZE) + 0.5) / PIXELS_PER_UNIT - SPRITE_SPAN / 2).astype(np.float32)
X, Y = np.meshgrid(_axis, _axis)


def sample_color(random: Generator, palette: Sequence[Rgb]) -> Array:
    """Return a jittered blend of two palette entries, with channels from 0 to 1."""
    first, second = np.array(palette)[random.integers(len(palette), size=2)] / 255
    blend = first + (second - first) * random.uniform(0, 0.5)
    color: Array = blend * random.lognormal(0, 0.12) * random.lognormal(0, 0.04, 3)
    return color.clip(0, 1).astype(np.float32)


def create_noise(random: Generator, cell_count: int, size: int = SPRITE_SIZE) -> Array:
    """Return smooth noise of about unit variance with `cell_count` features along a side."""
    cells = random.standard_normal((cell_count, cell_count), dtype=np.float32)
    return np.asarray(cv2.resize(cells, (size, size), interpolation=cv2.INTER_CUBIC))


def blur_array(array: Array, sigma: float) -> Array:
    return np.asarray(cv2.GaussianBlur(array, (0, 0), sigma))


def mirror_mask(mask: Array) -> Array:
    return np.asarray(np.maximum(mask, mask[:, ::-1]))


def create_oval(x: float, y: float, width: float, length: float, taper: float = 0) -> Array:
    """Return the mask of an oval. A positive `taper` narrows it towards the head."""
    along = (Y - y) / (length / 2)
    across = (X - x) / (width / 2 * (1 + taper * along.clip(-1, 1)))
    edge_distance = (1 - np.hypot(along, across)) * min(width, length) / 2 * PIXELS_PER_UNIT
    return np.asarray((edge_distance + 0.5).clip(0, 1), dtype=np.float32)


def create_strokes(paths: Sequence[Sequence[Range] | Array], width: float) -> Array:
    """Return the mask of the polylines in `paths`."""
    mask = np.zeros((SPRITE_SIZE, SPRITE_SIZE), np.uint8)
    points = [
        (((np.array(path) + SPRITE_SPAN / 2) * PIXELS_PER_UNIT - 0.5) * 2**SUBPIXEL_BITS)
        for path in paths
    ]
    # An antialiased OpenCV line is about one pixel wider than its thickness.
    thickness = max(1, round(width * PIXELS_PER_UNIT - 1))
    polylines = [path.astype(np.int32) for path in points]
    cv2.polylines(mask, polylines, False, (255,), thickness, cv2.LINE_AA, SUBPIXEL_BITS)
    return mask.astype(np.float32) / 255


class Canvas:
    """Accumulates colour, coverage and relief, then lights them."""

    def __init__(self, random: Generator) -> None:
        self.random = random
        self.color: Array = np.zeros((3, SPRITE_SIZE, SPRITE_SIZE), np.float32)
        self.alpha: Array = np.zeros((SPRITE_SIZE, SPRITE_SIZE), np.float32)
        self.height: Array = np.zeros((SPRITE_SIZE, SPRITE_SIZE), np.float32)

    def paint_mask(self, mask: Array, color: Array) -> None:
        """Colour what is already drawn under `mask`."""
        self.color += (color.astype(np.float32)[:, None, None] * self.alpha - self.color) * mask

    def add_part(self, mask: Array, color: Array, roundness: float = 1.2) -> None:
        """Draw a solid part whose edge curves over about `roundness` pixels."""
        self.color += (color.astype(np.float32)[:, None, None] - self.color) * mask
        self.alpha += (1 - self.alpha) * mask
        self.height += (blur_array(mask, roundness) * roundness * 2 - self.height) * mask

    def render_sprite(self) -> Pixels:
        """Return a lit RGBA sprite, channels first, with premultiplied alpha."""
        random = self.random
        bumps = create_noise(random, 110) * random.uniform(0, 0.14)
        dents = create_noise(random, 22) * random.uniform(0, 0.6)
        slope_y, slope_x = np.gradient(self.height + bumps + dents)
        norm = np.sqrt(slope_x**2 + slope_y**2 + 1)

        def compute_facing(x: float, y: float) -> Array:
            cosine = (1 - slope_x * x - slope_y * y) / (norm * (1 + x * x + y * y) ** 0.5)
            return np.asarray(cosine.clip(0, 1))

        light_x, light_y = (float(value) for value in random.normal(0, 0.6, 2))
        ambient = random.uniform(0.35, 0.85)
        diffuse = ambient + (1.15 - ambient) * compute_facing(light_x, light_y)
        gloss = compute_facing(light_x / 2, light_y / 2) ** random.uniform(12, 160)
        gloss *= random.uniform(0, 0.8) ** 2 * self.alpha
        gloss_color = np.array([random.uniform(0.7, 1), 0.92, 1], np.float32)[:, None, None]
        mottling = 1 + create_noise(random, 30) * random.uniform(0.02, 0.14)
        color = self.color * diffuse * mottling + gloss * gloss_color
        sprite = np.concatenate([color.clip(0, self.alpha), self.alpha[None]])
        return np.asarray(sprite * 255 + 0.5, dtype=np.uint8)
