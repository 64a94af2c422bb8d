from datetime import UTC, date, datetime

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from lottery.models import WinningPeriod
from lottery.tests.factories import WinningPeriodFactory, build_feed_item, build_ministry_feed

LIST_URL = "/admin/lottery/winningperiod/"
NUMBERS = {"special": "97606522", "grand": "76160702", "first": "02096005 28745017 76740352"}


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, tzinfo=UTC).timestamp())


def add_period(client, **changes):
    data = {"period_id": "2026-09", **NUMBERS, **changes}
    confirmations = {f"{name}_confirmation": data[name] for name in NUMBERS}
    return client.post(f"{LIST_URL}add/", confirmations | data, follow=True)


def change_period(client, **changes):
    return client.post(f"{LIST_URL}2026-09/change/", NUMBERS | changes)


def get_errors(response):
    return response.context["adminform"].form.errors


def test_form_preselects_the_latest_drawn_period(operator_client):
    form = operator_client.get(f"{LIST_URL}add/").context["adminform"].form

    assert form["period_id"].value() == "2026-09"


def test_empty_dates_are_computed_and_an_entered_date_is_kept(operator_client):
    add_period(operator_client, claim_end="2027-03-08")

    assert WinningPeriod.objects.values_list("draw_date", "claim_start", "claim_end").get() == (
        date(2026, 11, 25),
        date(2026, 12, 6),
        date(2027, 3, 8),
    )


def test_full_width_digits_are_normalized_with_their_leading_zeros(operator_client):
    add_period(
        operator_client, grand="００５０７５８８", first="０２０９６００５、28745017，76740352"
    )

    period = WinningPeriod.objects.get()
    assert (period.grand, period.first[0]) == ("00507588", "02096005")


def test_space_inside_a_single_number_is_ignored(operator_client):
    add_period(operator_client, grand="7616 0702", grand_confirmation="76160702")

    assert WinningPeriod.objects.get().grand == "76160702"


@pytest.mark.parametrize(
    ("changes", "expected_field_name"),
    [
        ({"special_confirmation": "97606523"}, "special_confirmation"),
        ({"first_confirmation": ""}, "first_confirmation"),
        ({"extra_sixth": "916"}, "extra_sixth_confirmation"),
        ({"extra_sixth": "9160"}, "extra_sixth"),
        ({"grand": "7616070"}, "grand"),
        ({"first": "02096005 28745017"}, "first"),
        ({"first": "02096005 28745017 28745017"}, "first"),
        ({"claim_end": "2026-12-01"}, "__all__"),
        ({"period_id": "2026-10"}, "period_id"),
    ],
)
def test_invalid_entry_is_not_saved(operator_client, changes, expected_field_name):
    response = add_period(operator_client, **changes)

    assert list(get_errors(response)) == [expected_field_name]
    assert not WinningPeriod.objects.exists()


def test_adding_a_period_twice_keeps_the_first(operator_client, period):
    response = add_period(operator_client, special="11111111")

    assert list(get_errors(response)) == ["period_id"]
    assert WinningPeriod.objects.get().special == period.special


def test_correction_needs_only_the_changed_number_twice(operator_client, period):
    change_period(operator_client, special="11111111", special_confirmation="11111111")

    assert WinningPeriod.objects.get().special == "11111111"


def test_correction_entered_once_is_rejected(operator_client, period):
    response = change_period(operator_client, special="11111111")

    assert list(get_errors(response)) == ["special_confirmation"]


def test_publishing_before_the_draw_date_warns(operator_client):
    response = add_period(operator_client, period_id="2026-11", is_published="on")

    assert "is not drawn until 2027-01-25" in response.text


def test_bulk_action_publishes_and_broadcasts(
    operator_client, broadcast_topics, django_capture_on_commit_callbacks
):
    WinningPeriodFactory(is_published=False)

    with django_capture_on_commit_callbacks(execute=True):
        operator_client.post(
            LIST_URL, {"action": "publish_selected", "_selected_action": "2026-09"}
        )

    assert WinningPeriod.objects.get().is_published
    assert broadcast_topics == ["periods"]


def test_list_is_searchable_by_first_prize_number(operator_client, period):
    WinningPeriodFactory(period_id="2026-07", first=["11111111", "22222222", "33333333"])

    response = operator_client.get(LIST_URL, {"q": "28745017"})

    assert list(response.context["cl"].result_list) == [period]


def test_uploaded_feed_is_imported(operator_client):
    file = SimpleUploadedFile("invoice.xml", build_ministry_feed(build_feed_item()))

    operator_client.post(f"{LIST_URL}import_file/", {"file": file})

    assert WinningPeriod.objects.get().period_id == "2026-07"
