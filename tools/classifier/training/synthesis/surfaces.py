"""Draws the surfaces that ticks are photographed on: paper, cloth, stone, wood, skin and fur."""

import cv2
import numpy as np
from numpy.random import Generator

from .canvas import Array, Pixels, blur_array, create_noise, sample_color

SURFACE_SIZE = 320
PLAIN_COLORS = ((235, 233, 228), (200, 195, 185), (215, 200, 170), (165, 165, 168), (140, 130, 115))
CLOTH_COLORS = (*PLAIN_COLORS, (80, 105, 145), (60, 65, 75), (100, 110, 80), (150, 165, 190))
GROUND_COLORS = ((140, 135, 128), (150, 115, 75), (95, 80, 62), (190, 170, 135), (105, 155, 60))
SKIN_COLORS = ((235, 190, 170), (220, 165, 145), (200, 150, 115), (150, 100, 72), (100, 66, 50))
HAIR_COLORS = ((30, 24, 20), (110, 75, 45), (200, 170, 120), (230, 225, 215))

ROWS, COLUMNS = np.indices((SURFACE_SIZE, SURFACE_SIZE), dtype=np.float32)


def create_surface_noise(random: Generator, minimum_cells: int, maximum_cells: int) -> Array:
    return create_noise(random, int(random.integers(minimum_cells, maximum_cells)), SURFACE_SIZE)


def apply_color(relief: Array, color: Array) -> Array:
    return np.asarray((1 + relief[..., None]) * color, dtype=np.float32)


def draw_hairs(random: Generator, surface: Array, hair_count: int, angle_spread: float) -> Array:
    pixels = np.ascontiguousarray(surface.clip(0, 1) * 255, dtype=np.uint8)
    color = sample_color(random, HAIR_COLORS) * 255
    for _ in range(hair_count):
        angles = random.normal(0, angle_spread) + np.arange(10) * random.normal(0, 0.08)
        steps = np.stack([np.cos(angles), np.sin(angles)], axis=1) * random.uniform(4, 16)
        points = random.uniform(-60, SURFACE_SIZE, 2) + np.cumsum(steps, axis=0)
        shade = (color * random.uniform(0.6, 1.3)).tolist()
        cv2.polylines(pixels, [(points * 16).astype(np.int32)], False, shade, 1, cv2.LINE_AA, 4)
    return pixels.astype(np.float32) / 255


def draw_paper(random: Generator) -> Array:
    grain = create_surface_noise(random, 40, 250) * random.uniform(0, 0.04)
    return apply_color(grain, sample_color(random, PLAIN_COLORS))


def draw_cloth(random: Generator) -> Array:
    frequency = 2 * np.pi / np.exp(random.uniform(1.2, 3.3))
    wobble = create_surface_noise(random, 20, 90) * random.uniform(0.1, 0.8)
    drape = create_surface_noise(random, 3, 6) * random.uniform(0, 4)
    warp = np.sin((COLUMNS + drape) * frequency + wobble)
    weft = np.sin(
        (ROWS + COLUMNS * random.choice([0, 0.5, 1])) * frequency * random.uniform(0.6, 2)
    )
    weave = warp * weft if random.random() < 0.5 else (warp + weft * random.random()) / 1.5
    fibres = create_surface_noise(random, 90, 280) * random.uniform(0.1, 0.7)
    color = sample_color(random, CLOTH_COLORS) if random.random() < 0.8 else random.random(3)
    return apply_color((weave + fibres) * random.uniform(0.05, 0.5), color)


def draw_stone(random: Generator) -> Array:
    octaves = [
        create_surface_noise(random, cells, cells * 2) * random.random() for cells in (10, 35, 110)
    ]
    relief = np.tanh(np.sum(octaves, axis=0) * random.uniform(0.5, 2)) * random.uniform(0.1, 0.55)
    return apply_color(relief, sample_color(random, GROUND_COLORS + PLAIN_COLORS))


def draw_wood(random: Generator) -> Array:
    cells = random.standard_normal((random.integers(3, 14), random.integers(30, 160)))
    grain = cv2.resize(cells, (SURFACE_SIZE, SURFACE_SIZE), interpolation=cv2.INTER_CUBIC)
    relief = (grain + create_surface_noise(random, 60, 200) * 0.4) * random.uniform(0.04, 0.3)
    return apply_color(relief, sample_color(random, GROUND_COLORS))


def draw_skin(random: Generator) -> Array:
    creases = -np.exp(-np.abs(create_surface_noise(random, 25, 90)) * 4) * random.uniform(0, 0.14)
    skin = apply_color(creases, sample_color(random, SKIN_COLORS))
    skin[..., 1:] *= 1 + create_surface_noise(random, 4, 14)[..., None] * 0.035
    return draw_hairs(random, skin, int(random.integers(0, 2) * random.integers(50)), 0.6)


def draw_fur(random: Generator) -> Array:
    return draw_hairs(random, draw_skin(random) * random.uniform(0.3, 1), 1200, 0.25)


MATERIALS = (draw_paper, draw_cloth, draw_stone, draw_wood, draw_skin, draw_fur)
MATERIAL_PROBABILITIES = (0.24, 0.32, 0.14, 0.1, 0.16, 0.04)


def draw_material(random: Generator) -> Array:
    return MATERIALS[random.choice(len(MATERIALS), p=MATERIAL_PROBABILITIES)](random)


def draw_surface(random: Generator) -> Pixels:
    """Return RGB pixels, channels first. Some have a strip, such as a blade of grass or a seam."""
    surface = draw_material(random)
    if random.random() < 0.3:
        offsets = COLUMNS - random.normal(160, 50) + create_surface_noise(random, 2, 4) * 8
        strip = (np.exp(random.uniform(1, 4.6)) - np.abs(offsets)).clip(0, 1)[..., None]
        surface = blur_array(surface, random.uniform(0.3, 5))
        surface += (draw_material(random) - surface) * strip
    surface *= 1 + create_surface_noise(random, 2, 8)[..., None] * random.uniform(0, 0.14)
    return np.asarray(surface.clip(0, 1).transpose(2, 0, 1) * 255, dtype=np.uint8)
