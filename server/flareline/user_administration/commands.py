import click
from flask.cli import with_appcontext
from pydantic import ValidationError

from flareline.errors import ApiError
from flareline.user_administration.registration import create_admin
from flareline.users.schemas import RegisterRequest


@click.command("create-admin")
@click.option("--email", required=True)
@click.option("--full-name", required=True)
@click.option("--company-name", required=True)
@click.password_option()
@with_appcontext
def create_admin_command(email: str, full_name: str, company_name: str, password: str) -> None:
    """Create an active administrator."""
    try:
        registration = RegisterRequest(email=email, full_name=full_name, company_name=company_name, password=password)
        admin = create_admin(registration=registration)
    except ValidationError as error:
        raise click.UsageError("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())) from None
    except ApiError as error:
        raise click.ClickException(error.message) from None
    click.echo(f"Created administrator {admin.email}")
