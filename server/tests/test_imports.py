import ast
import subprocess
import sys
from graphlib import TopologicalSorter

from dev.databases import SERVER_DIRECTORY

SOURCE_DIRECTORY = SERVER_DIRECTORY / "hashmark"
LAYERS = [
    {"core"},
    {"formats"},
    {"users", "leagues"},
    {"auth"},
    {"pools"},
    {"realtime"},
    {"games", "audit", "notifications"},
    {"picks", "box"},
    {"standings"},
    {"overview"},
]
"""Every other package is a workflow, and belongs to one last layer."""

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "SECRET_KEY": "k" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_PORT": "25",
    "MAIL_FROM": "hashmark@example.com",
}


def get_layer_index(package):
    return next((index for index, layer in enumerate(LAYERS) if package in layer), len(LAYERS))


def list_imported_modules(directory):
    modules = set()
    for path in directory.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
            if isinstance(node, ast.Import):
                modules.update(alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                modules.update(f"{node.module}.{alias.name}" for alias in node.names)
    return modules


def build_package_graph():
    graph = {}
    for directory in (path.parent for path in SOURCE_DIRECTORY.glob("*/__init__.py")):
        modules = list_imported_modules(directory)
        packages = {module.split(".")[1] for module in modules if module.startswith("hashmark.")}
        graph[directory.name] = packages - {directory.name}
    return graph


def filter_non_production(modules):
    return sorted(module for module in modules if module.split(".")[0] in {"dev", "tests"})


def test_packages_import_only_from_earlier_layers():
    violations = [
        f"{package} imports {dependency}"
        for package, dependencies in build_package_graph().items()
        for dependency in dependencies
        if get_layer_index(dependency) >= get_layer_index(package) < len(LAYERS)
    ]

    assert violations == []


def test_workflow_packages_have_no_import_cycle():
    graph = build_package_graph()

    assert set(TopologicalSorter(graph).static_order()) == set(graph)


def test_source_imports_nothing_from_dev_or_tests():
    assert filter_non_production(list_imported_modules(SOURCE_DIRECTORY)) == []


def test_production_entry_loads_nothing_from_dev_or_tests():
    output = subprocess.check_output(
        [sys.executable, "-c", "import sys, hashmark.main; print(*sys.modules)"],
        cwd=SERVER_DIRECTORY,
        env=PRODUCTION_ENVIRONMENT,
        text=True,
    )

    assert "hashmark.application" in output.split()
    assert filter_non_production(output.split()) == []
