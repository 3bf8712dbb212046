"""Changes the defaults that Chaquopy changes when it starts."""

import tempfile
import warnings

warnings.resetwarnings()
tempfile.gettempdir()
