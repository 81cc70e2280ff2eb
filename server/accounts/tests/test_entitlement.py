import pytest
from django.core.management import CommandError, call_command


def get_entitlement(client):
    return client.get("/account/entitlement").json()


def test_new_account_has_no_pro(api_client):
    assert get_entitlement(api_client) == {"pro": False, "expiresAt": None}


@pytest.mark.parametrize(
    ("option", "expected"),
    [
        ("--unlimited", {"pro": True, "expiresAt": None}),
        ("--until=2099-05-01", {"pro": True, "expiresAt": "2099-05-01T23:59:59Z"}),
        ("--until=2020-05-01", {"pro": False, "expiresAt": "2020-05-01T23:59:59Z"}),
        ("--revoke", {"pro": False, "expiresAt": None}),
    ],
)
def test_command_replaces_the_previous_grant(api_client, option, expected):
    call_command("set_entitlement", "owner@example.com", "--until=2098-01-01")

    call_command("set_entitlement", "Owner@example.com", option)

    assert get_entitlement(api_client) == expected


def test_grant_applies_to_one_account(user, other_client):
    call_command("set_entitlement", user.email, "--unlimited")

    assert get_entitlement(other_client)["pro"] is False


def test_command_names_an_unknown_address(db):
    with pytest.raises(CommandError, match=r"No account has the address unknown@example\.com"):
        call_command("set_entitlement", "unknown@example.com", "--unlimited")
