"""Kinship labels: shortest path (`paths`), its roles (`roles`), their terms (`labels`)."""

from rowan.domain.kinship.graph import FamilyGraph
from rowan.domain.kinship.labels import (
    ChainLink,
    compute_chain,
    compute_close_labels,
    compute_labels,
)

__all__ = ["ChainLink", "FamilyGraph", "compute_chain", "compute_close_labels", "compute_labels"]
