"""Settings that keep the tests apart from the dev server's data."""

from urllib.parse import urlsplit

from dev.local_servers import REDIS_URL

TEST_REDIS_URL = urlsplit(REDIS_URL)._replace(path="/15").geturl()

OPERATOR_SETTINGS = {
    "operator_name": "Esempio Telefonia S.r.l.",
    "operator_address": "Via Esempio 1, 20100 Milano",
    "operator_vat_number": "IT00000000000",
    "operator_email": "assistenza@example.com",
}

TEST_SETTINGS = {
    "redis_url": TEST_REDIS_URL,
    "secret_key": "test-secret-key-0123456789-abcdefghijklmnop",
    "telephony_secret": "test-telephony-secret-0123456789-abcdefghij",
    **OPERATOR_SETTINGS,
}
