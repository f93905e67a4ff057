"""A resolver and a transport that open no connection."""

from ipaddress import ip_address

import httpx

from keyrack.core.network import Network

PUBLIC_ADDRESS = "93.184.216.34"


def build_response(status_code=200, content=b"", headers=None):
    """Build a response whose body is still unread, as a real transport returns it."""
    return httpx.Response(status_code, headers=headers, stream=httpx.ByteStream(content))


class FakeNetwork(Network):
    """A host resolves to PUBLIC_ADDRESS unless `addresses_by_host` has it."""

    def __init__(self):
        self.addresses_by_host = {}
        self.resolved_hosts = []
        self.requests = []
        self.set_response(404)

    def set_response(self, status_code=200, content=b"", headers=None):
        self.handler = lambda _request: build_response(status_code, content, headers)

    def create_transport(self):
        return httpx.MockTransport(self.send_request)

    async def resolve_host(self, host):
        self.resolved_hosts.append(host)
        return [ip_address(text) for text in self.addresses_by_host.get(host, [PUBLIC_ADDRESS])]

    def send_request(self, request):
        self.requests.append(request)
        return self.handler(request)
