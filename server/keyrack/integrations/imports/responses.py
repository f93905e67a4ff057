"""Describes an ImportPlan, as a preview or as the result of an import."""

from dataclasses import asdict, fields

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from keyrack.integrations.imports.channels import list_new_channel_names
from keyrack.integrations.imports.limits import MAX_LISTED_ROW_COUNT
from keyrack.integrations.imports.planning import ImportPlan
from keyrack.integrations.imports.reading.parsing import ParsedFile
from keyrack.integrations.imports.rows import ImportRow, Problem
from keyrack.integrations.imports.schemas import (
    Difference,
    ImportPreview,
    ImportResult,
    PreviewRow,
    RowChange,
    RowProblem,
)

DERIVED_FIELDS = {"unit_name", "errors", "warnings", "change", "splits_stay"}
COPIED_FIELDS = {field.name for field in fields(PreviewRow)} - DERIVED_FIELDS


def describe_problems(problems: tuple[Problem, ...]) -> list[RowProblem]:
    return [RowProblem(**asdict(problem), message=problem.message) for problem in problems]


def describe_change(plan: ImportPlan, row: ImportRow) -> RowChange | None:
    if row.match is None or not row.match.file_values:
        return None
    stored, units = row.match.stored, plan.listing_map.units
    differences = []
    for name, value in row.match.file_values.items():
        if name == "unit_id":
            # The allocator can assign any unit of the row's listing.
            unit_id = value if row.unit_id == stored.unit_id else row.get_unit_id()
            differences.append(
                Difference("unitName", units[stored.unit_id].name, units[unit_id].name)
            )
        else:
            stored_value, file_value = to_jsonable_python([getattr(stored, name), value])
            differences.append(Difference(to_camel(name), stored_value, file_value))
    return RowChange(
        reservation_id=stored.id,
        reference=stored.reference,
        version=stored.version,
        is_certain=row.match.is_certain,
        needs_decision=row.match.needs_decision,
        differences=differences,
    )


def build_preview_row(plan: ImportPlan, row: ImportRow) -> PreviewRow:
    return PreviewRow(
        **{name: getattr(row, name) for name in COPIED_FIELDS},
        unit_name=plan.listing_map.units[row.unit_id].name if row.unit_id else None,
        errors=describe_problems(row.errors),
        warnings=describe_problems(row.warnings),
        change=describe_change(plan, row),
        splits_stay=row.merged_reservation is not None,
    )


def list_error_rows(plan: ImportPlan) -> list[ImportRow]:
    return [row for row in plan.rows if row.errors][:MAX_LISTED_ROW_COUNT]


def build_preview(parsed_file: ParsedFile, plan: ImportPlan) -> ImportPreview:
    # MAX_LISTED_ROW_COUNT drops the rows with `needs_decision` or `warnings` last.
    other_rows = sorted(
        (row for row in plan.rows if not row.errors),
        key=lambda row: (not (row.match and row.match.needs_decision), not row.warnings),
    )
    listed_rows = {*list_error_rows(plan), *other_rows[:MAX_LISTED_ROW_COUNT]}
    return ImportPreview(
        **plan.count_outcomes().model_dump(),
        layout=parsed_file.layout,
        sheet_names=parsed_file.sheet_names,
        sheet_index=parsed_file.sheet_index,
        columns=parsed_file.columns,
        date_ambiguity=parsed_file.date_ambiguity,
        amount_ambiguity=parsed_file.amount_ambiguity,
        status_names=parsed_file.status_names,
        listings=plan.listing_map.listings,
        new_channel_names=list_new_channel_names(plan.rows),
        rows=[build_preview_row(plan, row) for row in plan.rows if row in listed_rows],
        unlisted_row_count=len(plan.rows) - len(listed_rows),
    )


def build_result(plan: ImportPlan) -> ImportResult:
    error_rows = [build_preview_row(plan, row) for row in list_error_rows(plan)]
    return ImportResult(**plan.count_outcomes().model_dump(), error_rows=error_rows)
