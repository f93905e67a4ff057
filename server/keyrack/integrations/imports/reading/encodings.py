"""Decodes a text file. An encoding is never guessed: it is Unicode, or the owner's choice."""

import re
from contextlib import suppress
from itertools import islice

import webencodings

from keyrack.integrations.imports.errors import UnknownEncodingError, UnreadableFileError
from keyrack.integrations.imports.schemas import TextEncoding

# The range includes the trailing bytes of the multi-byte encodings.
WORD = re.compile(rb"[@-\xff]+")
MAX_INSPECTED_WORD_COUNT = 20_000
MIN_EXAMPLE_WORD_COUNT = 2
MAX_EXAMPLE_LENGTH = 120


def decode_bytes(content: bytes, encoding: TextEncoding) -> str:
    """A byte order mark in `content` overrides `encoding`."""
    text, _ = webencodings.decode(content, encoding, errors="strict")
    return text


def decode_file(content: bytes, encoding: TextEncoding) -> str:
    try:
        text = decode_bytes(content, encoding)
    except UnicodeDecodeError:
        if b"\0" not in content and (readings := build_readings(content)):
            message = f"file is not {encoding}; set options.encoding to a key of readings."
            raise UnknownEncodingError(message, readings=readings) from None
        raise UnreadableFileError("file is neither a workbook nor text.") from None
    if "\0" in text:
        raise UnreadableFileError("file is not a workbook, and has a null character.")
    return text


def build_readings(content: bytes) -> dict[TextEncoding, str]:
    """Decode a few words of `content` with each valid encoding that gives another text."""
    all_words = (match[0] for match in WORD.finditer(content) if not match[0].isascii())
    distinct_words = dict.fromkeys(islice(all_words, MAX_INSPECTED_WORD_COUNT))
    # Likely names come first: not lower case, longer than a currency sign, and below the header.
    words = list(reversed(distinct_words))
    words.sort(key=lambda word: word[:1].islower() or len(word) < 3)

    encodings_by_words: dict[tuple[str, ...], TextEncoding] = {}
    for encoding in TextEncoding:
        with suppress(UnicodeDecodeError):
            decode_bytes(content, encoding)
            decoded_words = tuple(decode_bytes(word, encoding) for word in words)
            encodings_by_words.setdefault(decoded_words, encoding)
    indexes = select_example_indexes(list(encodings_by_words))
    return {
        encoding: ", ".join(decoded_words[index] for index in indexes)[:MAX_EXAMPLE_LENGTH]
        for decoded_words, encoding in encodings_by_words.items()
    }


def select_example_indexes(readings: list[tuple[str, ...]]) -> list[int]:
    """Select the first words, and each later one that distinguishes more of `readings`."""

    def count_examples(indexes: list[int]) -> int:
        return len({tuple(words[index] for index in indexes) for words in readings})

    indexes: list[int] = []
    for index in range(min(map(len, readings), default=0)):
        is_distinguishing = count_examples([*indexes, index]) > count_examples(indexes)
        if index < MIN_EXAMPLE_WORD_COUNT or is_distinguishing:
            indexes.append(index)
    return indexes
