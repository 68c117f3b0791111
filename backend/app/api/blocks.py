from uuid import UUID

from flask import Response

from app import models
from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.core.phone_prefixes import get_prefix_country_name, list_foreign_countries
from app.schemas.blocks import (
    BlockedPrefix,
    BlockedPrefixPage,
    BlockEntry,
    BlockEntryPage,
    CountryList,
    NewBlockedPrefix,
    NewBlockEntry,
)
from app.schemas.collections import CollectionQuery, NumberFilterQuery
from app.services import blocks

blueprint = create_subscriber_blueprint("blocks")


def serialize_prefix(entry: models.BlockedPrefix) -> BlockedPrefix:
    return BlockedPrefix.from_sources(entry, country_name=get_prefix_country_name(entry.prefix))


@blueprint.get("/blocks")
@define_endpoint(BlockEntryPage)
def list_blocks(query: NumberFilterQuery) -> BlockEntryPage:
    """List all blocked numbers, or the entry of `number`, newest first."""
    page = blocks.list_blocks(get_current_profile(), query.to_page_request(), number=query.number)
    return BlockEntryPage.model_validate(page)


@blueprint.post("/blocks")
@define_endpoint(BlockEntry, status=201)
def block_number(json: NewBlockEntry) -> tuple[BlockEntry, int]:
    """Reject every call from a number."""
    entry = blocks.block_number(get_current_profile(), json.number_e164, json.reason)
    return BlockEntry.model_validate(entry), 201


@blueprint.delete("/blocks/<uuid:block_id>")
@define_endpoint()
def unblock_number(block_id: UUID) -> Response:
    """Remove a number from the block list."""
    blocks.unblock_number(get_current_profile(), block_id)
    return create_empty_response()


@blueprint.get("/blocked-prefixes")
@define_endpoint(BlockedPrefixPage)
def list_blocked_prefixes(query: CollectionQuery) -> BlockedPrefixPage:
    """List the blocked prefixes and countries, newest first."""
    page = blocks.list_blocked_prefixes(get_current_profile(), query.to_page_request())
    items = [serialize_prefix(entry) for entry in page.items]
    return BlockedPrefixPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/blocked-prefixes")
@define_endpoint(BlockedPrefix, status=201)
def block_prefix(json: NewBlockedPrefix) -> tuple[BlockedPrefix, int]:
    """Reject the numbers of a prefix, except group members and callers with their own greeting."""
    return serialize_prefix(blocks.block_prefix(get_current_profile(), json.prefix)), 201


@blueprint.delete("/blocked-prefixes/<uuid:prefix_id>")
@define_endpoint()
def unblock_prefix(prefix_id: UUID) -> Response:
    """Remove a blocked prefix."""
    blocks.unblock_prefix(get_current_profile(), prefix_id)
    return create_empty_response()


@blueprint.get("/countries")
@define_endpoint(CountryList)
def list_countries() -> CountryList:
    """List the countries that can be blocked, by Italian name."""
    return CountryList.model_validate({"countries": list_foreign_countries()})
