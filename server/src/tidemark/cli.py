"""The `tidemark` command."""

import typer

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_command() -> None:
    """The Tidemark server."""


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI description."""
    from tidemark.api.openapi import render_openapi

    typer.echo(render_openapi(), nl=False)
