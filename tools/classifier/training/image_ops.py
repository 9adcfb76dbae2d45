"""Batched image operations. Images are float tensors of shape (N, C, H, W) from 0 to 1."""

import math

import torch
from torch import Tensor
from torch.nn import functional

SCENE_SIZE = 128
"""The side of the images that the networks train on. The exported model scales its input to it."""
SUBJECT_SIZE = 160
"""The side of stored sprites and photo crops."""


def sample_uniform(images: Tensor, low: float, high: float, channel_count: int = 1) -> Tensor:
    """Return one value for each image, shaped to broadcast over `images`."""
    return images.new_empty(len(images), channel_count, 1, 1).uniform_(low, high)


def sample_log_uniform(images: Tensor, low: float, high: float) -> Tensor:
    return sample_uniform(images, math.log(low), math.log(high)).exp()


def sample_flags(images: Tensor, probability: float) -> Tensor:
    return (sample_uniform(images, 0, 1) < probability).float()


def sample_smooth_noise(images: Tensor, cell_count: int, channel_count: int = 1) -> Tensor:
    cells = images.new_empty(len(images), channel_count, cell_count, cell_count).normal_()
    return functional.interpolate(cells, images.shape[-2:], mode="bilinear", align_corners=True)


def resize_images(images: Tensor, size: int) -> Tensor:
    return functional.interpolate(images, (size, size), mode="bilinear", antialias=True)


def blur_images(
    images: Tensor, sigma: Tensor | float, vertical_factor: Tensor | float = 1
) -> Tensor:
    """Apply a Gaussian blur to square images, with either one `sigma` or one for each image."""
    positions = torch.arange(images.shape[-1], device=images.device)
    squared_distances = (positions - positions[:, None]) ** 2

    def create_filter(deviation: Tensor) -> Tensor:
        return (-0.5 * squared_distances / deviation**2).clamp(min=-30).softmax(-1)

    sigmas = images.new_ones(len(images), 1, 1, 1) * sigma
    return create_filter(sigmas * vertical_factor) @ images @ create_filter(sigmas).mT


def create_coordinates(size: int, device: torch.device) -> Tensor:
    """Return the x and y of pixel centres from -1 to 1, with shape (1, 2, size, size)."""
    axis = (torch.arange(size, device=device) + 0.5) * 2 / size - 1
    return torch.stack(torch.meshgrid(axis, axis, indexing="xy"))[None]


def rotate_randomly(coordinates: Tensor) -> Tensor:
    """Rotate the coordinates of each image about the origin, and mirror half of them."""
    angle = sample_uniform(coordinates, 0, math.tau)
    x, y = coordinates.chunk(2, dim=1)
    x = x * (sample_flags(coordinates, 0.5) * 2 - 1)
    return torch.cat([x * angle.cos() - y * angle.sin(), x * angle.sin() + y * angle.cos()], 1)


def sample_at(images: Tensor, coordinates: Tensor, padding_mode: str) -> Tensor:
    grid = coordinates.permute(0, 2, 3, 1)
    return functional.grid_sample(images, grid, padding_mode=padding_mode, align_corners=False)
