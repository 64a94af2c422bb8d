def seed_lottery() -> None:
    pass
