"""Reads a dataset directory: manifest.csv and the images that it lists."""

import csv
import random
import re
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from PIL import Image, ImageOps
from torch import Tensor

from .labels import DATASET_LABELS, GENERA, NOT_A_TICK

OPEN_LICENCE_PATTERN = re.compile(r"(CC0|CC BY(-SA)? \d|public domain)")
SURFACE_SPECIES = frozenset(
    ["clothing", "fabric", "fur", "household object", "leaves", "skin", "skin lesion or mole"]
)
"""Values of the `species` column that mark a not_a_tick photo as showing no animal."""
MINIMUM_GROUP_COUNT = 12
MAXIMUM_PHOTO_SIDE = 1024


@dataclass(frozen=True)
class Photo:
    pixels: Tensor
    """uint8 RGB, channels first."""
    label: str
    group_id: str
    is_surface: bool


def read_pixels(path: Path) -> Tensor:
    with Image.open(path) as file:
        image = ImageOps.exif_transpose(file).convert("RGB")
    image.thumbnail((MAXIMUM_PHOTO_SIDE, MAXIMUM_PHOTO_SIDE))
    return torch.from_numpy(np.array(image)).permute(2, 0, 1)


def read_photos(dataset_directory: Path, open_licences_only: bool) -> list[Photo]:
    with (dataset_directory / "manifest.csv").open(encoding="utf-8", newline="") as manifest:
        rows = list(csv.DictReader(manifest))
    if unknown_labels := {row["label"] for row in rows} - set(DATASET_LABELS):
        raise ValueError(f"manifest.csv has labels {unknown_labels}; expected {DATASET_LABELS}")
    return [
        Photo(
            pixels=read_pixels(dataset_directory / row["path"]),
            label=row["label"],
            group_id=row["group_id"],
            is_surface=row["label"] == NOT_A_TICK and row["species"] in SURFACE_SPECIES,
        )
        for row in rows
        if not open_licences_only or OPEN_LICENCE_PATTERN.match(row["licence"])
    ]


def find_scarce_genera(photos: list[Photo]) -> list[str]:
    """Return the genera with fewer than MINIMUM_GROUP_COUNT distinct specimens."""
    group_counts = Counter(label for label, _ in {(p.label, p.group_id) for p in photos})
    return [genus for genus in GENERA if group_counts[genus] < MINIMUM_GROUP_COUNT]


def split_by_group(
    photos: list[Photo], held_out_fraction: float, seed: int
) -> tuple[list[Photo], list[Photo]]:
    """Return training and held-out photos, stratified by label, with no group in both."""
    generator = random.Random(seed)
    held_out_groups: set[str] = set()
    for label in DATASET_LABELS:
        groups = sorted({photo.group_id for photo in photos if photo.label == label})
        held_out_groups.update(generator.sample(groups, int(len(groups) * held_out_fraction)))
    return (
        [photo for photo in photos if photo.group_id not in held_out_groups],
        [photo for photo in photos if photo.group_id in held_out_groups],
    )
