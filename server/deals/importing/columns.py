"""The columns of a deal spreadsheet, their accepted headers and the empty template."""

import tablib

from core.languages import Language

REQUIRED_COLUMNS = ("merchant", "category", "valid_from", "valid_to")
TRANSLATED_FIELD_NAMES = ("title", "terms")

COLUMN_ALIASES = {
    "merchant": ["merchant", "merchant name", "store", "商家", "店家", "品牌"],
    "merchant_chinese_name": ["merchant_chinese_name", "Chinese name", "中文名稱", "中文店名"],
    "category": ["category", "分類", "類別"],
    "offer": ["offer", "優惠", "折扣"],
    "kind": ["kind", "類型"],
    "weekdays": ["weekdays", "星期", "適用星期"],
    "valid_from": ["valid_from", "start date", "開始日期", "start"],
    "valid_to": ["valid_to", "end date", "結束日期", "end", "valid until"],
    **{
        f"{field_name}_{code}": [f"{field_name}_{code}", f"{field_name} {label}"]
        for field_name in TRANSLATED_FIELD_NAMES
        for code, label in Language.choices
    },
}
COLUMN_ALIASES["title_zh-Hant"] += ["title_zh-TW", "標題"]
COLUMN_ALIASES["terms_zh-Hant"] += ["terms_zh-TW", "條款", "注意事項"]


def build_template(file_format: str) -> bytes:
    """Return a file with the header row alone. `file_format` is "csv" or "xlsx"."""
    dataset = tablib.Dataset(headers=list(COLUMN_ALIASES), title="Deals")
    content: str | bytes = dataset.export(file_format)
    # Excel needs the byte order mark to open and save the CSV file as UTF-8.
    return content.encode("utf-8-sig") if isinstance(content, str) else content
