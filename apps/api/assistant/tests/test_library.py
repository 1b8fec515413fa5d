import pytest

from assistant.library import load_articles, search_articles
from sync.tests.helpers import pull_records

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        ("What is downy mildew?", "downy-mildew"),
        ("When will the oil spots appear?", "incubation"),
        ("Is my last treatment still working?", "protection"),
        ("Why is the risk at this level?", "risk-score"),
        ("Do I need to spray?", "spray-advice"),
        ("What is the best time to spray tomorrow?", "spray-timing"),
        ("I missed a spray. Is it too late?", "curative-sprays"),
        ("How much copper can I apply in a year?", "copper"),
        ("What dose should I use?", "labels-and-records"),
        ("Can I repeat the same FRAC group?", "resistance"),
        ("What should I look for when scouting?", "scouting"),
        ("There is gray mold on the bunches", "botrytis"),
        ("My scan shows stress", "ndvi-and-pri"),
    ],
)
def test_most_relevant_article_is_first(question, expected_id):
    assert search_articles(question)[0].id == expected_id


def test_every_article_is_found_by_its_title():
    articles = load_articles().values()

    assert [article.id for article in articles if article not in search_articles(article.title)] == []


@pytest.mark.parametrize("question", ["Thank you!", "And why?", "'); & | !( :* %s \\"])
def test_question_on_no_topic_has_no_sources(question):
    assert search_articles(question) == []


def test_library_syncs_as_one_record(owner_client):
    [library] = pull_records(owner_client, "articleLibrary")

    assert library["id"] == "current"
    assert len(library["articles"]) == 23
    assert library["articles"][0].keys() == {"id", "title", "topic", "body"}
