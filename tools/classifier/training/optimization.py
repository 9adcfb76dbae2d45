"""The fine-tuning loop shared by the segmenter and the classifier."""

import logging
from collections.abc import Callable

import torch
from torch import Tensor, nn

LOG_INTERVAL = 50

logger = logging.getLogger(__name__)


def enable_mixed_precision(device: torch.device) -> torch.autocast:
    return torch.autocast(device.type, torch.bfloat16, enabled=device.type == "cuda")


def fine_tune_network(
    network: nn.Module,
    compute_loss: Callable[[], Tensor],
    step_count: int,
    backbone_learning_rate: float,
    head_learning_rate: float,
) -> None:
    """Train `network` in place with a one-cycle schedule, and leave it in evaluation mode."""
    parameters = dict(network.named_parameters())
    backbone = [value for name, value in parameters.items() if name.startswith("backbone.")]
    head = [value for name, value in parameters.items() if not name.startswith("backbone.")]
    optimizer = torch.optim.AdamW([{"params": backbone}, {"params": head}], fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, [backbone_learning_rate, head_learning_rate], step_count, pct_start=0.08
    )
    network.to(memory_format=torch.channels_last).train()
    recent_losses = []
    for step in range(1, step_count + 1):
        loss = compute_loss()
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        optimizer.step()
        schedule.step()
        recent_losses.append(loss.detach())
        if step % LOG_INTERVAL == 0:
            mean_loss = torch.stack(recent_losses).mean().item()
            name = type(network).__name__
            logger.info("%s step %d/%d, loss %.3f", name, step, step_count, mean_loss)
            recent_losses.clear()
    network.eval()
