from itertools import combinations, product

from hypothesis import given, seed, strategies
from hypothesis import settings as hypothesis_settings

from keyrack.inventory.reassignment.search import MAX_MOVE_COUNT, ReassignmentSearch, Stay

UNITS = range(3)
# Each run is the free nights before a stay, its nights, and whether it is fixed.
RUNS = strategies.tuples(
    strategies.integers(0, 3),
    strategies.integers(1, 4),
    strategies.sampled_from([False, False, False, True]),
)
CALENDARS = strategies.tuples(
    *[strategies.lists(RUNS, min_size=1, max_size=size) for size in (3, 2, 2)]
)


def build_mask(first_night, night_count):
    return (2**night_count - 1) << first_night


def build_search(calendar):
    search = ReassignmentSearch([0 for _ in UNITS], [[] for _ in UNITS])
    for unit, runs in enumerate(calendar):
        next_night = 0
        for gap, night_count, is_fixed in runs:
            nights = build_mask(next_night + gap, night_count)
            next_night += gap + night_count
            if is_fixed:
                search.locked_nights[unit] |= nights
            else:
                search.movable_stays[unit].append(Stay(nights, UNITS))
    return search


def is_valid(search, units_by_stay):
    placements = units_by_stay.items()
    return not any(
        stay.nights & search.locked_nights[unit] for stay, unit in placements
    ) and not any(
        unit == other_unit and stay.nights & other.nights
        for (stay, unit), (other, other_unit) in combinations(placements, 2)
    )


def count_fewest_moves(search, current_units, request):
    """Try every assignment of stays to units."""
    stays = [*current_units, request]
    assignments = (
        dict(zip(stays, units, strict=True)) for units in product(UNITS, repeat=len(stays))
    )
    move_counts = [
        sum(assignment[stay] != unit for stay, unit in current_units.items())
        for assignment in assignments
        if is_valid(search, assignment)
    ]
    return min((count for count in move_counts if count <= MAX_MOVE_COUNT), default=None)


@seed(20270610)
@hypothesis_settings(max_examples=200, deadline=None, database=None)
@given(CALENDARS, strategies.integers(0, 7), strategies.integers(2, 5))
def test_plan_is_valid_and_as_short_as_brute_force(calendar, first_night, night_count):
    search = build_search(calendar)
    current_units = {stay: unit for unit in UNITS for stay in search.movable_stays[unit]}
    request = Stay(build_mask(first_night, night_count), UNITS)

    plan = search.find_plan(request)

    assert (plan and len(plan) - 1) == count_fewest_moves(search, current_units, request)
    assert plan is None or is_valid(search, current_units | plan)
