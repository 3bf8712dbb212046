"""Finds and runs the project's `unittest` tests."""

import inspect
import os
import re
import sys
import unittest
from collections import Counter
from collections.abc import Iterator
from importlib import import_module
from importlib.util import module_from_spec, spec_from_file_location
from traceback import format_exception_only
from types import ModuleType
from typing import Any

from .. import channel, console
from ..job import Job
from ..stopping import Halt
from ..tracebacks import format_exception
from .packages import explain_failed_import
from .stack import Stack, get_project_path, is_debuggable

_TEST_FILE_NAME = re.compile(r"test.*|.*_tests?\.py", re.IGNORECASE)
_MAY_HOLD_TESTS = re.compile(rb"\bclass\s|\bload_tests\b")
_DEFINES_TESTS = re.compile(rb"^class\s+\S+\s*\([\w\s.,]*TestCase\b", re.MULTILINE)
_FOREIGN_FOLDERS = ("__pycache__", "node_modules", "site-packages", "inputs")
# Characters. The console has the whole message.
_LONGEST_MESSAGE = 300
# As `python -m unittest` exits.
_NO_TESTS_EXIT_CODE = 5


def _test_files(root: str) -> Iterator[str]:
    """Leaves out a scratch script that merely has a test's name, since importing would run it."""
    for folder, inner, names in os.walk(root):
        inner[:] = sorted(name for name in inner if name[0] != "." and name not in _FOREIGN_FOLDERS)
        for name in sorted(name for name in names if name.endswith(".py") and name[0] != "."):
            pattern = _MAY_HOLD_TESTS if _TEST_FILE_NAME.fullmatch(name) else _DEFINES_TESTS
            with open(f"{folder}/{name}", "rb") as file:
                if pattern.search(file.read()):
                    yield file.name


def _import_file(job: Job, path: str) -> ModuleType:
    top = folder = os.path.dirname(path)
    while top != job.folder and os.path.isfile(f"{top}/__init__.py"):
        top = os.path.dirname(top)
    if top not in sys.path:
        sys.path.insert(1, top)
    if top != folder:
        name = os.path.relpath(path, top).removesuffix(".py").removesuffix("/__init__")
        return import_module(name.replace("/", "."))
    # Named by its whole path, so that files of one name in two plain folders stay apart.
    name = job.relative(path).removesuffix(".py").replace("/", ".")
    if getattr(sys.modules.get(name), "__file__", None) != path:
        spec: Any = spec_from_file_location(name, path)
        sys.modules[name] = module_from_spec(spec)
        spec.loader.exec_module(sys.modules[name])
    return sys.modules[name]


class _Reporter(unittest.TestResult):
    def __init__(self, job: Job) -> None:
        super().__init__()
        self.outcomes: Counter[str] = Counter()
        self._job = job

    def report(self, name: str, outcome: str, message: str, place: tuple[str, int]) -> None:
        self.outcomes[outcome] += 1
        filename, line = place
        location = {"path": get_project_path(self._job, filename), "line": line}
        result = {
            "name": name[:_LONGEST_MESSAGE],
            "outcome": outcome,
            "message": message[:_LONGEST_MESSAGE],
            "place": location if is_debuggable(self._job, filename) else None,
        }
        channel.send({"type": "test-result", "result": result})

    def report_error(self, name: str, error: BaseException, place: tuple[str, int]) -> None:
        if channel.stop_requested():
            raise error  # `unittest` took the end of the job for a test's error.
        failed = isinstance(error, AssertionError)
        print("FAIL:" if failed else "ERROR:", name, file=sys.__stderr__)
        print(format_exception(self._job, error), file=sys.__stderr__)
        explain_failed_import(error)
        if isinstance(error, SyntaxError) and is_debuggable(self._job, error.filename or ""):
            place = (error.filename or "", error.lineno or 1)
        elif (stack := Stack.of_error(self._job, error)).frames:
            place = (stack.frames[0].f_code.co_filename, stack.describe(0)["line"])
        message = next(line for line in format_exception_only(error) if line[0] != " ")
        self.report(name, "failed" if failed else "error", message.partition("\n")[0], place)

    def addSuccess(self, test: unittest.TestCase) -> None:
        self.report(_name_of(test), "passed", "", _place_of(test))

    def addError(self, test: unittest.TestCase, err: Any) -> None:
        self.report_error(_name_of(test), err[1], _place_of(test))

    addFailure = addError

    def addSubTest(self, test: unittest.TestCase, subtest: unittest.TestCase, err: Any) -> None:
        if err:
            self.addError(subtest, err)

    def addSkip(self, test: unittest.TestCase, reason: str) -> None:
        self.report(_name_of(test), "skipped", str(reason), _place_of(test))

    def addExpectedFailure(self, test: unittest.TestCase, err: Any) -> None:
        self.report(_name_of(test), "passed", "Failed, as expected", _place_of(test))

    def addUnexpectedSuccess(self, test: unittest.TestCase) -> None:
        self.report(_name_of(test), "failed", "Passed, but was expected to fail", _place_of(test))


def _whole_test(test: unittest.TestCase) -> unittest.TestCase:
    """The test itself, or the one that a subtest is part of."""
    parent = getattr(test, "test_case", None)
    return parent if isinstance(parent, unittest.TestCase) else test


def _name_of(test: unittest.TestCase) -> str:
    return test.id().removeprefix(f"{type(_whole_test(test)).__module__}.")


def _place_of(test: unittest.TestCase) -> tuple[str, int]:
    test = _whole_test(test)
    method: Any = getattr(test, test.id().rpartition(".")[2], None)
    code = getattr(inspect.unwrap(method), "__code__", None)
    return (code.co_filename, code.co_firstlineno) if code else ("", 0)


def _collect(job: Job, reporter: _Reporter) -> unittest.TestSuite:
    suite = unittest.TestSuite()
    for path in list(_test_files(job.folder)):
        try:
            suite.addTest(unittest.TestLoader().loadTestsFromModule(_import_file(job, path)))
        except Halt:
            raise
        except unittest.SkipTest as skip:
            reporter.report(job.relative(path), "skipped", str(skip), (path, 1))
        except (Exception, SystemExit) as error:
            reporter.report_error(job.relative(path), error, (path, 1))
    return suite


def run_tests(job: Job) -> None:
    if os.path.isdir(sources := f"{job.folder}/src"):
        sys.path.insert(1, sources)
    # A test file may end in a bare `unittest.main()`, which would exit as it is imported.
    vars(unittest)["main"] = lambda *_args, **_named: None
    reporter = _Reporter(job)
    suite = _collect(job, reporter)
    count = suite.countTestCases() + reporter.outcomes.total()
    channel.send({"type": "tests-found", "count": count})
    if count == 0:
        console.note("No tests were found.")
        raise SystemExit(_NO_TESTS_EXIT_CODE)
    suite.run(reporter)
    passed, skipped = reporter.outcomes["passed"], reporter.outcomes["skipped"]
    failed = reporter.outcomes.total() - passed - skipped
    print(f"{passed} passed, {failed} failed, {skipped} skipped", file=sys.__stdout__)
    raise SystemExit(1 if failed else 0)
