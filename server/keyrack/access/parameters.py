"""Request parameters that name a property or one of its records."""

from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

PropertyId = Annotated[UUID, Query(alias="propertyId")]
RecordId = Annotated[UUID, Path(alias="id")]
