from dataclasses import asdict, fields
from typing import BinaryIO

from fastapi.concurrency import run_in_threadpool

from keyrack.accounts.access.scope import PropertyScope, change_property
from keyrack.integrations.imports.channels import list_new_channel_names
from keyrack.integrations.imports.limits import MAX_LISTED_ROW_COUNT
from keyrack.integrations.imports.planning import ImportPlan, plan_import
from keyrack.integrations.imports.reading.parsing import ParsedFile, parse_file
from keyrack.integrations.imports.reading.row_parser import CHANNEL_NAMES_BY_LAYOUT
from keyrack.integrations.imports.rows import ImportRow, Problem
from keyrack.integrations.imports.schemas import (
    ImportOptions,
    ImportPreview,
    ImportResult,
    PreviewRow,
    RowProblem,
)
from keyrack.integrations.imports.writing import write_plan
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.notifications import NotificationKind

COPIED_FIELDS = {field.name for field in fields(PreviewRow)} - {"unit_name", "errors", "warnings"}


async def parse_upload(scope: PropertyScope, file: BinaryIO, options: ImportOptions) -> ParsedFile:
    file.seek(0)
    return await run_in_threadpool(parse_file, file, options, scope.property, scope.get_today())


async def preview_import(
    scope: PropertyScope, file: BinaryIO, options: ImportOptions
) -> ImportPreview:
    parsed_file = await parse_upload(scope, file, options)
    plan = await plan_import(scope, parsed_file.rows, options)
    return await run_in_threadpool(build_preview, parsed_file, plan)


def describe_problems(problems: tuple[Problem, ...]) -> list[RowProblem]:
    return [RowProblem(**asdict(problem), message=problem.message) for problem in problems]


def build_preview_row(plan: ImportPlan, row: ImportRow) -> PreviewRow:
    return PreviewRow(
        **{name: getattr(row, name) for name in COPIED_FIELDS},
        unit_name=plan.listing_map.units[row.unit_id].name if row.unit_id else None,
        errors=describe_problems(row.errors),
        warnings=describe_problems(row.warnings),
    )


def list_error_rows(plan: ImportPlan) -> list[ImportRow]:
    return [row for row in plan.rows if row.errors][:MAX_LISTED_ROW_COUNT]


def build_preview(parsed_file: ParsedFile, plan: ImportPlan) -> ImportPreview:
    # Rows with `warnings` come first, so that MAX_LISTED_ROW_COUNT drops them last.
    other_rows = sorted(
        (row for row in plan.rows if not row.errors), key=lambda row: not row.warnings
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
        listings=plan.listing_map.listings,
        new_channel_names=list_new_channel_names(plan.rows),
        rows=[build_preview_row(plan, row) for row in plan.rows if row in listed_rows],
        unlisted_row_count=len(plan.rows) - len(listed_rows),
    )


async def import_file(
    scope: PropertyScope, file: BinaryIO, file_name: str, options: ImportOptions
) -> ImportResult:
    """Store every row that has no error. Parsing can take seconds, so it precedes the lock."""
    parsed_file = await parse_upload(scope, file, options)
    parsed_settings = (scope.property.currency, scope.property.time_zone)
    async with change_property(scope) as locked_scope:
        if (locked_scope.property.currency, locked_scope.property.time_zone) != parsed_settings:
            parsed_file = await parse_upload(locked_scope, file, options)
        plan = await plan_import(locked_scope, parsed_file.rows, options)
        await write_plan(locked_scope, plan)

    counts = plan.count_outcomes()
    if saved_count := counts.create_count + counts.update_count:
        source_name = CHANNEL_NAMES_BY_LAYOUT.get(parsed_file.layout, file_name)
        await notify_members(
            scope,
            NotificationKind.IMPORT_SUMMARY,
            {"count": saved_count, "sourceName": source_name},
        )
    error_rows = [build_preview_row(plan, row) for row in list_error_rows(plan)]
    return ImportResult(**counts.model_dump(), error_rows=error_rows)
