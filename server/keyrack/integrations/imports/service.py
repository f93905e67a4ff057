import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from keyrack.accounts.access.scope import PropertyScope, change_property
from keyrack.core.threads import run_in_thread
from keyrack.integrations.imports.planning import plan_import
from keyrack.integrations.imports.reading.parsing import ParsedFile, parse_file
from keyrack.integrations.imports.reading.row_parser import CHANNEL_NAMES_BY_LAYOUT
from keyrack.integrations.imports.responses import build_preview, build_result
from keyrack.integrations.imports.schemas import ImportOptions, ImportPreview, ImportResult
from keyrack.integrations.imports.status_names import load_mapped_statuses, store_mapped_statuses
from keyrack.integrations.imports.writing import write_plan
from keyrack.messaging.notifications.sending import notify_members
from keyrack.models.notifications import NotificationKind

# One thread, because converting a workbook takes up to 384 MB.
PARSING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="import")


async def parse_upload(scope: PropertyScope, file: BinaryIO, options: ImportOptions) -> ParsedFile:
    file.seek(0)
    mapped_statuses = await load_mapped_statuses(scope, options)
    return await asyncio.get_running_loop().run_in_executor(
        PARSING_EXECUTOR,
        parse_file,
        file,
        options,
        mapped_statuses,
        scope.property,
        scope.get_today(),
    )


async def preview_import(
    scope: PropertyScope, file: BinaryIO, options: ImportOptions
) -> ImportPreview:
    parsed_file = await parse_upload(scope, file, options)
    plan = await plan_import(scope, parsed_file.rows, options)
    return await run_in_thread(build_preview, parsed_file, plan)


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
        await store_mapped_statuses(locked_scope, parsed_file.status_names)

    result = build_result(plan)
    if saved_count := result.create_count + result.update_count:
        source_name = CHANNEL_NAMES_BY_LAYOUT.get(parsed_file.layout, file_name)
        await notify_members(
            scope,
            NotificationKind.IMPORT_SUMMARY,
            {"count": saved_count, "sourceName": source_name},
        )
    return result
