"""The public page behind an invite link.

It never reads the database, so it reveals neither a production's name nor whether a code exists.
"""

from typing import Annotated

from babel import negotiate_locale
from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from pullsheet.productions.invites import normalize_invite_code
from pullsheet.templating import TRANSLATIONS, render_template

RESPONSE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Robots-Tag": "noindex",
}

router = APIRouter()


@router.get("/join/{code}", include_in_schema=False)
async def get_invite_page(
    code: str, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    invite_code = normalize_invite_code(code)
    page = render_template("invite.html", _select_language(accept_language), code=invite_code)
    return HTMLResponse(page, status_code=200 if invite_code else 404, headers=RESPONSE_HEADERS)


def _select_language(accept_language: str) -> str:
    """Browsers list languages in order of preference, so the quality values are ignored."""
    locales = [entry.partition(";")[0].strip() for entry in accept_language.lower().split(",")]
    return negotiate_locale(locales, TRANSLATIONS, sep="-") or "en"
