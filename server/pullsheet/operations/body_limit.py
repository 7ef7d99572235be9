from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pullsheet.errors import ApiError


class BodyLimitResponseMiddleware:
    """Replaces the plain text 413 response of `max_body_size` with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and _is_plain_text(message):
                is_replaced = True
                error = ApiError(413, "request_too_large", "The request body exceeds the limit.")
                await error.to_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text(message: Message) -> bool:
    return (b"content-type", b"text/plain; charset=utf-8") in message["headers"]
