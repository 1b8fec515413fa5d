import pytest

from assistant.library import DISEASE_NAME_PATTERNS, load_articles, search_articles
from epidemiology.diseases import Disease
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


@pytest.mark.parametrize(
    ("question", "expected_ids"),
    [
        ("What is downy mildew?", {"downy-mildew", "secondary-infection"}),
        ("How does powdery mildew spread?", {"powdery-mildew"}),
        ("What is Black-Rot?", {"black-rot"}),
        ("What is bunch rot?", {"botrytis"}),
        ("When does oidium start its primary infection?", {"powdery-mildew"}),
    ],
)
def test_question_that_names_a_disease_cites_no_article_on_another(question, expected_ids):
    assert {article.id for article in search_articles(question)} == expected_ids


@pytest.mark.parametrize(
    ("question", "expected_ids"),
    [
        ("Is it Botrytis or black rot?", {"botrytis", "black-rot"}),
        ("What is mildew?", {"downy-mildew", "powdery-mildew"}),
    ],
)
def test_question_that_fits_two_diseases_cites_both(question, expected_ids):
    assert {article.id for article in search_articles(question)} >= expected_ids


def test_question_that_names_a_disease_still_cites_a_general_article():
    assert load_articles()["resistance"] in search_articles("Can I repeat a FRAC group against Botrytis?")


def test_articles_and_name_patterns_cover_exactly_the_modelled_diseases():
    article_diseases = {disease for article in load_articles().values() for disease in article.diseases}

    assert article_diseases == set(DISEASE_NAME_PATTERNS) == set(Disease)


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
