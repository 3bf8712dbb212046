"""Runs one script after another in a single interpreter, each as `python3.12 script.py` would."""
