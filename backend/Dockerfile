FROM python:3.11-slim-bookworm AS base
WORKDIR /srv/rispondo


FROM base AS dependencies
# sippy is published as source only.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends build-essential \
    && pip install --no-cache-dir poetry==2.5.4
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction


FROM base
# A new named volume takes its owner from the directory that it is mounted on.
RUN useradd --uid 10001 --user-group --create-home rispondo \
    && install --directory --owner rispondo --group rispondo --mode 700 \
        /var/lib/rispondo/audio /var/lib/rispondo/spool
COPY --from=dependencies /srv/rispondo/.venv .venv
COPY . .
ENV PATH=/srv/rispondo/.venv/bin:$PATH PORT=8000
USER 10001
EXPOSE 8000
CMD ["gunicorn", "app.wsgi:app"]
