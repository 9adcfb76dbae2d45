"""Equally sized uint8 images on the training device, with labels and sampling weights."""

from collections import Counter
from dataclasses import dataclass

import torch
from torch import Tensor

from .labels import DATASET_LABELS


@dataclass(frozen=True)
class ImageBank:
    images: Tensor
    label_indices: Tensor
    weights: Tensor

    def sample_images(self, count: int) -> tuple[Tensor, Tensor]:
        """Return `count` float images and their label indices."""
        indices = torch.multinomial(self.weights, count, replacement=True)
        return self.images[indices] / 255, self.label_indices[indices]


def create_bank(images: Tensor, labels: list[str], label_weights: dict[str, float]) -> ImageBank:
    """Sample each label in proportion to `label_weights`, however many images it has."""
    counts = Counter(labels)
    return ImageBank(
        images,
        torch.tensor([DATASET_LABELS.index(label) for label in labels], device=images.device),
        torch.tensor([label_weights[label] / counts[label] for label in labels]).to(images.device),
    )


def merge_banks(*banks_with_shares: tuple[ImageBank, float]) -> ImageBank:
    banks = [bank for bank, _ in banks_with_shares]
    return ImageBank(
        torch.cat([bank.images for bank in banks]),
        torch.cat([bank.label_indices for bank in banks]),
        torch.cat([bank.weights * share / bank.weights.sum() for bank, share in banks_with_shares]),
    )


def quantize_images(images: Tensor) -> Tensor:
    return (images.clamp(0, 1) * 255).round().to(torch.uint8)
