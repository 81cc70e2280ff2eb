from dataclasses import dataclass
from typing import TypeVar, cast

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import Session
from core.errors import ApiError, ErrorCode

SESSION_ID_CLAIM = "sid"
GENERATION_CLAIM = "gen"

TokenT = TypeVar("TokenT", bound=Token)


@dataclass(frozen=True, repr=False)
class TokenPair:
    access_token: str
    refresh_token: str


def create_tokens(session: Session) -> TokenPair:
    """Signs a new access token and the session's current refresh token.

    The refresh token depends only on the session row, so repeated calls return the same one.
    """
    access_token = AccessToken()
    access_token[SESSION_ID_CLAIM] = str(session.id)

    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[GENERATION_CLAIM] = session.refresh_generation
    refresh_token["jti"] = f"{session.id.hex}.{session.refresh_generation}"
    refresh_token.set_iat(at_time=session.rotated_at)
    refresh_token.set_exp(from_time=session.rotated_at)

    return TokenPair(access_token=str(access_token), refresh_token=str(refresh_token))


def decode_token(token_class: type[TokenT], encoded_token: str) -> TokenT:
    """Verifies the signature, expiry and type of `encoded_token`."""
    try:
        # simplejwt annotates the encoded string as `Token`.
        return token_class(cast(Token, encoded_token))
    except TokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"{error}.") from error
