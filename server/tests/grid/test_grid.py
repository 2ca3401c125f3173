import pytest

from tests.support.administration import add_entry, create_box_pool


@pytest.fixture
def pool(league, commissioner):
    return create_box_pool(league, commissioner, boxSquaresPerMember=2, maxEntries=2)


@pytest.fixture
def entry(pool, member):
    return pool.join(member)


def claim_square(entry, row, col, expect=200):
    path = f"{entry.pool.path}/box/squares/{row}/{col}"
    return entry.user.put(path, json={"entryId": entry.id}, expect=expect)


def release_square(pool, user, row, col, expect=200):
    return user.delete(f"{pool.path}/box/squares/{row}/{col}", expect=expect)


def post_action(pool, action, expect=200):
    return pool.commissioner.post(f"{pool.path}/box/{action}", expect=expect)


def draw_digits(pool):
    post_action(pool, "lock")
    return post_action(pool, "draw")


def end_first_quarter_on(pool, box, row, col):
    home, away = box["rowDigits"][row], box["colDigits"][col]
    quarters = [{"home": home, "away": away}]
    pool.put_result("KC", status="live", homeScore=home, awayScore=away, quarterScores=quarters)


def test_claim_shows_the_entry(entry):
    (square,) = claim_square(entry, 3, 4)["squares"]
    assert (square["row"], square["col"], square["entryName"]) == (3, 4, "Wen")


def test_claimed_square_is_refused(pool, entry):
    claim_square(entry, 0, 0)
    assert claim_square(pool.commissioner_entry, 0, 0, expect=409)["code"] == "square_taken"


def test_claim_limit_spans_a_members_entries(pool, entry):
    second_entry = add_entry(pool, entry.user, "Second")
    claim_square(entry, 0, 0)
    claim_square(second_entry, 0, 1)
    assert claim_square(second_entry, 0, 2, expect=409)["code"] == "square_limit_reached"


def test_member_releases_their_own_square(pool, entry):
    claim_square(entry, 0, 0)
    assert release_square(pool, entry.user, 0, 0)["squares"] == []


def test_member_cannot_release_another_members_square(pool, entry):
    claim_square(pool.commissioner_entry, 0, 0)
    release_square(pool, entry.user, 0, 0, expect=403)


def test_member_cannot_release_after_the_lock(pool, entry):
    claim_square(entry, 0, 0)
    post_action(pool, "lock")
    assert release_square(pool, entry.user, 0, 0, expect=409)["code"] == "grid_locked"


def test_kickoff_locks_the_grid(league, entry):
    league.advance_to_kickoff("KC")
    assert claim_square(entry, 0, 0, expect=409)["code"] == "grid_locked"


def test_unlocking_allows_claims_again(pool, entry):
    post_action(pool, "lock")
    post_action(pool, "unlock")
    assert len(claim_square(entry, 0, 0)["squares"]) == 1


def test_unlock_is_refused_after_the_draw(pool):
    draw_digits(pool)
    assert post_action(pool, "unlock", expect=409)["code"] == "grid_cannot_unlock"


def test_unlock_is_refused_after_kickoff(league, pool):
    post_action(pool, "lock")
    league.advance_to_kickoff("KC")
    assert post_action(pool, "unlock", expect=409)["code"] == "grid_cannot_unlock"


def test_draw_needs_a_locked_grid(pool):
    assert post_action(pool, "draw", expect=409)["code"] == "grid_not_locked"


def test_draw_gives_each_digit_once(pool):
    box = draw_digits(pool)
    assert sorted(box["rowDigits"]) == sorted(box["colDigits"]) == list(range(10))


def test_second_draw_is_refused(pool):
    draw_digits(pool)
    assert post_action(pool, "draw", expect=409)["code"] == "digits_already_drawn"


def test_quarter_winner_earns_a_point(pool, entry):
    claim_square(entry, 2, 5)
    end_first_quarter_on(pool, draw_digits(pool), 2, 5)
    assert entry.read_standing()["points"] == 1


def test_unclaimed_winning_square_has_no_winner(pool):
    end_first_quarter_on(pool, draw_digits(pool), 2, 5)
    (winner,) = pool.commissioner.read(f"{pool.path}/box")["winners"]
    assert (winner["row"], winner["col"], winner["entryId"]) == (2, 5, None)


def test_unclaiming_a_winning_square_takes_its_point(pool, entry):
    claim_square(entry, 2, 5)
    end_first_quarter_on(pool, draw_digits(pool), 2, 5)
    release_square(pool, pool.commissioner, 2, 5)
    assert entry.read_standing()["points"] == 0


def test_each_quarter_is_announced_once(pool, entry):
    box = draw_digits(pool)
    end_first_quarter_on(pool, box, 2, 5)
    end_first_quarter_on(pool, box, 3, 5)
    assert entry.user.read("/notifications")["totalCount"] == 1


def test_square_unclaimed_after_the_draw_cannot_be_claimed(pool, entry):
    claim_square(entry, 2, 5)
    draw_digits(pool)
    release_square(pool, pool.commissioner, 2, 5)

    assert claim_square(pool.commissioner_entry, 2, 5, expect=409)["code"] == "grid_locked"


def test_override_without_quarters_keeps_the_feeds_quarter_winner(league, pool, entry):
    claim_square(entry, 2, 5)
    box = draw_digits(pool)
    quarter = {"home": box["rowDigits"][2], "away": box["colDigits"][5]}
    league.update_game("KC", status="live", quarter_scores=[quarter])

    pool.put_result("KC", homeScore=30, awayScore=20)

    assert entry.read_standing()["points"] == 1
