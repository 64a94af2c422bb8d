from datetime import date

import pytest
from django.core.management import call_command

from core.imports import ImportFileError, ImportReport
from core.search import filter_by_search
from deals.importing.services import import_deals
from deals.models import Deal, Offer
from deals.tests.factories import build_deal_csv, build_deal_row

pytestmark = pytest.mark.django_db


def import_row(*, publish=False, **cells):
    return import_deals(data=build_deal_csv(build_deal_row(**cells)), publish=publish)


def test_row_becomes_a_draft():
    import_row(offer="第二件6折", weekdays="週六、週日", valid_to="116/2/28", terms_th="เฉพาะที่ร้าน")

    deal = Deal.objects.filter_drafts().get()
    assert (deal.kind, deal.offer) == ("discount", Offer("secondItemPercentOff", percent_off=40))
    assert (deal.weekdays, deal.valid_to) == ([6, 7], date(2027, 2, 28))
    assert (deal.title, deal.terms) == ({"en": "Milk tea"}, {"th": "เฉพาะที่ร้าน"})


def test_reads_chinese_headers_in_big5():
    text = "商家,分類,開始日期,結束日期,標題\n轉角超商,便利商店,116/2/1,116/2/14,霜淇淋\n"

    import_deals(data=text.encode("cp950"))

    deal = Deal.objects.get(category="convenienceStore")
    assert (deal.title, deal.original_language) == ({"zh-Hant": "霜淇淋"}, "zh-Hant")


def test_command_publishes_on_request(tmp_path):
    path = tmp_path / "deals.csv"
    path.write_bytes(build_deal_csv(build_deal_row()))

    call_command("import_deals", path, "--publish")

    assert Deal.objects.filter_visible().count() == 1


def test_second_import_changes_nothing():
    import_row(offer="8折", kind="other")

    assert import_row(offer="20% off", kind="other") == ImportReport(unchanged_count=1)


def test_added_translation_updates_the_same_draft():
    import_row()
    deal_id = Deal.objects.get().id

    report = import_row(title_th="ชานม")

    assert report == ImportReport(updated_count=1)
    assert filter_by_search(Deal.objects.all(), "ชานม").get().id == deal_id


def test_empty_cell_keeps_the_stored_value():
    import_row(offer="8折", title_th="ชานม")
    Deal.objects.update(image="deals/photo.webp")

    import_row(offer="", title_th="", valid_to="2027-03-01")

    deal = Deal.objects.get(valid_to="2027-03-01")
    assert (deal.percent_off, deal.title["th"], deal.image) == (20, "ชานม", "deals/photo.webp")


def test_another_first_day_is_another_deal():
    import_row()

    assert import_row(valid_from="2027-02-08") == ImportReport(created_count=1)


def test_published_deal_is_kept_without_publish():
    import_row(offer="8折", publish=True)

    report = import_row(offer="5折")

    assert Deal.objects.get().percent_off == 20
    assert report.skipped_rows == [
        "Row 2: The deal is published. Import with publish to change offer."
    ]


def test_update_of_a_published_deal_is_broadcast(
    broadcast_topics, django_capture_on_commit_callbacks
):
    import_row(offer="8折", publish=True)

    with django_capture_on_commit_callbacks(execute=True):
        import_row(offer="5折", publish=True)

    assert (Deal.objects.get().percent_off, broadcast_topics) == (50, ["deals"])


def test_publish_applies_to_an_unchanged_draft():
    import_row()

    import_row(publish=True)

    assert Deal.objects.get().is_published


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"merchant": ""}, "Row 2, merchant: The cell is empty"),
        ({"merchant": "x" * 81}, "Row 2, merchant: .* at most 80"),
        ({"category": "tea"}, 'Row 2, category: "tea" is not one of'),
        ({"valid_from": "16/2/1"}, "Row 2, valid_from: .* full year"),
        ({"valid_to": "2027-01-31"}, "Row 2, valid_to: .* before the first day"),
        ({"title_en": ""}, "Row 2, title: Enter a title"),
        ({"title_en": "a\0b"}, "Row 2, title: "),
        ({"terms_th": "x" * 2001}, "Row 2, terms: Thai has 2,001 characters"),
        ({"title_vn": "Trà"}, 'The column "title_vn" names none of the 12 languages'),
    ],
)
def test_error_names_the_row_and_the_column(cells, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        import_row(**cells)


def test_invalid_rows_are_all_reported_and_nothing_is_saved():
    rows = [build_deal_row(), build_deal_row(category="x"), build_deal_row(valid_to="x")]

    with pytest.raises(ImportFileError, match=r"Row 3, category: .*\nRow 4, valid_to"):
        import_deals(data=build_deal_csv(*rows))

    assert not Deal.objects.exists()


def test_repeated_deal_names_both_rows():
    with pytest.raises(ImportFileError, match=r"Row 3: Same merchant, .* as row 2"):
        import_deals(data=build_deal_csv(build_deal_row(), build_deal_row(title_en="MILK TEA")))


def test_two_rows_cannot_update_one_deal():
    import_row(title_th="ชานม")
    rows = [build_deal_row(title_th="ชาไทย"), build_deal_row(title_en="Thai tea", title_th="ชานม")]

    with pytest.raises(ImportFileError, match=r"Row 3: Same merchant, .* as row 2"):
        import_deals(data=build_deal_csv(*rows))


def test_unquoted_separator_is_an_error():
    with pytest.raises(ImportFileError, match="Row 2: More cells than the header"):
        import_deals(data=build_deal_csv(build_deal_row()).rstrip() + b", large")


def test_query_count_does_not_grow_with_the_rows(django_assert_max_num_queries):
    data = build_deal_csv(*(build_deal_row(title_en=f"Tea {index}") for index in range(50)))

    with django_assert_max_num_queries(5):
        import_deals(data=data)
