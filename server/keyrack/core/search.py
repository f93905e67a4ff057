"""Text search that ignores case, accents and word order."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def match_search_words(
    normalized_column: SQLColumnExpression[str], search_text: str
) -> ColumnElement[bool]:
    """Require each word of `search_text` in a column that stores `normalize_text(...)`."""
    words = search_text.replace(",", " ").split()
    return and_(true(), *(normalized_column.like(func.build_like_pattern(word)) for word in words))
