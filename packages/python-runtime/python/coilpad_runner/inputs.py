"""The attached files: `input_files`, `input_file_text`, and help with mistakes about them."""

import builtins
import os
from codecs import BOM_UTF8, BOM_UTF16_BE, BOM_UTF16_LE
from types import CodeType
from unicodedata import normalize

from .library import is_library_file

_TEXT_NAME = "input_file_text"


def _names_text(code: CodeType) -> bool:
    nested = (constant for constant in code.co_consts if isinstance(constant, CodeType))
    return _TEXT_NAME in code.co_names or any(map(_names_text, nested))


def _read_text(path: str) -> str:
    with open(path, "rb") as start:
        is_utf16 = start.read(2) in (BOM_UTF16_LE, BOM_UTF16_BE)
    with open(path, encoding="utf-16" if is_utf16 else "utf-8-sig") as file:
        text = file.read()
    if "\0" in text:
        raise UnicodeError
    return text


def _comparable_name(path: str) -> str:
    return normalize("NFC", os.path.basename(path)).casefold()


def _starts_with_bom_and_key(path: str, key: str) -> bool:
    """Whether a UTF-8 BOM precedes `key`, quoted or not, at the start of the file."""
    encoded_key = key.encode(errors="replace")
    prefixes = (BOM_UTF8 + encoded_key, BOM_UTF8 + b'"' + encoded_key)
    try:
        with open(path, "rb") as file:
            return file.read(max(map(len, prefixes))).startswith(prefixes)
    except OSError:
        return False


class Inputs:
    def __init__(self, folder: str, paths: list[str]) -> None:
        self._folder = folder
        self._paths = paths
        self._problem = None if paths else "no input file is attached. Attach one in the Run sheet"
        vars(builtins)["input_files"] = list(paths)

    def before_running(self, code: object) -> None:
        """Reads the first file once code that names `input_file_text` is about to run."""
        if self._problem or _TEXT_NAME in vars(builtins) or not isinstance(code, CodeType):
            return
        if is_library_file(code.co_filename) or not _names_text(code):
            return
        path = self._paths[0]
        try:
            vars(builtins)[_TEXT_NAME] = _read_text(os.path.join(self._folder, path))
        except UnicodeError:
            self._problem = (
                f"{path} is not UTF-8 text. If it came from Excel or Windows, try "
                'open(input_files[0], encoding="cp1252").read(). '
                'If it is not text, use open(input_files[0], "rb")'
            )
        except MemoryError:
            self._problem = f"{path} is too large. Read it in parts with open(input_files[0])"
        except OSError as error:
            self._problem = f"{path} could not be read: {error.strerror}"

    def explain(self, error: BaseException) -> None:
        """Rewords the `NameError` of a script that reached a missing `input_file_text`."""
        if isinstance(error, NameError) and error.name == _TEXT_NAME and self._problem:
            error.args = (f"{_TEXT_NAME} is not set, because {self._problem}",)
            del error.name  # Or Python adds "Did you mean: 'input_files'?".

    def get_hint(self, error: BaseException) -> str | None:
        """Returns advice if `error` comes from a common mistake with an attached file."""
        match error:
            case FileNotFoundError(filename=str(missing_path)):
                return self._get_path_hint(missing_path)
            case KeyError(args=[str(key)]) if key:
                return self._get_bom_hint(key)
        return None

    def _get_path_hint(self, missing_path: str) -> str | None:
        for path in self._paths:
            if path != missing_path and _comparable_name(path) == _comparable_name(missing_path):
                return f'Attached files are in the inputs folder. Open this one as "{path}".'
        return None

    def _get_bom_hint(self, key: str) -> str | None:
        for path in self._paths:
            if _starts_with_bom_and_key(os.path.join(self._folder, path), key):
                return (
                    f"{path} starts with an invisible mark, which becomes part of the first "
                    'column\'s name unless you open it with encoding="utf-8-sig".'
                )
        return None
