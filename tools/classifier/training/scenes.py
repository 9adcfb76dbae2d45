"""Composes training batches. Ticks and look-alikes go through exactly the same steps."""

from dataclasses import dataclass

import torch
from torch import Tensor

from .degradation import degrade_images, jitter_colors
from .image_bank import ImageBank
from .image_ops import (
    SCENE_SIZE,
    SUBJECT_SIZE,
    blur_images,
    create_coordinates,
    rotate_randomly,
    sample_at,
    sample_flags,
    sample_log_uniform,
    sample_smooth_noise,
    sample_uniform,
)
from .labels import NOT_A_TICK_INDEX
from .synthesis.canvas import SPRITE_SPAN

BODY_SIZE_RANGE = (0.11, 0.66)
"""The length of a pasted body relative to the side of the scene."""
MINIMUM_BODY_PIXELS = 12
EMPTY_SCENE_PROBABILITY = 0.14


@dataclass(frozen=True)
class Scenes:
    images: Tensor
    masks: Tensor
    label_indices: Tensor


@dataclass(frozen=True)
class SceneSources:
    sprites: ImageBank
    """Rendered animals and cut-outs, as premultiplied RGBA."""
    surfaces: ImageBank
    photos: ImageBank | None = None
    """Animals in their own surroundings, as RGB and a mask."""


def crop_randomly(images: Tensor, minimum_side: float, maximum_side: float) -> Tensor:
    coordinates = create_coordinates(SCENE_SIZE, images.device)
    side = sample_log_uniform(images, minimum_side, maximum_side)
    shift = sample_uniform(images, -1, 1, 2) * (0.1 + (1 - side).clamp(min=0) * 0.5)
    return sample_at(images, rotate_randomly(coordinates * side) + shift, "reflection")


def paste_sprites(sprites: Tensor, surfaces: Tensor, body_size: Tensor) -> tuple[Tensor, Tensor]:
    """Return the images and masks of `sprites` tilted, distorted and shadowed on `surfaces`."""
    alpha = sprites[:, 3:]
    colors = jitter_colors(sprites[:, :3] / alpha.clamp(min=0.01), strength=0.8)
    shadow = blur_images(alpha, sample_uniform(sprites, 1, 6))
    scale = body_size * SPRITE_SPAN
    layers = blur_images(
        torch.cat([colors * alpha, alpha, shadow], 1), 0.3 * SUBJECT_SIZE / SCENE_SIZE / scale
    )

    position = sample_uniform(sprites, -1, 1, 2) * sample_uniform(sprites, 0, 1)
    position = position * (0.85 - body_size)
    coordinates = (create_coordinates(SCENE_SIZE, sprites.device) - position) / scale
    coordinates = rotate_randomly(coordinates)
    tilt = sample_uniform(sprites, 0, 1, 2) ** 3 * 0.3 + 0.97
    coordinates = rotate_randomly(coordinates * tilt)
    # The distortion grows with the radius, so it moves the legs and spares the body's outline.
    radius = coordinates.norm(dim=1, keepdim=True).clamp(max=0.8)
    distortion = sample_at(sample_smooth_noise(sprites, 8, 2), coordinates, "border")
    coordinates = coordinates + distortion * radius**2 * sample_uniform(sprites, 0, 0.2)

    subject = sample_at(layers[:, :4], coordinates, "zeros")
    shadow_offset = sample_uniform(sprites, -0.12, 0.12, 2)
    shadow = sample_at(layers[:, 4:], coordinates + shadow_offset, "zeros")
    surfaces = surfaces * (1 - shadow * sample_uniform(sprites, 0, 0.75))
    return subject[:, :3] + surfaces * (1 - subject[:, 3:]), subject[:, 3:]


def compose_pasted_scenes(sources: SceneSources, resolutions: Tensor) -> Scenes:
    sprites, label_indices = sources.sprites.sample_images(len(resolutions))
    is_empty = sample_flags(sprites, EMPTY_SCENE_PROBABILITY)
    label_indices = label_indices.masked_fill(is_empty.flatten().bool(), NOT_A_TICK_INDEX)
    surfaces = crop_randomly(sources.surfaces.sample_images(len(resolutions))[0], 0.3, 1)

    smallest = (MINIMUM_BODY_PIXELS / resolutions).clamp(min=BODY_SIZE_RANGE[0]).view(-1, 1, 1, 1)
    body_size = smallest * (BODY_SIZE_RANGE[1] / smallest) ** sample_uniform(sprites, 0, 1) ** 0.8
    images, masks = paste_sprites(sprites * (1 - is_empty), surfaces, body_size)
    return Scenes(images, masks, label_indices)


def compose_scenes(
    sources: SceneSources, scene_count: int, photo_share: float, resolutions: tuple[int, ...]
) -> Scenes:
    """Return degraded scenes. `scene_count` must be a multiple of the number of `resolutions`."""
    scene_resolutions = torch.tensor(resolutions).repeat(scene_count // len(resolutions))
    photo_count = round(scene_count * photo_share)
    pasted_resolutions = scene_resolutions[: scene_count - photo_count]
    scenes = compose_pasted_scenes(sources, pasted_resolutions.to(sources.sprites.images.device))
    if sources.photos and photo_count:
        photos, label_indices = sources.photos.sample_images(photo_count)
        photos = crop_randomly(photos, 0.65, 1.3)
        scenes = Scenes(
            torch.cat([scenes.images, photos[:, :3]]),
            torch.cat([scenes.masks, photos[:, 3:]]),
            torch.cat([scenes.label_indices, label_indices]),
        )
    for index, resolution in enumerate(resolutions):
        selection = slice(index, None, len(resolutions))
        scenes.images[selection] = degrade_images(scenes.images[selection], resolution)
    return scenes
