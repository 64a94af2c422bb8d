import pytest

from core.languages import select_translation


@pytest.mark.parametrize(
    ("translations", "expected"),
    [
        pytest.param({"ja": "茶", "en": "Tea", "th": "ชา"}, {"th": "ชา"}, id="chosen"),
        pytest.param({"ja": "茶", "en": "Tea"}, {"en": "Tea"}, id="english"),
        pytest.param({"ms": "Teh", "ja": "茶"}, {"ja": "茶"}, id="original"),
        pytest.param({"ms": "Teh"}, {"ms": "Teh"}, id="any"),
        pytest.param({}, {}, id="empty"),
    ],
)
def test_selection_follows_the_fallback_order(translations, expected):
    assert select_translation(translations, "th", original_language="ja") == expected
