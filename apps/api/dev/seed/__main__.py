"""Usage: python -m dev.seed

Creates, migrates and seeds the database at DATABASE_URL, then exits.
"""

from dev.bootstrap import create_database, migrate_database


def main() -> None:
    create_database()
    migrate_database()
    # Modules that import models load only after Django is set up.
    from dev.fake_services import start_fake_services
    from dev.seed.seeding import seed_database

    seed_database(start_fake_services())


if __name__ == "__main__":
    main()
