"""Connections to hosts that a user names. They must not reach the server's own network."""

import asyncio
import socket
import ssl
from functools import cache
from ipaddress import IPv4Address, IPv6Address, ip_address

import httpx

type IpAddress = IPv4Address | IPv6Address


@cache
def load_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


class Network:
    allows_loopback = False

    async def resolve_host(self, host: str) -> list[IpAddress]:
        records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
        return [ip_address(socket_address[0]) for *_, socket_address in records]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.AsyncHTTPTransport(verify=load_ssl_context())

    def is_permitted(self, address: IpAddress) -> bool:
        if isinstance(address, IPv6Address):
            if address.is_site_local:
                return False
            address = address.ipv4_mapped or address.sixtofour or address
        if address.is_loopback:
            return self.allows_loopback
        return address.is_global and not address.is_multicast and not address.is_reserved
