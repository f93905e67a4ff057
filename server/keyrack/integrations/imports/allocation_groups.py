"""Allocates rows in groups, each of which is stored whole or not at all.

A group is the rooms of one file row, joined with the other parts of a merged reservation.
"""

from collections.abc import Iterable
from itertools import chain

from keyrack.integrations.imports.allocation import UnitAllocator
from keyrack.integrations.imports.rows import ImportRow, Problem, filter_rows
from keyrack.integrations.imports.schemas import RowOutcome

type Group = list[ImportRow]


def build_groups(rows: list[ImportRow], merged_rows: list[list[ImportRow]]) -> list[Group]:
    """Return the groups in the order of their first rows."""
    groups: dict[int, Group] = {}
    for row in rows:
        groups.setdefault(row.row_number, []).append(row)
    for parts in merged_rows:
        joined_group = list(dict.fromkeys(row for part in parts for row in groups[part.row_number]))
        groups |= {row.row_number: joined_group for row in joined_group}
    return list({group[0]: group for group in groups.values()}.values())


def list_written_rows(rows: list[ImportRow]) -> list[ImportRow]:
    """UPDATE rows come first, because they can free nights."""
    return filter_rows(rows, RowOutcome.UPDATE) + filter_rows(rows, RowOutcome.CREATE)


def allocate_groups(groups: list[Group], allocator: UnitAllocator) -> list[ImportRow]:
    """Return the UPDATE rows in an order in which each finds its nights free."""
    propagate_outcomes(groups)
    update_groups, create_groups = [], []
    for group in groups:
        if filter_rows(group, RowOutcome.UPDATE):
            update_groups.append(group)
        elif filter_rows(group, RowOutcome.CREATE):
            create_groups.append(group)

    updated_rows = []
    # An update can need the nights that a later one frees, so failed groups are tried again.
    while True:
        failed_groups = []
        for group in update_groups:
            if allocator.allocate_group(list_written_rows(group)):
                failed_groups.append(group)
            else:
                updated_rows += filter_rows(group, RowOutcome.UPDATE)
        if len(failed_groups) == len(update_groups):
            break
        update_groups = failed_groups[::-1]
    allocate_or_reject([*failed_groups, *create_groups], allocator)
    for row in chain.from_iterable(groups):
        allocator.finish_row(row)
    return updated_rows


def allocate_or_reject(groups: Iterable[Group], allocator: UnitAllocator) -> None:
    for group in groups:
        if failure := allocator.allocate_group(list_written_rows(group)):
            row, problem = failure
            row.add_error(problem)
            propagate_outcome(group)


def propagate_outcomes(groups: Iterable[Group]) -> None:
    for group in groups:
        if len(group) > 1:
            propagate_outcome(group)


def propagate_outcome(group: Group) -> None:
    """Write no row of `group` if one has an error or awaits a decision."""
    failed_rows = filter_rows(group, RowOutcome.ERROR)
    undecided_rows = filter_rows(group, RowOutcome.CHANGED)
    for row in list_written_rows(group):
        if failed_rows:
            number = failed_rows[0].row_number
            other_row_number = None if number == row.row_number else number
            row.add_error(Problem("related_row_failed", other_row_number=other_row_number))
        elif undecided_rows:
            row.outcome = RowOutcome.CHANGED
            if row.match:
                row.match.imported_values = None
