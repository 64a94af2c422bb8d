def seed_deals() -> None:
    pass
