"""Imitates a handheld phone camera: uneven light, defocus, noise, sharpening and JPEG."""

import math

import torch
from torch import Tensor

from .image_ops import (
    SCENE_SIZE,
    blur_images,
    resize_images,
    sample_flags,
    sample_log_uniform,
    sample_smooth_noise,
    sample_uniform,
)

JPEG_BLOCK_SIZE = 8


def jitter_colors(images: Tensor, strength: float) -> Tensor:
    """Vary exposure, white balance, gamma and saturation. Black stays black."""
    exposure = sample_uniform(images, -0.5, 0.3) + sample_uniform(images, -0.09, 0.09, 3)
    gamma = (sample_uniform(images, -0.3, 0.35) * strength).exp()
    images = images.clamp(0, 1) ** gamma * (exposure * strength).exp()
    grey = images.mean(1, keepdim=True)
    saturation = 1 + sample_uniform(images, -0.45, 0.3) * strength
    return (grey + (images - grey) * saturation).clamp(0, 1)


def compress_as_jpeg(images: Tensor) -> Tensor:
    """Quantize the block DCT of luma and blur chroma. The side must be a multiple of 8."""
    indices = torch.arange(JPEG_BLOCK_SIZE, device=images.device)
    basis = torch.cos((indices + 0.5) * indices[:, None] * math.pi / JPEG_BLOCK_SIZE)
    basis = basis / basis.norm(dim=1, keepdim=True)
    block_count = images.shape[-1] // JPEG_BLOCK_SIZE
    transform = torch.kron(torch.eye(block_count, device=images.device), basis)
    steps = (1 + 0.6 * (indices + indices[:, None])).repeat(block_count, block_count)
    steps = steps * sample_log_uniform(images, 0.003, 0.04)

    luma = images.mean(1, keepdim=True)
    chroma = blur_images(images - luma, sample_uniform(images, 0.2, 1.2))
    coefficients = (transform @ luma @ transform.T / steps).round() * steps
    return transform.T @ coefficients @ transform + chroma


def degrade_images(images: Tensor, resolution: int) -> Tensor:
    """Photograph `images` at `resolution` pixels and scale the result back to SCENE_SIZE."""
    images = resize_images(images, resolution)
    shading = sample_smooth_noise(images, 4) * sample_uniform(images, 0, 0.2)
    images = jitter_colors(images * shading.exp(), strength=1)
    haze = sample_uniform(images, 0, 0.22) * sample_flags(images, 0.3)
    images = images.lerp(images.mean((2, 3), keepdim=True), haze)
    images = images.lerp(images.mean(1, keepdim=True), sample_flags(images, 0.02))

    defocus = sample_log_uniform(images, 0.25, 0.5 + resolution / 150)
    images = blur_images(images, defocus, sample_log_uniform(images, 0.6, 1.6))
    images = images + torch.randn_like(images) * sample_log_uniform(images, 0.002, 0.03)
    detail = images - blur_images(images, sample_uniform(images, 0.7, 2))
    images = images + detail * sample_uniform(images, 0, 1.5) * sample_flags(images, 0.5)
    return resize_images(compress_as_jpeg(images.clamp(0, 1)), SCENE_SIZE).clamp(0, 1)
