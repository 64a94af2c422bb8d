def seed_news() -> None:
    pass
