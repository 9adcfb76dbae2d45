"""Process-wide setup for the training commands."""

import logging

import torch


def initialize_runtime(seed: int) -> torch.device:
    """Configure logging and PyTorch, and return the device to train on."""
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    torch.manual_seed(seed)
    torch.set_flush_denormal(True)
    return torch.device("cuda" if torch.cuda.is_available() else "cpu")
