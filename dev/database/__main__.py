"""Commands for the database at DATABASE_URL. They can be chained: python -m dev.database create migrate"""

from pathlib import Path

import click
from flask_migrate import upgrade

from dev.database.lifecycle import create_database, drop_database
from dev.database.sample_data import load_sample_data
from dev.database.sample_files import build_sample_files
from flareline import create_app
from flareline.database import db


@click.group(chain=True)
@click.pass_context
def main(context: click.Context) -> None:
    context.with_resource(create_app().app_context())


@main.command("create")
def run_create() -> None:
    """Create the database unless it exists."""
    create_database(db.engine.url)


@main.command("drop")
def run_drop() -> None:
    """Drop the database if it exists."""
    drop_database(db.engine.url)


@main.command("migrate")
def run_migrate() -> None:
    """Apply the server's migrations."""
    upgrade()


@main.command("load-sample-data")
def run_load_sample_data() -> None:
    """Load the sample data unless the database has users."""
    load_sample_data()


@main.command("write-sample-files")
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def run_write_sample_files(output_directory: Path) -> None:
    """Write the sample pictures and documents to OUTPUT_DIRECTORY."""
    output_directory.mkdir(parents=True, exist_ok=True)
    for file_name, content in build_sample_files().items():
        (output_directory / file_name).write_bytes(content)


if __name__ == "__main__":
    main()
