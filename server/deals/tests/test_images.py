import pytest
from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from deals.images import attach_image, decode_image
from deals.services import duplicate_deal
from deals.tests.factories import DealFactory, build_image_data

pytestmark = pytest.mark.django_db


def create_deal_with_image(**image_options):
    deal = DealFactory.build()
    attach_image(deal=deal, data=build_image_data(**image_options))
    deal.save()
    return deal


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def list_stored_files():
    return {f"deals/{name}" for name in default_storage.listdir("deals")[1]}


def test_resizes_for_phones():
    deal = create_deal_with_image(size=(4000, 3000), image_format="JPEG")

    assert (deal.image.width, deal.image.height) == (1080, 810)
    assert (deal.thumbnail.width, deal.thumbnail.height) == (288, 288)


def test_removes_metadata():
    exif = build_exif(ExifTags.Base.Artist, "private")

    deal = create_deal_with_image(image_format="JPEG", exif=exif, xmp=b"private")

    assert b"private" not in deal.image.read() + deal.thumbnail.read()


def test_applies_the_exif_orientation():
    exif = build_exif(ExifTags.Base.Orientation, 6)

    assert decode_image(build_image_data(image_format="JPEG", exif=exif)).size == (300, 400)


def test_transparency_becomes_white():
    assert decode_image(build_image_data(color=(0, 0, 0, 0))).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "data",
    [b"<svg/>", build_image_data(image_format="GIF"), build_image_data(image_format="JPEG")[:900]],
    ids=["svg", "gif", "truncated"],
)
def test_refuses_other_data(data):
    with pytest.raises(ValidationError, match="not a JPEG, PNG or WebP"):
        decode_image(data)


def test_refuses_more_than_10_megabytes():
    with pytest.raises(ValidationError, match="larger than 10 MB"):
        decode_image(build_image_data().ljust(10 * 2**20 + 1))


def test_refuses_too_many_pixels(monkeypatch):
    monkeypatch.setattr("deals.images.MAX_IMAGE_MEGAPIXELS", 1)

    with pytest.raises(ValidationError, match="over 1 megapixels"):
        decode_image(build_image_data(size=(1001, 1000)))


def test_deleting_a_deal_deletes_its_files(django_capture_on_commit_callbacks):
    deal = create_deal_with_image()

    with django_capture_on_commit_callbacks(execute=True):
        deal.delete()

    assert list_stored_files() == set()


def test_replacing_an_image_deletes_the_previous_files(django_capture_on_commit_callbacks):
    deal = create_deal_with_image()

    with django_capture_on_commit_callbacks(execute=True):
        attach_image(deal=deal, data=build_image_data(color="blue"))
        deal.save()

    assert list_stored_files() == {deal.image.name, deal.thumbnail.name}


def test_duplicate_keeps_the_files_of_a_deleted_original(django_capture_on_commit_callbacks):
    deal = create_deal_with_image()
    copy = duplicate_deal(deal=deal)

    with django_capture_on_commit_callbacks(execute=True):
        deal.delete()

    assert list_stored_files() == {copy.image.name, copy.thumbnail.name}
