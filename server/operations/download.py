"""Downloads a feed within time and size limits, from public addresses only."""

import asyncio
import ipaddress
import socket

import httpx

from core.imports import BYTES_PER_MEGABYTE, ImportFileError

# Covers the whole download. httpx's own timeouts restart with every received byte.
TIMEOUT_SECONDS = 20
MAX_REDIRECT_COUNT = 3
# Compression is refused, because a few kilobytes could expand far beyond the size limit.
REQUEST_HEADERS = {"User-Agent": "Onglai feed reader", "Accept-Encoding": "identity"}


def download_feed(*, url: str, max_megabytes: int) -> bytes:
    """Return the response body, or raise `ImportFileError` with the cause."""
    try:
        return asyncio.run(asyncio.wait_for(_download(url, max_megabytes), TIMEOUT_SECONDS))
    except TimeoutError as error:
        raise ImportFileError(f"The download took more than {TIMEOUT_SECONDS} seconds.") from error
    except (httpx.HTTPError, httpx.InvalidURL, OSError, UnicodeError) as error:
        raise ImportFileError(f"The download failed: {str(error) or repr(error)}") from error


def is_public_address(address: str) -> bool:
    ip_address = ipaddress.ip_address(address)
    return ip_address.is_global and not (ip_address.is_multicast or ip_address.is_reserved)


async def _download(feed_url: str, max_megabytes: int) -> bytes:
    url = httpx.URL(feed_url)
    for _ in range(MAX_REDIRECT_COUNT + 1):
        # Connects to the validated address: a second DNS lookup could return a private one.
        pinned_url = url.copy_with(host=await _resolve_public_address(url))
        async with (
            httpx.AsyncClient(headers=REQUEST_HEADERS, timeout=None, trust_env=False) as client,
            client.stream(
                "GET",
                pinned_url,
                headers={"Host": url.netloc.decode()},
                extensions={"sni_hostname": url.raw_host.decode()},
            ) as response,
        ):
            if not response.has_redirect_location:
                return await _read_body(response, max_megabytes)
            url = url.join(response.headers["Location"])
    raise ImportFileError(f"The address redirects more than {MAX_REDIRECT_COUNT} times.")


async def _resolve_public_address(url: httpx.URL) -> str:
    if url.scheme not in ("http", "https") or not 0 <= (url.port or 0) < 2**16:
        raise ImportFileError(f"{url} is not a valid http or https address.")
    records = await asyncio.get_running_loop().getaddrinfo(
        url.raw_host.decode(), None, type=socket.SOCK_STREAM
    )
    address = str(records[0][4][0])
    if not is_public_address(address):
        raise ImportFileError(f"{url.host} is not on the public internet.")
    return address


async def _read_body(response: httpx.Response, max_megabytes: int) -> bytes:
    if response.status_code != httpx.codes.OK:
        raise ImportFileError(f"The server answered with status {response.status_code}.")
    if response.headers.get("Content-Encoding") in ("br", "deflate", "gzip", "zstd"):
        raise ImportFileError("The server sent a compressed response, which was not requested.")
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += chunk
        if len(body) > max_megabytes * BYTES_PER_MEGABYTE:
            raise ImportFileError(f"The feed exceeds the limit of {max_megabytes} MB.")
    return bytes(body)
