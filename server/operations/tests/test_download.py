"""Every request goes to a loopback server that the test starts."""

import socket
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from core.imports import ImportFileError
from operations.download import download_feed, is_public_address


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_hosts.append(self.headers["Host"])
        with suppress(ConnectionError):
            if self.path == "/endless":
                self.send_endless_headers()
            else:
                self.send_registered_response()

    def send_registered_response(self):
        status, headers, body = self.server.responses[self.path]
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def send_endless_headers(self):
        self.wfile.write(b"HTTP/1.1 200 OK\r\nPadding: ")
        while not self.server.stop_event.wait(0.01):
            self.wfile.write(b"x")


@pytest.fixture
def server():
    with ThreadingHTTPServer(("127.0.0.1", 0), FeedHandler) as server:
        server.origin = f"http://127.0.0.1:{server.server_port}"
        server.responses = {"/feed": (200, {}, b"<rss/>")}
        server.request_hosts = []
        server.stop_event = threading.Event()
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.stop_event.set()
        server.shutdown()


@pytest.fixture
def public_server(server, monkeypatch):
    monkeypatch.setattr("operations.download.is_public_address", "127.0.0.1".__eq__)
    return server


def download_path(server, path="/feed"):
    return download_feed(url=server.origin + path, max_megabytes=1)


def test_follows_a_redirect(public_server):
    public_server.responses["/old"] = (301, {"Location": "/feed"}, b"")

    assert download_path(public_server, "/old") == b"<rss/>"


def test_resolves_the_host_once_and_sends_its_name(public_server, monkeypatch):
    resolved_hosts = []

    def resolve_host(host, port, *args, **kwargs):
        resolved_hosts.append(host)
        return [(socket.AF_INET, socket.SOCK_STREAM, 0, "", ("127.0.0.1", port))]

    monkeypatch.setattr(socket, "getaddrinfo", resolve_host)
    host = f"feeds.example:{public_server.server_port}"

    download_feed(url=f"http://{host}/feed", max_megabytes=1)

    assert (resolved_hosts, public_server.request_hosts) == (["feeds.example"], [host])


def test_sends_nothing_to_a_loopback_address(server):
    with pytest.raises(ImportFileError, match="not on the public internet"):
        download_path(server)

    assert server.request_hosts == []


def test_validates_the_address_again_after_a_redirect(server, monkeypatch):
    results = iter([True, False])
    monkeypatch.setattr("operations.download.is_public_address", lambda address: next(results))
    server.responses["/old"] = (302, {"Location": "/feed"}, b"")

    with pytest.raises(ImportFileError, match="not on the public internet"):
        download_path(server, "/old")

    assert len(server.request_hosts) == 1


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        ((503, {}, b""), "status 503"),
        ((302, {"Location": "/feed"}, b""), "redirects more than 3 times"),
        ((200, {}, b"x" * (2**20 + 1)), "limit of 1 MB"),
        ((200, {"Content-Encoding": "gzip"}, b""), "compressed response"),
    ],
)
def test_failure_names_its_cause(public_server, response, expected_message):
    public_server.responses["/feed"] = response

    with pytest.raises(ImportFileError, match=expected_message):
        download_path(public_server)


def test_refuses_a_redirect_to_another_scheme(public_server):
    location = public_server.origin.replace("http", "ftp")
    public_server.responses["/feed"] = (302, {"Location": location}, b"")

    with pytest.raises(ImportFileError, match="not a valid http or https address"):
        download_path(public_server)


def test_timeout_covers_a_server_that_keeps_sending(public_server, monkeypatch):
    monkeypatch.setattr("operations.download.TIMEOUT_SECONDS", 0.2)

    with pytest.raises(ImportFileError, match="took more than"):
        download_path(public_server, "/endless")


def test_failed_name_resolution_names_its_cause(server, monkeypatch):
    def fail_resolution(*args, **kwargs):
        raise socket.gaierror("Name or service not known")

    monkeypatch.setattr(socket, "getaddrinfo", fail_resolution)

    with pytest.raises(ImportFileError, match="Name or service not known"):
        download_path(server)


@pytest.mark.parametrize(
    "address",
    [
        "10.0.0.1",
        "100.64.0.1",
        "0.0.0.0",
        "224.0.0.1",
        "fe80::1",
        "::ffff:127.0.0.1",
        "64:ff9b::7f00:1",
    ],
)
def test_classifies_a_special_range_as_not_public(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["11.0.0.1", "2400::1"])
def test_classifies_global_unicast_as_public(address):
    assert is_public_address(address)
