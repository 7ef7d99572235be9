"""Renders the mails and the invite page in the languages of the app."""

import tomllib
from importlib.resources import files
from typing import Literal

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

Language = Literal["en", "fr", "de", "es"]

TRANSLATIONS: dict[str, dict[str, str]] = tomllib.loads(
    (files("pullsheet") / "templates" / "translations.toml").read_text(encoding="utf-8")
)

_environment = Environment(
    loader=PackageLoader("pullsheet"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(template_name: str, language: str, **variables: object) -> str:
    return _environment.get_template(template_name).render(
        language=language, text=TRANSLATIONS[language], **variables
    )
