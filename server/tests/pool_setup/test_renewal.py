from tests.support.pools import create_pool


def test_renewal_invites_the_old_pools_members(league, commissioner, member):
    old_pool = create_pool(league, commissioner)
    old_pool.join(member)

    new_pool = create_pool(league, commissioner, "survivor", renewedPoolId=old_pool.id)

    (notification,) = member.read("/notifications")["items"]
    assert notification["inviteCode"] == new_pool.body["inviteCode"]


def test_renewal_marks_the_old_pool(league, commissioner):
    old_pool = create_pool(league, commissioner)

    create_pool(league, commissioner, renewedPoolId=old_pool.id)

    assert commissioner.read(old_pool.path)["isRenewed"] is True


def test_member_cannot_renew_a_pool(league, commissioner, member):
    old_pool = create_pool(league, commissioner)
    old_pool.join(member)

    request = {"name": "Mine", "format": "pickem", "renewedPoolId": old_pool.id}
    member.post("/pools", json=request, expect=403)

    assert member.read("/pools")["totalCount"] == 1
