"""Assembles rendered images and photos into the banks that scenes are composed from."""

from dataclasses import dataclass

import torch

from .dataset import Photo
from .image_bank import ImageBank, create_bank, merge_banks, quantize_images
from .image_ops import SUBJECT_SIZE, resize_images
from .labels import GENERA, NOT_A_TICK, OUTPUT_LABELS, UNLABELLED_TICK
from .scenes import SceneSources
from .segmentation import Square, Subject, crop_square
from .synthesis.canvas import Pixels
from .synthesis.render import render_sprites, render_surfaces

SURFACE_SIZE = 224
SCARCE_GENUS_WEIGHT = 0.3
RENDERED_SURFACE_SHARE = 0.6


@dataclass(frozen=True)
class RenderedImages:
    sprites: ImageBank
    surfaces: ImageBank


@dataclass(frozen=True)
class TrainingData:
    photos: list[Photo]
    subjects: list[Subject]
    rendered: RenderedImages
    scarce_genera: list[str]


def get_label_weights(scarce_genera: list[str], not_a_tick_weight: float) -> dict[str, float]:
    genus_weights = {
        genus: SCARCE_GENUS_WEIGHT if genus in scarce_genera else 1 for genus in GENERA
    }
    return {**genus_weights, UNLABELLED_TICK: 0.6, NOT_A_TICK: not_a_tick_weight}


def create_surface_bank(images: torch.Tensor) -> ImageBank:
    return create_bank(images, [NOT_A_TICK] * len(images), {NOT_A_TICK: 1})


def convert_rendering(images: Pixels, size: int) -> torch.Tensor:
    batches = torch.from_numpy(images).split(64)
    return torch.cat([quantize_images(resize_images(batch / 255, size)) for batch in batches])


def render_images(
    count_per_label: int, scarce_genera: list[str], seed: int, device: torch.device
) -> RenderedImages:
    labels = list(OUTPUT_LABELS) * count_per_label
    sprites = convert_rendering(render_sprites(labels, seed), SUBJECT_SIZE)
    surfaces = convert_rendering(render_surfaces(count_per_label, seed), SURFACE_SIZE)
    return RenderedImages(
        create_bank(sprites.to(device), labels, get_label_weights(scarce_genera, 0.5)),
        create_surface_bank(surfaces.to(device)),
    )


def mix_surfaces(rendered: RenderedImages, photos: list[Photo]) -> ImageBank:
    crops = []
    for photo in photos:
        if photo.is_surface:
            _, height, width = photo.pixels.shape
            square = Square(width / 2, height / 2, min(width, height))
            pixels = photo.pixels.to(rendered.surfaces.images.device)
            crops.append(quantize_images(crop_square(pixels, square, SURFACE_SIZE)))
    return merge_banks(
        (rendered.surfaces, RENDERED_SURFACE_SHARE),
        (create_surface_bank(torch.stack(crops)), 1 - RENDERED_SURFACE_SHARE),
    )


def create_sources(data: TrainingData, photos: list[Photo], rendered_share: float) -> SceneSources:
    """Return sources that use only `photos`, with `rendered_share` of the sprites rendered."""
    rendered, scarce_genera = data.rendered, data.scarce_genera
    group_ids = {photo.group_id for photo in photos}
    subjects = [subject for subject in data.subjects if subject.group_id in group_ids]
    cut_outs = create_bank(
        torch.stack([subject.cut_out for subject in subjects if subject.cut_out is not None]),
        [subject.label for subject in subjects if subject.cut_out is not None],
        get_label_weights(scarce_genera, 1.6),
    )
    return SceneSources(
        sprites=merge_banks((rendered.sprites, rendered_share), (cut_outs, 1 - rendered_share)),
        surfaces=mix_surfaces(rendered, photos),
        photos=create_bank(
            torch.stack([subject.context for subject in subjects]),
            [subject.label for subject in subjects],
            get_label_weights(scarce_genera, 2.4),
        ),
    )
