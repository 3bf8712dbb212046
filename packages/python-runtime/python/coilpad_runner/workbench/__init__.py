"""Ways to run a job beyond a plain script."""

from ..job import Job


def prepare(job: Job) -> None:
    """Called before each job runs."""
