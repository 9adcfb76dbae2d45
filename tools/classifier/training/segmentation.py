"""Cuts animals out of photos with a segmenter that learns from pasted sprites."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .dataset import Photo
from .image_bank import quantize_images
from .image_ops import (
    SCENE_SIZE,
    SUBJECT_SIZE,
    blur_images,
    create_coordinates,
    resize_images,
    sample_at,
)
from .networks import Segmenter
from .optimization import enable_mixed_precision, fine_tune_network
from .scenes import SceneSources, compose_scenes

SPRITE_SIDE_PER_ROOT_AREA = 3.1
"""The side of a rendered sprite divided by the square root of its opaque area."""
CONTEXT_FACTOR = 1.3
MINIMUM_MASK_CERTAINTY = 0.7
SPRITE_COVERAGE_RANGE = (0.05, 0.2)
BATCH_SIZE = 12


@dataclass(frozen=True)
class Square:
    centre_x: float
    centre_y: float
    side: float


@dataclass(frozen=True)
class Subject:
    """The animal in a photo."""

    label: str
    group_id: str
    context: Tensor
    """uint8 RGB of the animal and its surroundings, with its mask as the fourth channel."""
    cut_out: Tensor | None
    """A sprite of the animal, or None if its mask is unreliable."""


def train_segmenter(segmenter: Segmenter, sources: SceneSources, step_count: int) -> None:
    def compute_loss() -> Tensor:
        scenes = compose_scenes(sources, BATCH_SIZE, photo_share=0, resolutions=(SCENE_SIZE,))
        with enable_mixed_precision(scenes.images.device):
            logits = segmenter(scenes.images)
        masks = logits.sigmoid()
        overlap = (masks * scenes.masks).sum((1, 2, 3))
        dice = (2 * overlap + 20) / ((masks + scenes.masks).sum((1, 2, 3)) + 20)
        cross_entropy = functional.binary_cross_entropy_with_logits(logits, scenes.masks)
        loss: Tensor = 5 * cross_entropy + 1 - dice.mean()
        return loss

    fine_tune_network(
        segmenter, compute_loss, step_count, backbone_learning_rate=3e-4, head_learning_rate=8e-3
    )


def crop_square(pixels: Tensor, square: Square, size: int = SUBJECT_SIZE) -> Tensor:
    """Return `square` of uint8 `pixels` as a float image, repeating the edge where it overhangs."""
    _, height, width = pixels.shape
    coordinates = create_coordinates(max(size, round(square.side)), pixels.device)
    x = (coordinates[:, 0] * square.side + 2 * square.centre_x) / width - 1
    y = (coordinates[:, 1] * square.side + 2 * square.centre_y) / height - 1
    return resize_images(sample_at(pixels[None] / 255, torch.stack([x, y], 1), "border"), size)[0]


def fit_square(pixels: Tensor, square: Square) -> Square:
    """Return the square nearest to `square` that lies inside `pixels`."""
    _, height, width = pixels.shape
    half_side = min(square.side, width, height) / 2
    return Square(
        min(max(square.centre_x, half_side), width - half_side),
        min(max(square.centre_y, half_side), height - half_side),
        half_side * 2,
    )


@torch.no_grad()
def predict_masks(segmenter: Segmenter, images: Tensor) -> Tensor:
    return torch.cat([segmenter(batch) for batch in images.split(BATCH_SIZE)]).sigmoid()


def keep_largest_component(mask: Tensor) -> Tensor:
    is_set = (mask[0] > 0.3).cpu().numpy().astype(np.uint8)
    _, components = cv2.connectedComponents(cv2.dilate(is_set, np.ones((3, 3), np.uint8)))
    areas = np.bincount(components.ravel(), weights=is_set.ravel())
    return mask * torch.from_numpy(components == areas.argmax()).to(mask.device)


def frame_mask(mask: Tensor, square: Square) -> Square:
    """Return the square that frames the subject of `mask`, a crop at `square`, like a sprite."""
    is_subject = keep_largest_component(mask) > 0.5
    coverage = is_subject.float().mean().item()
    if coverage == 0:
        return square
    x, y = create_coordinates(SUBJECT_SIZE, mask.device)[0][:, is_subject[0]].mean(1).tolist()
    return Square(
        square.centre_x + x * square.side / 2,
        square.centre_y + y * square.side / 2,
        square.side * coverage**0.5 * SPRITE_SIDE_PER_ROOT_AREA,
    )


def create_cut_out(image: Tensor, mask: Tensor) -> Tensor | None:
    mask = keep_largest_component(mask)
    certainty = (mask**2).sum() / mask.sum().clamp(min=1)
    minimum_coverage, maximum_coverage = SPRITE_COVERAGE_RANGE
    if certainty < MINIMUM_MASK_CERTAINTY or not minimum_coverage < mask.mean() < maximum_coverage:
        return None
    # Edge pixels take the colour of the interior, so that no trace of the background is pasted.
    alpha = ((mask - 0.25) / 0.6).clamp(0, 1)
    interior = blur_images(alpha[None], 0.7)[0] ** 6
    weighted = blur_images(torch.cat([image * interior, interior])[None], 1.1)[0]
    colors = (weighted[:3] / weighted[3:].clamp(min=1e-6)).lerp(image, interior**0.3)
    return quantize_images(torch.cat([colors * alpha, alpha]))


def create_context(pixels: Tensor, square: Square, mask: Tensor) -> Tensor:
    """Return a wider crop around `square`, with `mask`, which covers `square`, aligned to it."""
    context = fit_square(pixels, replace(square, side=square.side * CONTEXT_FACTOR))
    offset = mask.new_tensor(
        [context.centre_x - square.centre_x, context.centre_y - square.centre_y]
    )
    coordinates = create_coordinates(SUBJECT_SIZE, mask.device) * context.side
    coordinates = (coordinates + 2 * offset.view(1, 2, 1, 1)) / square.side
    context_mask = sample_at(mask[None], coordinates, "zeros")[0]
    return quantize_images(torch.cat([crop_square(pixels, context), context_mask]))


def extract_subjects(
    segmenter: Segmenter, photos: list[Photo], device: torch.device
) -> list[Subject]:
    """Find each animal in its whole photo, then zoom in twice to refine the mask."""
    all_pixels = [photo.pixels.to(device) for photo in photos]

    def segment_squares(squares: list[Square]) -> tuple[Tensor, Tensor]:
        images = torch.stack(list(map(crop_square, all_pixels, squares)))
        return images, predict_masks(segmenter, images)

    sizes = [pixels.shape[1:] for pixels in all_pixels]
    squares = [Square(width / 2, height / 2, max(width, height) * 1.2) for height, width in sizes]
    for _ in range(2):
        squares = list(map(frame_mask, segment_squares(squares)[1], squares))
    images, masks = segment_squares(squares)
    masks = (masks + predict_masks(segmenter, images.flip(2, 3)).flip(2, 3)) / 2
    return [
        Subject(
            photo.label,
            photo.group_id,
            create_context(pixels, square, mask),
            create_cut_out(image, mask),
        )
        for photo, pixels, square, image, mask in zip(
            photos, all_pixels, squares, images, masks, strict=True
        )
    ]
