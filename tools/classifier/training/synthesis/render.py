"""Renders sprites and surfaces on all CPU cores. Each image has its own random seed."""

from functools import partial
from multiprocessing import Pool

import cv2
import numpy as np

from ..labels import NOT_A_TICK
from .canvas import Pixels
from .lookalikes import draw_lookalike
from .surfaces import draw_surface
from .ticks import draw_tick

CHUNK_SIZE = 16


def render_sprite(seed: int, index: int, label: str) -> Pixels:
    random = np.random.default_rng([seed, index])
    return draw_lookalike(random) if label == NOT_A_TICK else draw_tick(random, label)


def render_surface(seed: int, index: int) -> Pixels:
    return draw_surface(np.random.default_rng([seed, index]))


def render_sprites(labels: list[str], seed: int) -> Pixels:
    with Pool(initializer=cv2.setNumThreads, initargs=(0,)) as pool:
        return np.stack(pool.starmap(partial(render_sprite, seed), enumerate(labels), CHUNK_SIZE))


def render_surfaces(count: int, seed: int) -> Pixels:
    with Pool(initializer=cv2.setNumThreads, initargs=(0,)) as pool:
        return np.stack(pool.map(partial(render_surface, seed), range(count), CHUNK_SIZE))
