from datetime import date, timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import reverse
from django.utils import timezone

from deals.models import Deal, Offer
from deals.tests.factories import DealFactory, build_deal_row, build_image_data

LIST_URL = "/admin/deals/deal/"


@pytest.fixture
def submit_form(operator_client):
    def post_form(url=f"{LIST_URL}add/", **values):
        return operator_client.post(
            url, build_deal_row(kind="other", original_language="en", **values)
        )

    return post_form


def test_form_saves_a_draft_with_a_text_per_language(submit_form):
    submit_form(title_th="ชานม")

    deal = Deal.objects.get()
    assert (deal.title, deal.is_published) == ({"en": "Milk tea", "th": "ชานม"}, False)


def test_language_inputs_are_not_bound_to_one_value(operator_client):
    assert 'x-model.fill="title"' not in operator_client.get(f"{LIST_URL}add/").text


def test_offer_type_sets_the_kind_and_clears_unused_numbers(submit_form):
    submit_form(offer_type="percentOff", percent_off=21, buy_quantity=2)

    deal = Deal.objects.get()
    assert (deal.kind, deal.offer) == ("discount", Offer("percentOff", percent_off=21))


def test_form_reads_an_roc_year(submit_form):
    submit_form(valid_to="116/02/28")

    assert Deal.objects.get().valid_to == date(2027, 2, 28)


def test_all_weekdays_are_stored_as_every_day(submit_form):
    submit_form(weekdays=list(range(1, 8)))

    assert Deal.objects.get().weekdays == []


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"valid_to": "2027-01-31"}, "valid_to"),
        ({"valid_from": "01/02/2027"}, "valid_from"),
        ({"offer_type": "buyGet", "buy_quantity": 1}, "free_quantity"),
        ({"offer_type": "percentOff", "percent_off": 100}, "percent_off"),
        ({"title_en": " "}, "title"),
        ({"image": SimpleUploadedFile("deal.png", b"<html>")}, "image"),
    ],
)
def test_error_appears_at_its_field(submit_form, values, expected_field):
    assert list(submit_form(**values).context["adminform"].errors) == [expected_field]


def test_rejected_form_asks_for_its_image_again(submit_form):
    response = submit_form(merchant="", image=SimpleUploadedFile("photo.png", build_image_data()))

    assert "Choose the image again" in response.text


def test_no_category_is_preselected(operator_client):
    assert '<option value="" selected>Choose one' in operator_client.get(f"{LIST_URL}add/").text


def test_only_the_processed_upload_is_stored(submit_form, settings):
    submit_form(image=SimpleUploadedFile("photo.png", build_image_data()))

    assert [path.suffix for path in settings.MEDIA_ROOT.rglob("*.*")] == [".webp", ".webp"]


@pytest.mark.parametrize(("values", "has_image"), [({}, True), ({"image-clear": "on"}, False)])
def test_edit_keeps_or_clears_image_and_thumbnail_together(submit_form, values, has_image):
    submit_form(image=SimpleUploadedFile("photo.png", build_image_data()))

    submit_form(f"{LIST_URL}{Deal.objects.get().id}/change/", **values)

    deal = Deal.objects.get()
    assert (bool(deal.image), bool(deal.thumbnail)) == (has_image, has_image)


def test_duplicate_is_a_draft_for_the_next_run(operator_client):
    deal = DealFactory(valid_from=date(2090, 2, 1), valid_to=date(2090, 2, 14), weekdays=[2])
    url = reverse("admin:deals_deal_duplicate_for_next_run", args=[deal.id])

    response = operator_client.post(url, {"_form_submitted": "True"})

    copy = Deal.objects.filter_drafts().get()
    assert (copy.valid_from, copy.valid_to) == (date(2090, 2, 15), date(2090, 2, 28))
    assert (copy.title, copy.weekdays, copy.published_at) == (deal.title, [2], None)
    assert response["HX-Redirect"] == f"{LIST_URL}{copy.id}/change/"


def test_duplicate_of_an_expired_deal_starts_today(operator_client):
    deal = DealFactory(valid_to=date(2020, 1, 31))

    operator_client.post(LIST_URL, {"action": "duplicate_selected", "_selected_action": deal.id})

    assert Deal.objects.filter_drafts().get().valid_from == timezone.localdate()


def test_list_searches_every_language(operator_client):
    deal = DealFactory(title={"en": "Milk tea", "th": "ชานม"})
    DealFactory()

    assert list(operator_client.get(LIST_URL, {"q": "ชานม"}).context["cl"].result_list) == [deal]


@pytest.mark.parametrize(
    ("validity", "expected_offsets"),
    [("expired", {-1}), ("ending", {0, 3}), ("unexpired", {0, 3, 4})],
)
def test_list_filters_by_last_day(operator_client, validity, expected_offsets):
    today = timezone.localdate()
    for day_offset in (-1, 0, 3, 4):
        DealFactory(valid_to=today + timedelta(days=day_offset))

    deals = operator_client.get(LIST_URL, {"validity": validity}).context["cl"].result_list

    assert {(deal.valid_to - today).days for deal in deals} == expected_offsets


def test_list_query_count_is_constant(operator_client, django_assert_max_num_queries):
    DealFactory()
    with CaptureQueriesContext(connection) as queries:
        operator_client.get(LIST_URL)
    DealFactory.create_batch(10)

    with django_assert_max_num_queries(len(queries)):
        operator_client.get(LIST_URL)
