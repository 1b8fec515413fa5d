import re

from django.core import mail


def read_latest_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def build_wrong_code():
    return "000001" if read_latest_code() == "000000" else "000000"
