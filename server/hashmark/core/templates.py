from jinja2 import Environment, PackageLoader, StrictUndefined


def create_template_environment(package_name: str) -> Environment:
    """Load HTML templates from the package's `templates` directory."""
    return Environment(
        loader=PackageLoader(package_name), autoescape=True, undefined=StrictUndefined
    )
