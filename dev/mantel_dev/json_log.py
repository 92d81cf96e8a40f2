import json
from pathlib import Path
from typing import Any


class JsonLog:
    """A JSON Lines file that one process appends to and another reads."""

    def __init__(self, path: Path) -> None:
        self._path = path
        path.touch()

    def append_entry(self, entry: dict[str, Any]) -> None:
        with self._path.open("a", encoding="utf-8") as file:
            file.write(json.dumps(entry) + "\n")

    def read_entries(self) -> list[dict[str, Any]]:
        return [json.loads(line) for line in self._path.read_text(encoding="utf-8").splitlines()]

    def clear_entries(self) -> None:
        self._path.write_text("", encoding="utf-8")
