def seed_places() -> None:
    pass
