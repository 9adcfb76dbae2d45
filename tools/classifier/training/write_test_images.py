"""Renders the images in test/images, from seeds that training does not use."""

import argparse
from pathlib import Path

import numpy as np
from numpy.random import Generator
from PIL import Image

from .synthesis.canvas import Array, Canvas, Pixels, blur_array, create_oval
from .synthesis.lookalikes import draw_spider
from .synthesis.surfaces import draw_fur, draw_paper, draw_skin
from .synthesis.ticks import draw_tick

IMAGE_SIZE = 672
SUBJECT_SIZE = 420
SEED = 20_000


def render_spider(random: Generator) -> Pixels:
    canvas = Canvas(random)
    draw_spider(canvas, np.array([0.3, 0.2, 0.12]))
    return canvas.render_sprite()


def render_mole() -> Pixels:
    alpha = blur_array(create_oval(0, 0, 0.7, 0.8), 4) * 0.85
    return (np.multiply.outer([95, 55, 40, 255], alpha)).astype(np.uint8)


def compose_image(surface: Array, sprite: Pixels | None) -> Image.Image:
    image = Image.fromarray((surface.clip(0, 1) * 255).astype(np.uint8))
    image = image.resize((IMAGE_SIZE, IMAGE_SIZE))
    if sprite is not None:
        subject = Image.frombytes("RGBa", sprite.shape[1:], sprite.transpose(1, 2, 0).tobytes())
        subject = subject.resize((SUBJECT_SIZE, SUBJECT_SIZE)).convert("RGBA")
        subject = subject.rotate(-25, Image.Resampling.BICUBIC)
        margin = (IMAGE_SIZE - SUBJECT_SIZE) // 2
        image.paste(subject, (margin, margin), subject)
    return image


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory = parser.parse_args().output_directory

    random = np.random.default_rng(SEED)
    scenes = {
        "ixodes": (draw_skin(random), draw_tick(random, "Ixodes", "female")),
        "dermacentor": (draw_paper(random), draw_tick(random, "Dermacentor", "female")),
        "amblyomma": (draw_paper(random), draw_tick(random, "Amblyomma", "female")),
        "spider": (draw_paper(random), render_spider(random)),
        "mole": (draw_skin(random), render_mole()),
        "skin": (draw_skin(random), None),
        "fur": (draw_fur(random), None),
    }
    for name, (surface, sprite) in scenes.items():
        compose_image(surface, sprite).save(output_directory / f"{name}.jpg", quality=80)


if __name__ == "__main__":
    main()
