from pathlib import Path
from typing import Any

import uvicorn
from django.conf import settings
from django.core.management.base import BaseCommand, CommandParser

import devserver


class Command(BaseCommand):
    help = "Serve the API and Socket.IO with uvicorn. `runserver` has no websockets."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--workers", type=int, help="More than one needs REDIS_URL.")
        parser.add_argument(
            "--reload", action="store_true", help="Restart when the source changes."
        )

    def handle(
        self, *, host: str, port: int, workers: int | None, reload: bool, **_options: Any
    ) -> None:
        source_directories = [
            str(settings.BASE_DIR / "config"),
            str(settings.BASE_DIR / "seenthere"),
            str(Path(devserver.__file__).parent),
        ]
        uvicorn.run(
            "config.asgi:application",
            host=host,
            port=port,
            workers=workers,
            reload=reload,
            reload_dirs=source_directories if reload else None,
            reload_includes=["*.html"] if reload else None,
            timeout_graceful_shutdown=2,
        )
