"""The production entry points without a fault. `api` and `telephony` are two API processes."""

import json
from contextlib import closing

import pytest
import websocket

from tests.faults.calls import (
    assert_delivered_once,
    place_sip_call,
    save_greeting,
    upload_message,
    wait_until_idle,
)
from tests.support.polling import wait_until
from tests.support.production.clients import GatewayClient


def test_release_cannot_import_dev(stack):
    with pytest.raises(ChildProcessError, match="No module named dev"):
        stack.release.run_module("dev")


def test_code_sent_over_smtp_signs_in(phone):
    phone.sign_in()

    assert phone.call_endpoint("GET", "/me")["email"] == phone.email


def test_message_stored_by_one_api_process_plays_from_the_other(stack, subscriber):
    place_sip_call(stack, subscriber)

    assert_delivered_once(stack, subscriber)
    assert subscriber.list_messages()[0]["audio_key"] in stack.s3.list_audio_keys()


def test_greeting_stored_by_one_api_process_is_the_prompt_of_the_other(stack, premium_subscriber):
    audio_path = save_greeting(premium_subscriber)
    gateway = GatewayClient(stack)

    prompt_key = gateway.start_call(premium_subscriber.service_number)["prompt_key"]

    prompt = gateway.send_request("GET", f"/telephony/prompts/{prompt_key}")
    assert prompt.content == premium_subscriber.send_request("GET", audio_path).content


def test_socket_receives_the_events_of_both_api_processes(stack, subscriber):
    block = {"number_e164": "+390255500911", "reason": "spam"}

    with subscriber.listen_for_changes() as resources:
        subscriber.call_endpoint("POST", "/blocks", json=block)
        GatewayClient(stack).start_call(subscriber.service_number)

        assert wait_until(lambda: {"blocks", "me"} <= set(resources))


def test_socket_receives_the_event_of_a_finished_transcript(stack, subscriber):
    with subscriber.listen_for_changes() as resources:
        upload_message(stack, subscriber)

        # The API announces the message, and the worker its transcript.
        assert wait_until(lambda: resources.count("messages") >= 2, timeout_s=60)


def test_logs_hold_no_personal_data_or_credential(stack, subscriber):
    upload_message(stack, subscriber)
    wait_until_idle(stack)
    [message] = subscriber.list_messages()

    logs = "".join(path.read_text() for path in stack.directory.glob("*.log"))

    private_values = [
        message["caller_number"].removeprefix("+39"),
        message["transcript"],
        subscriber.service_number.removeprefix("+39"),
        subscriber.email,
        subscriber.token,
        stack.telephony_secret,
    ]
    assert [value for value in private_values if value in logs] == []


def test_socket_connects_through_the_proxy(stack, subscriber):
    url = stack.proxy.url.replace("https", "wss") + "/socket.io/?EIO=4&transport=websocket"
    tls_options = {"ca_certs": str(stack.proxy.authority_path)}

    with closing(websocket.create_connection(url, timeout=60, sslopt=tls_options)) as socket:
        socket.recv()
        # 40 is the type of Socket.IO's connect packet, in both directions.
        socket.send("40" + json.dumps({"token": subscriber.token}))

        assert socket.recv().startswith('40{"sid"')
