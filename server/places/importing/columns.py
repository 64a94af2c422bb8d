"""The headers and JSON property names that Taiwan's publishers and OpenStreetMap use."""

from core.tables import Aliases

CHINESE_NAME_HEADERS = ["chinese name", "中文名稱", "中文店名", "name:zh-Hant", "name:zh"]
ENGLISH_NAME_HEADERS = ["english name", "英文名稱", "英文店名"]

# fmt: off
COLUMN_ALIASES: Aliases = {
    "name": [
        "name", "名稱", "店名", "place name", "store name", "restaurant name", "店家名稱",
        "商店名稱", "門市名稱", "餐廳名稱", "場所名稱", "機構名稱", "店家", "title",
        *CHINESE_NAME_HEADERS, *ENGLISH_NAME_HEADERS, "*名稱*",
    ],
    "english_name": [*ENGLISH_NAME_HEADERS, "name:en"],
    "chinese_name": CHINESE_NAME_HEADERS,
    "brand": ["brand:en", "brand"],
    "lat": [
        "lat", "latitude", "緯度", "北緯", "Py", "PositionLat", "WGS84 緯度", "WGS84 Y", "Y",
        "TWD97 Y", "*緯度*", "*latitude*", "*Y座標*", "*Y坐標*", "*座標Y*", "*坐標Y*",
    ],
    "lng": [
        "lng", "longitude", "經度", "東經", "lon", "long", "Px", "PositionLon", "WGS84 經度",
        "WGS84 X", "X", "TWD97 X", "*經度*", "*longitude*", "*X座標*", "*X坐標*", "*座標X*",
        "*坐標X*",
    ],
    "address": ["address", "地址", "住址", "addr:full", "addr", "Add", "*地址*", "*地點*"],
    "english_address": ["english address", "英文地址", "address:en", "addr:full:en"],
    "chinese_address": ["chinese address", "中文地址", "address:zh"],
    "city": ["addr:city", "縣市名稱"],
    "district": ["addr:district", "鄉鎮市區名稱", "鄉鎮名稱", "行政區名稱"],
    "street": ["addr:street"],
    "house_number": ["addr:housenumber"],
    "halal_certification": [
        "halal certification", "certification", "清真認證", "認證類別", "認證別",
    ],
    "osm_id": ["osm id", "@id"],
}
# fmt: on

REQUIRED_FIELDS = ("name", "lat", "lng")
