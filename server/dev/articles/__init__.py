"""Sample education articles. The first line of each Markdown file is its title."""

from pathlib import Path

ARTICLE_DIRECTORY = Path(__file__).parent
ARTICLE_NAMES = sorted(path.stem for path in ARTICLE_DIRECTORY.glob("*.md"))


def read_article(name: str) -> dict[str, str]:
    heading, body = (ARTICLE_DIRECTORY / f"{name}.md").read_text("utf-8").split("\n", 1)
    return {"title": heading.removeprefix("# "), "body": body.strip()}
