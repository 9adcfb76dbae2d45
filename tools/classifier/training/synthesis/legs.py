"""Jointed legs in walking, questing and curled poses."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from .canvas import Array, Canvas, create_strokes

SEGMENT_FRACTIONS = (0.26, 0.22, 0.2, 0.18, 0.14)
SEGMENT_WIDTH_FACTORS = (1.05, 1.1, 1, 0.8, 0.55)


@dataclass(frozen=True)
class LegPair:
    """The right leg of a pair. Angles are in degrees, clockwise from the head."""

    root: tuple[float, float]
    angle: float
    length: float
    bend: float


def trace_leg(random: Generator, pair: LegPair, curl: float, side: int) -> Array:
    """Return the root and the end of each segment."""
    segment_count = len(SEGMENT_FRACTIONS)
    turns = random.dirichlet(np.full(segment_count, 1.5)) * pair.bend * curl
    turns = turns * random.uniform(0.4, 1.5) + random.normal(0, 9, segment_count)
    angles = np.radians(pair.angle + random.normal(0, 11) + np.cumsum(turns) - turns[0])
    foreshortening = random.uniform(0.7, 1.05) / max(1, curl) ** 0.45
    lengths = np.array(SEGMENT_FRACTIONS) * pair.length * foreshortening
    steps = np.stack([np.sin(angles), -np.cos(angles)], axis=1) * lengths[:, None]
    return np.asarray(np.cumsum(np.vstack([pair.root, steps]), axis=0) * (side, 1))


def draw_legs(
    canvas: Canvas, pairs: list[LegPair], width: float, color: Array, band_opacity: float = 0
) -> None:
    random = canvas.random
    curl = random.uniform(1.6, 3.2) if random.random() < 0.25 else random.uniform(0.5, 1.7)
    legs = [
        trace_leg(random, pair, curl, side)
        for pair in pairs
        for side in (-1, 1)
        if random.random() > 0.04
    ]
    segments = [
        create_strokes([leg[index : index + 2] for leg in legs], width * width_factor)
        for index, width_factor in enumerate(SEGMENT_WIDTH_FACTORS)
    ]
    canvas.add_part(np.maximum.reduce(segments), color)
    joints = [np.stack([joint, joint + 0.005]) for leg in legs for joint in leg[1:-1]]
    canvas.paint_mask(create_strokes(joints, width) * band_opacity, np.array([0.9, 0.78, 0.55]))
