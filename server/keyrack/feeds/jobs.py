from datetime import timedelta

from keyrack.core.scheduler import Job
from keyrack.feeds.scheduling import poll_due_feeds

JOBS = [Job(poll_due_feeds, timedelta(seconds=15))]
