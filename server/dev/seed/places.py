from pathlib import Path

from places.importing.services import import_places
from places.models import PlaceCategory

# One CSV file per category. The mosques are real; every other place is fictional.
DATA_DIRECTORY = Path(__file__).parent / "place_data"
MOSQUE_SOURCE = (
    "Ministry of the Interior, Taipei City, OpenStreetMap contributors (ODbL), Wikipedia"
)
SAMPLE_SOURCE = "Fictional sample data"


def seed_places() -> None:
    for category in PlaceCategory.values:
        import_places(
            data=(DATA_DIRECTORY / f"{category}.csv").read_bytes(),
            category=category,
            source=MOSQUE_SOURCE if category == PlaceCategory.MOSQUE else SAMPLE_SOURCE,
        )
