"""Draws a tick of a given genus as a female, a male or a nymph, unfed or engorged."""

from dataclasses import dataclass
from typing import Literal

import numpy as np
from numpy.random import Generator

from .canvas import (
    Array,
    Canvas,
    Pixels,
    X,
    Y,
    blur_array,
    create_oval,
    create_strokes,
    mirror_mask,
    sample_color,
)
from .legs import LegPair, draw_legs
from .morphology import ENAMEL_COLORS, FED_COLORS, MORPHOLOGIES, NYMPH_COLORS, Morphology
from .ornaments import create_female_ornament, create_male_ornament

Stage = Literal["female", "male", "nymph", "engorged"]

STAGE_PROBABILITIES: dict[Stage, float] = {
    "female": 0.44,
    "male": 0.34,
    "nymph": 0.09,
    "engorged": 0.13,
}
ORNATE_GENERA = ("Dermacentor", "Amblyomma")
FRONT = -0.5


@dataclass(frozen=True)
class Specimen:
    genus: str
    stage: Stage
    morphology: Morphology
    body_width: float
    body_taper: float
    part_scale: float
    """The size of the rigid parts relative to the body, which is below 1 when engorged."""


def draw_tick_legs(canvas: Canvas, specimen: Specimen, color: Array) -> None:
    random, morphology, scale = canvas.random, specimen.morphology, specimen.part_scale
    length = random.uniform(*morphology.leg_length) * scale
    half_width = specimen.body_width / 2 * scale**0.6
    first_bend = random.uniform(-85, 15)
    pairs = [
        LegPair((half_width * 0.45, FRONT + 0.12 * scale), 50, length * 1.05, first_bend),
        LegPair((half_width * 0.62, FRONT + 0.22 * scale), 76, length * 0.88, -45),
        LegPair((half_width * 0.72, FRONT + 0.34 * scale), 102, length * 0.88, 50),
        LegPair((half_width * 0.72, FRONT + 0.46 * scale), 128, length * 1.05, 55),
    ]
    width = random.uniform(*morphology.leg_width) * scale
    draw_legs(canvas, pairs, width, color, random.uniform(*morphology.leg_band_opacity))


def draw_capitulum(canvas: Canvas, specimen: Specimen, color: Array) -> None:
    random, morphology, scale = canvas.random, specimen.morphology, specimen.part_scale
    basis = create_oval(0, FRONT - 0.02 * scale, morphology.capitulum_width * scale, 0.15 * scale)
    canvas.add_part(basis, color)
    if random.random() < 0.12:  # The mouthparts are embedded or were torn off.
        return
    length = random.uniform(*morphology.palp_length) * scale
    if specimen.genus == "Ixodes" and specimen.stage == "male":
        length *= 0.6
    palp = create_oval(
        random.uniform(0.03, 0.05) * scale,
        FRONT - 0.06 * scale - length / 2,
        morphology.palp_width * scale,
        length * 1.3,
        taper=0.5 if specimen.genus == "Haemaphysalis" else -0.15,
    )
    canvas.add_part(mirror_mask(palp), color * random.uniform(0.9, 1.3))


def carve_grooves(canvas: Canvas, specimen: Specimen, body: Array) -> None:
    random, width = canvas.random, specimen.body_width
    paths = [[(0.0, 0.14), (0.0, 0.4)], [(width * 0.17, 0.04), (width * 0.23, 0.34)]]
    grooves = mirror_mask(create_strokes(paths, 0.02)) * random.random()
    if specimen.stage != "engorged":
        inner = create_oval(0, 0, width * 0.84, 0.86, specimen.body_taper)
        grooves += 4 * inner * (1 - inner) * (Y > -0.2)
        if specimen.morphology.has_festoons:
            grooves += (np.cos(np.arctan2(X, Y) * 30) > 0.6) * (body - inner) * (Y > 0.24)
    grooves = blur_array(grooves, 0.8) * random.uniform(0.2, 1)
    canvas.height -= grooves * 1.4
    canvas.color *= 1 - 0.35 * grooves.clip(0, 1)


def draw_male_body(canvas: Canvas, specimen: Specimen, body: Array, scutum_color: Array) -> None:
    random = canvas.random
    canvas.add_part(body, scutum_color, random.uniform(4, 9))
    if specimen.genus == "Ixodes":
        scutum = create_oval(0, -0.03, specimen.body_width * 0.82, 0.92, specimen.body_taper)
        canvas.paint_mask((body - scutum).clip(0, 1) * random.random(), np.array([0.5, 0.36, 0.24]))
    if specimen.genus in ORNATE_GENERA:
        enamel = create_male_ornament(random, specimen.genus, specimen.body_width)
        canvas.paint_mask(enamel * body * blur_array(body, 2), sample_color(random, ENAMEL_COLORS))


def draw_female_body(canvas: Canvas, specimen: Specimen, body: Array, scutum_color: Array) -> None:
    """Draw a body whose scutum covers only the front, as in females and nymphs."""
    random, morphology, scale = canvas.random, specimen.morphology, specimen.part_scale
    palettes = {"engorged": FED_COLORS, "nymph": NYMPH_COLORS}
    color = sample_color(random, palettes.get(specimen.stage, morphology.body_colors))
    canvas.add_part(body, color, random.uniform(4, 9) / scale**0.6)
    gut = create_oval(0, 0.05, specimen.body_width * random.uniform(0.5, 0.8), 0.7)
    canvas.paint_mask(blur_array(gut, 4) * body * random.uniform(0, 0.6), color * 0.45)

    length = random.uniform(*morphology.scutum_length) * scale
    width = random.uniform(*morphology.scutum_width) * scale
    scutum = create_oval(0, FRONT + length / 2, width, length, morphology.scutum_taper) * body
    canvas.paint_mask(scutum, scutum_color)
    canvas.height += blur_array(scutum, 1.5)
    if specimen.genus in ORNATE_GENERA and specimen.stage != "nymph":
        enamel = create_female_ornament(random, specimen.genus, FRONT, width, length)
        brightness = 1.15 if specimen.genus == "Amblyomma" else 1
        canvas.paint_mask(enamel * scutum, sample_color(random, ENAMEL_COLORS) * brightness)


def draw_tick(random: Generator, genus: str, stage: Stage | None = None) -> Pixels:
    stages = list(STAGE_PROBABILITIES)
    stage = stage or stages[random.choice(len(stages), p=list(STAGE_PROBABILITIES.values()))]
    morphology = MORPHOLOGIES[genus]
    specimen = Specimen(
        genus=genus,
        stage=stage,
        morphology=morphology,
        body_width=random.uniform(*morphology.body_width) * (0.95 if stage == "male" else 1),
        body_taper=random.uniform(*morphology.body_taper) * (0.4 if stage == "engorged" else 1),
        part_scale=random.uniform(0.3, 0.75) if stage == "engorged" else 1,
    )
    leg_color = sample_color(random, morphology.leg_colors)
    if stage == "nymph":
        leg_color = (leg_color + sample_color(random, NYMPH_COLORS)) / 2
    scutum_color = sample_color(random, morphology.scutum_colors)

    canvas = Canvas(random)
    draw_tick_legs(canvas, specimen, leg_color)
    draw_capitulum(canvas, specimen, (leg_color + scutum_color) / 2)
    body = create_oval(0, 0, specimen.body_width, 1, specimen.body_taper)
    draw_body = draw_male_body if stage == "male" else draw_female_body
    draw_body(canvas, specimen, body, scutum_color)
    carve_grooves(canvas, specimen, body)
    return canvas.render_sprite()
