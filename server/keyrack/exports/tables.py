"""What an export consists of."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, Select

from keyrack.exports.csv_files import Columns

type ResultRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class ExportTable:
    query: Select[*tuple[Any, ...]]
    columns: Columns[ResultRow]
