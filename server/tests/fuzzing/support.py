import os

from hypothesis import HealthCheck, settings, strategies

EXAMPLE_MULTIPLIER = int(os.environ.get("FUZZ_MULTIPLIER", "1"))


def limit_examples(example_count):
    """Return Hypothesis settings that generate the same examples in every run."""
    return settings(
        max_examples=example_count * EXAMPLE_MULTIPLIER,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )


@strategies.composite
def mutate_sample(draw, samples, fragments):
    """Overwrite parts of one of `samples`, which are valid strings or bytes, keeping its length."""
    sample = draw(strategies.sampled_from(samples))
    random = draw(strategies.randoms(use_true_random=True))
    content = sample
    for fragment in draw(strategies.lists(fragments, min_size=1, max_size=4)):
        index = random.randrange(len(sample))
        content = content[:index] + fragment + content[index + len(fragment) :]
    return content[: len(sample)]
