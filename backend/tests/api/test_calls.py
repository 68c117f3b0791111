SPAM_NUMBER = "+390255500911"


def block_spam_number(subscriber):
    subscriber.post("/blocks", json={"number_e164": SPAM_NUMBER, "reason": "spam"})


def test_call_links_to_its_message(subscriber, telephony):
    telephony.place_call(subscriber)

    assert subscriber.list_calls()[0]["message"]["id"] == subscriber.list_messages()[0]["id"]


def test_call_stays_listed_after_its_message_is_deleted(subscriber, telephony):
    telephony.place_call(subscriber)

    subscriber.delete(f"/messages/{subscriber.list_messages()[0]['id']}")

    [call] = subscriber.list_calls()
    assert (call["outcome"], call["message"]) == ("message", None)


def test_calls_are_filtered_by_outcome(subscriber, telephony):
    block_spam_number(subscriber)
    telephony.place_call(subscriber)
    telephony.place_call(subscriber, caller_id=SPAM_NUMBER)

    calls = subscriber.list_calls(outcome="blocked")

    assert [call["caller_number"] for call in calls] == [SPAM_NUMBER]


def test_caller_history_includes_calls_with_the_number_withheld(subscriber, telephony):
    telephony.place_call(subscriber)
    telephony.place_call(subscriber, caller_id=SPAM_NUMBER)
    telephony.place_call(subscriber, caller_id=SPAM_NUMBER, privacy=True)

    calls = subscriber.list_calls(number="02 5550 0911")

    assert sorted(call["caller_withheld"] for call in calls) == [False, True]


def test_statistics_count_the_last_seven_days_in_rome(subscriber, telephony, clock):
    block_spam_number(subscriber)
    for call_time in ("2027-01-15T23:59+01:00", "2027-01-16T00:01+01:00", "2027-01-22T08:00+01:00"):
        clock.set_time(call_time)
        telephony.place_call(subscriber)
    telephony.place_call(subscriber, caller_id=SPAM_NUMBER)

    days = subscriber.get("/calls/statistics").json["days"]

    assert [day["date"] for day in days] == [f"2027-01-{day}" for day in range(16, 23)]
    assert [day["answered_count"] for day in days] == [1, 0, 0, 0, 0, 0, 1]
    assert [day["blocked_count"] for day in days] == [0, 0, 0, 0, 0, 0, 1]
