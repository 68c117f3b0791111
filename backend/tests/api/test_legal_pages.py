import pytest

PAGE_PATHS = ["/legal/terms", "/legal/privacy", "/legal/delete-account"]


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_is_public_italian_html(client, path):
    response = client.get(path)

    assert (response.status_code, response.mimetype) == (200, "text/html")
    assert '<html lang="it">' in response.text


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_identifies_the_operator(client, settings, path):
    html = client.get(path).text

    assert settings.operator_name in html
    assert settings.operator_address in html
    assert settings.operator_vat_number in html
    assert f"mailto:{settings.operator_email}" in html


@pytest.mark.settings(operator_name="Rossi & <Figli>")
def test_operator_details_are_escaped(client):
    assert "Rossi &amp; &lt;Figli&gt;" in client.get("/legal/terms").text


def test_deletion_page_gives_the_deactivation_code(client):
    assert "##004#" in client.get("/legal/delete-account").text
