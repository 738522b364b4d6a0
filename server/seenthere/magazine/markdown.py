import nh3
from django.utils.safestring import SafeString, mark_safe
from markdown_it import MarkdownIt

# The "js-default" preset escapes raw HTML, and adds tables and strikethrough to CommonMark.
PARSER = MarkdownIt("js-default")
URL_SCHEMES = {"http", "https", "mailto", "tel"}


def render_markdown(markdown: str) -> SafeString:
    return mark_safe(nh3.clean(PARSER.render(markdown), url_schemes=URL_SCHEMES))
