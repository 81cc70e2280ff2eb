from channels.routing import URLRouter

# There is no origin check: native clients may omit Origin, and sockets authenticate with a token
# in their first message, never with a cookie.
websocket_router = URLRouter([])
