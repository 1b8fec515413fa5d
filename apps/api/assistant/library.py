"""The reference articles in articles/, and their retrieval with PostgreSQL's full-text search."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from django.db import connection

from epidemiology.diseases import Disease

ARTICLE_DIRECTORY = Path(__file__).with_name("articles")
MAX_SOURCE_COUNT = 3
MIN_RELATIVE_RANK = 0.55
# "Mildew" and "rot" alone each fit two diseases.
DISEASE_NAME_PATTERNS = {
    Disease.DOWNY_MILDEW: r"downy|plasmopara|peronospora",
    Disease.POWDERY_MILDEW: r"powdery|erysiphe|uncinula|o[iï]dium",
    Disease.BOTRYTIS: r"botrytis|bunch\W+rot|gr[ae]y\W+(mou?ld|rot)",
    Disease.BLACK_ROT: r"black\W+rot|guignardia|phyllosticta",
}

# Ranks by TF-IDF over PostgreSQL's lexemes, because ts_rank has no document frequency and most articles
# mention "mildew" and "spray". An article must match in its title or keywords (weight A).
# The library is small enough to be parsed per query, so no table has to follow the files.
_SEARCH_QUERY = """
    WITH matches AS (
        SELECT
            article.id,
            'A' = ANY(term.weights) AS is_keyword,
            cardinality(term.positions) AS term_frequency,
            count(*) OVER (PARTITION BY term.lexeme) AS document_frequency
        FROM
            unnest(%(ids)s::text[], %(keywords)s::text[], %(bodies)s::text[]) AS article(id, keywords, body),
            unnest(
                setweight(to_tsvector('english', article.keywords), 'A')
                || to_tsvector('english', article.body)
            ) AS term
        WHERE term.lexeme = ANY(tsvector_to_array(to_tsvector('english', %(question)s)))
    )
    SELECT
        id,
        sum(
            (2 * is_keyword::int + ln(1 + term_frequency))
            * ln(1 + %(article_count)s::float / document_frequency)
        ) AS rank
    FROM matches
    WHERE id <> ALL(%(excluded_ids)s::text[])
    GROUP BY id
    HAVING bool_or(is_keyword)
    ORDER BY rank DESC, id
    LIMIT %(limit)s
"""


@dataclass(frozen=True)
class Article:
    id: str
    title: str
    topic: str
    keywords: str
    body: str  # Markdown.
    # The `Disease` values to which the article is limited; empty if it applies to any.
    diseases: Sequence[str] = ()


@cache
def load_articles() -> dict[str, Article]:
    """Return the articles by id. A file holds TOML front matter between `+++` lines, then the body."""
    articles = {}
    for path in sorted(ARTICLE_DIRECTORY.glob("*.md")):
        _, front_matter, body = path.read_text(encoding="utf-8").split("+++\n", maxsplit=2)
        articles[path.stem] = Article(id=path.stem, body=body.strip(), **tomllib.loads(front_matter))
    return articles


def search_articles(question_text: str) -> list[Article]:
    """Return up to MAX_SOURCE_COUNT articles, the most relevant first."""
    articles = load_articles()
    parameters: dict[str, Any] = {
        "ids": list(articles),
        "keywords": [f"{article.title} {article.keywords}" for article in articles.values()],
        "bodies": [article.body for article in articles.values()],
        "article_count": len(articles),
        "question": question_text,
        "excluded_ids": _list_other_disease_article_ids(question_text),
        "limit": MAX_SOURCE_COUNT,
    }
    with connection.cursor() as cursor:
        cursor.execute(_SEARCH_QUERY, parameters)
        ranks: dict[str, float] = dict(cursor.fetchall())
    min_rank = MIN_RELATIVE_RANK * max(ranks.values(), default=0)
    return [articles[article_id] for article_id, rank in ranks.items() if rank >= min_rank]


def _list_other_disease_article_ids(question_text: str) -> list[str]:
    """Return the articles limited to diseases other than those in `question_text`, if it names any."""
    named_diseases = {
        disease
        for disease, pattern in DISEASE_NAME_PATTERNS.items()
        if re.search(rf"\b({pattern})\b", question_text, re.IGNORECASE)
    }
    if not named_diseases:
        return []
    articles = load_articles().values()
    return [
        article.id for article in articles if article.diseases and named_diseases.isdisjoint(article.diseases)
    ]
