from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from hashmark.core.schemas import ApiModel
from hashmark.users.schemas import UserPublic


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form, which every SMTP server accepts."""
    try:
        validated = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        # The library's message quotes parts of the input.
        raise ValueError("Input should be an e-mail address") from error
    return str(validated.ascii_email).lower()


EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]


class SignInCodeCreate(ApiModel):
    email: EmailAddress


class SessionCreate(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SessionPublic(ApiModel):
    token: str
    user: UserPublic
