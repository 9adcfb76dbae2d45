"""Masks of the pale enamel on the scutum of Dermacentor and Amblyomma."""

import numpy as np
from numpy.random import Generator

from .canvas import Array, Range, create_noise, create_oval, create_strokes, mirror_mask

Paths = list[list[Range]]

# Right-hand halves. x is relative to the body width and y to the body length.
LYRE_PATHS: Paths = [
    [(0.12, -0.43), (0.24, -0.28), (0.2, -0.12), (0.08, -0.02), (0, 0)],
    [(0.27, -0.25), (0.37, -0.02), (0.38, 0.2), (0.28, 0.35)],
    [(0.13, 0.02), (0.2, 0.14), (0.17, 0.33)],
    [(0.05, 0.08), (0.06, 0.36)],
    [(0.1, 0.44), (0.12, 0.42)],
    [(0.27, 0.4), (0.28, 0.38)],
]
LONE_STAR_MALE_PATHS: Paths = [
    [(0.08, 0.38), (0.12, 0.31), (0.19, 0.33)],
    [(0.37, -0.06), (0.4, 0.06)],
    [(0.2, -0.33), (0.27, -0.24)],
    [(0.35, 0.27), (0.33, 0.3)],
    [(0.13, 0.45), (0.16, 0.44)],
]


def create_line_pattern(random: Generator, paths: Paths, body_width: float, width: float) -> Array:
    jittered_paths = [
        np.array(path) * (body_width, 1) + random.normal(0, 0.012, (len(path), 2))
        for path in paths
        if random.random() < 0.88
    ]
    return mirror_mask(create_strokes(jittered_paths, width))


def create_marbling(random: Generator, coverage: float) -> Array:
    """Return symmetric blotches. `coverage` is an offset in standard deviations."""
    noise = create_noise(random, int(random.integers(28, 50)))
    return np.asarray(((noise + noise[:, ::-1]) * 1.5 + coverage * 2).clip(0, 1))


def create_male_ornament(random: Generator, genus: str, body_width: float) -> Array:
    if genus == "Amblyomma" and random.random() < 0.8:
        marks = create_line_pattern(random, LONE_STAR_MALE_PATHS, body_width, 0.03)
        return marks * random.uniform(0.15, 0.95)
    if genus == "Dermacentor" and random.random() < 0.3:
        return create_marbling(random, random.uniform(0.2, 0.9))
    lines = create_line_pattern(random, LYRE_PATHS, body_width, random.uniform(0.02, 0.055))
    return lines * (0.45 + 0.55 * create_marbling(random, 0.8)) * random.uniform(0.5, 1)


def create_female_ornament(
    random: Generator, genus: str, front: float, width: float, length: float
) -> Array:
    """Return the enamel for a scutum of the given size whose anterior edge is at y = `front`."""
    if genus == "Amblyomma" and random.random() < 0.9:
        diameter = length * random.uniform(0.22, 0.36)
        y = front + length - diameter * 0.55
        return create_oval(0, y, diameter * random.uniform(0.9, 1.2), diameter)
    centre_length = length * random.uniform(0.5, 1.3)
    centre = create_oval(0, front + length * 0.12, width * random.uniform(0.2, 0.55), centre_length)
    grooves = create_strokes(
        [[(width * 0.14, front), (width * 0.2, front + length * 0.7)]], length * 0.06
    )
    enamel = (1 - centre * random.uniform(0.4, 1)) * (1 - mirror_mask(grooves) * random.random())
    return enamel * (0.3 + 0.7 * create_marbling(random, 1.2)) * random.uniform(0.6, 1)
