from uuid import UUID

from flask import Response

from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.collections import CollectionQuery, NumberFilterQuery
from app.schemas.groups import (
    AddedGroupMembers,
    Group,
    GroupMemberPage,
    GroupName,
    GroupPage,
    NewGroupMembers,
)
from app.services import group_members, groups

blueprint = create_subscriber_blueprint("groups")


def serialize_group(entry: groups.GroupEntry) -> Group:
    return Group.from_sources(entry, entry.group)


@blueprint.get("/groups")
@define_endpoint(GroupPage)
def list_groups(query: NumberFilterQuery) -> GroupPage:
    """List all groups, or those that contain `number`, newest first."""
    page = groups.list_groups(get_current_profile(), query.to_page_request(), number=query.number)
    items = [serialize_group(entry) for entry in page.items]
    return GroupPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/groups")
@define_endpoint(Group, status=201)
def create_group(json: GroupName) -> tuple[Group, int]:
    """Create a group. Names are unique, ignoring case."""
    return serialize_group(groups.create_group(get_current_profile(), json.name)), 201


@blueprint.patch("/groups/<uuid:group_id>")
@define_endpoint(Group)
def rename_group(group_id: UUID, json: GroupName) -> Group:
    """Rename a group."""
    return serialize_group(groups.rename_group(get_current_profile(), group_id, json.name))


@blueprint.delete("/groups/<uuid:group_id>")
@define_endpoint()
def delete_group(group_id: UUID) -> Response:
    """Delete a group with its members and its greeting."""
    groups.delete_group(get_current_profile(), group_id)
    return create_empty_response()


@blueprint.get("/groups/<uuid:group_id>/members")
@define_endpoint(GroupMemberPage)
def list_group_members(group_id: UUID, query: CollectionQuery) -> GroupMemberPage:
    """List a group's members, newest first. Those added together keep their order."""
    page = group_members.list_members(get_current_profile(), group_id, query.to_page_request())
    return GroupMemberPage.model_validate(page)


@blueprint.post("/groups/<uuid:group_id>/members")
@define_endpoint(AddedGroupMembers, status=201)
def add_group_members(group_id: UUID, json: NewGroupMembers) -> tuple[AddedGroupMembers, int]:
    """Add numbers, skipping duplicates. Refused if one is invalid or all are duplicates."""
    members = [group_members.NewMember(member.number_e164, member.label) for member in json.members]
    result = group_members.add_members(get_current_profile(), group_id, members)
    return AddedGroupMembers.model_validate(result), 201


@blueprint.delete("/groups/<uuid:group_id>/members/<uuid:member_id>")
@define_endpoint()
def remove_group_member(group_id: UUID, member_id: UUID) -> Response:
    """Remove a number from a group."""
    group_members.remove_member(get_current_profile(), group_id, member_id)
    return create_empty_response()
