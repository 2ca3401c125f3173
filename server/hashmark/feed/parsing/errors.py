from hashmark.core.errors import InvalidInputError


def build_unreadable_file_error(detail: str) -> InvalidInputError:
    return InvalidInputError(
        "unreadable_file", "That file can't be read. Save it as CSV or XLSX and try again.", detail
    )
