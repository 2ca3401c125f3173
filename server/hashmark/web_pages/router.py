"""The pages that people open in a browser. None reads the database."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from hashmark.core.templates import create_template_environment
from hashmark.pools.invite_codes import CODE_ALPHABET, CODE_LENGTH, normalize_invite_code

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(include_in_schema=False)
static_files = StaticFiles(packages=[("hashmark.web_pages", "static")])
templates = create_template_environment("hashmark.web_pages")


def render_page(name: str, *, status: HTTPStatus = HTTPStatus.OK, **context: str) -> HTMLResponse:
    return HTMLResponse(templates.get_template(name).render(context), status, SECURITY_HEADERS)


@router.get("/join/{code}")
async def show_invite_page(code: str) -> HTMLResponse:
    """Checks only the form of `code`, so that the page cannot be used to find pools."""
    invite_code = normalize_invite_code(code)
    if len(invite_code) != CODE_LENGTH or not set(invite_code).issubset(CODE_ALPHABET):
        return render_page("invalid_invite.html", status=HTTPStatus.NOT_FOUND)
    return render_page("invite.html", invite_code=invite_code)


@router.get("/delete-account")
async def show_deletion_page() -> HTMLResponse:
    return render_page("delete_account.html")


@router.get("/privacy")
async def show_privacy_page() -> HTMLResponse:
    return render_page("privacy.html")
