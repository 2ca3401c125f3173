import pytest


def test_display_name_is_saved_trimmed(member):
    member.patch("/me", json={"displayName": "  Wen Li "}, expect=200)

    assert member.read("/me")["displayName"] == "Wen Li"


def test_update_keeps_omitted_fields(member):
    member.patch("/me", json={"isFinalReminderEnabled": False}, expect=200)

    assert member.read("/me") == {
        "id": member.id,
        "email": "wen@example.com",
        "displayName": "Wen",
        "isEarlyReminderEnabled": True,
        "isFinalReminderEnabled": False,
        "isResultsPushEnabled": True,
        "isMessagePushEnabled": True,
    }


@pytest.mark.parametrize(
    "update",
    [
        {"displayName": None},
        {"displayName": "  "},
        {"displayName": "x" * 31},
        {"displayName": "a\0b"},
        {"isResultsPushEnabled": None},
    ],
)
def test_invalid_update_is_refused(member, update):
    assert member.patch("/me", json=update).status_code == 422
