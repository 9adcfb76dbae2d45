"""Draws non-ticks with the tick renderer, so that a rendered look does not imply a tick."""

import numpy as np
from numpy.random import Generator

from .canvas import (
    Array,
    Canvas,
    Pixels,
    X,
    Y,
    blur_array,
    create_noise,
    create_oval,
    create_strokes,
    mirror_mask,
    sample_color,
)
from .legs import LegPair, draw_legs
from .ornaments import create_marbling

COLORS = ((28, 22, 20), (70, 38, 26), (120, 58, 30), (150, 110, 65), (85, 78, 66), (165, 60, 30))


def draw_spider(canvas: Canvas, color: Array) -> None:
    random = canvas.random
    length = random.uniform(0.9, 1.5)
    pairs = [
        LegPair((0.1, -0.38 + 0.07 * index), angle, length, bend)
        for index, (angle, bend) in enumerate([(35, -35), (70, -35), (110, 35), (145, 30)])
    ]
    draw_legs(canvas, pairs, random.uniform(0.025, 0.06), color * 1.2, random.uniform(0, 0.5))
    canvas.add_part(create_oval(0, -0.3, random.uniform(0.3, 0.42), 0.44), color * 0.8, 4)
    abdomen = create_oval(0, 0.24, random.uniform(0.36, 0.6), 0.66)
    canvas.add_part(abdomen, sample_color(random, COLORS), 7)
    canvas.paint_mask(abdomen * create_marbling(random, 0) * random.random(), color * 1.8)


def draw_insect(canvas: Canvas, color: Array) -> None:
    """Draw a beetle, a bug or an ant: six legs, antennae and three body sections."""
    random = canvas.random
    width, length = random.uniform(0.28, 0.68), random.uniform(0.4, 0.75)
    pairs = [
        LegPair((width * 0.25, y), angle, length, bend)
        for y, angle, bend in [(-0.25, 60, -40), (-0.1, 100, 40), (0.05, 125, 40)]
    ]
    draw_legs(canvas, pairs, random.uniform(0.025, 0.05), color)
    antenna = [(0.05, -0.55), (0.18, -0.7), (random.uniform(0.1, 0.55), random.uniform(-1.1, -0.7))]
    canvas.add_part(mirror_mask(create_strokes([antenna], 0.02)), color)
    canvas.add_part(create_oval(0, -0.5, random.uniform(0.16, 0.28), 0.22), color * 0.7, 3)
    canvas.add_part(create_oval(0, -0.28, width * random.uniform(0.4, 0.85), 0.3), color * 0.8, 4)
    abdomen = create_oval(0, 0.17, width, random.uniform(0.6, 0.8), -0.1)
    canvas.add_part(abdomen, sample_color(random, COLORS), 7)
    seams = np.abs(X) < 0.012 if random.random() < 0.6 else np.cos(Y * 70) > 0.5
    canvas.paint_mask(abdomen * seams * 0.6, color * 0.4)


def draw_debris(canvas: Canvas, color: Array) -> None:
    """Draw a seed, a crumb, a scab or a mole."""
    random = canvas.random
    outline = blur_array(create_oval(0, 0, random.uniform(0.4, 1), 1, random.uniform(0, 0.4)), 9)
    outline += (
        create_noise(random, int(random.integers(8, 40))) * random.uniform(0.02, 0.3) * outline
    )
    mask = ((outline - 0.5) * random.uniform(2, 20) + 0.5).clip(0, 1)
    canvas.add_part(mask, color, random.uniform(1, 8))
    canvas.color *= 1 + create_noise(random, 35) * random.uniform(0, 0.25)


def draw_lookalike(random: Generator) -> Pixels:
    canvas = Canvas(random)
    draw_subject = (draw_spider, draw_insect, draw_debris)[random.integers(3)]
    draw_subject(canvas, sample_color(random, COLORS))
    return canvas.render_sprite()
