import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve `app`, whose lifespan is already running, and yield its host and port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"127.0.0.1:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
