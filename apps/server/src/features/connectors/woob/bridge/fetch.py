"""One run of one module. The request, credentials included, arrives on standard input."""

import faulthandler
import ipaddress
import sys
from contextlib import suppress
from datetime import date, datetime
from typing import TypedDict, cast

import yaml
from reading import ABOUT_SIGN_IN, send_accounts, send_documents
from requests import exceptions as network
from wire import Message, describe_field, receive, send
from woob import exceptions
from woob.core.woob import WoobBase
from woob.tools.backend import Module
from woob.tools.config.yamlconfig import YamlConfig
from woob.tools.storage import StandardStorage


class Request(TypedDict):
    modulesFolder: str
    module: str
    banks: bool
    documents: bool
    values: dict[str, str]
    userPresent: bool
    answering: bool
    state: str | None
    publicHostsOnly: bool
    limitSeconds: int


class MemoryStorage(StandardStorage):
    """woob's own storage, without its file."""

    def __init__(self, saved: str | None) -> None:
        self.config = YamlConfig("")
        self.config.values = yaml.safe_load(saved or "{}")

    def save(self, what: str, name: str) -> None:
        pass

    def dump(self) -> str:
        return str(yaml.safe_dump(self.config.values))


# A module may keep any object in its state; one that YAML cannot hold is dropped, not the cookies.
yaml.SafeDumper.add_representer(None, lambda dumper, _: dumper.represent_none(None))
yaml.SafeDumper.add_multi_representer(dict, yaml.SafeDumper.represent_dict)
yaml.SafeDumper.add_multi_representer(datetime, yaml.SafeDumper.represent_datetime)
yaml.SafeDumper.add_multi_representer(date, yaml.SafeDumper.represent_date)


class ForbiddenHost(BaseException):
    """Not an Exception, so that no module's handler swallows it."""


def refuse_private_addresses(event: str, arguments: tuple[object, ...]) -> None:
    if event == "socket.connect":
        host = cast(tuple[str, int], arguments[1])[0]
        if not ipaddress.ip_address(host).is_global:
            raise ForbiddenHost


def report_requests(event: str, _arguments: tuple[object, ...]) -> None:
    """A long history, or the wait for an approval, is many requests with nothing to show yet."""
    if event == "http.client.send":
        send(kind="progress")


# The first match wins: some of these are kinds of those below them.
FAILURES: list[tuple[tuple[type[BaseException], ...], str]] = [
    ((exceptions.BrowserUserBanned, exceptions.BrowserPasswordExpired), "loginFailed"),
    ((exceptions.BrowserIncorrectPassword, Module.ConfigError), "refused"),
    (ABOUT_SIGN_IN, "needsUser"),
    ((ForbiddenHost,), "forbiddenHost"),
    ((exceptions.BrowserSSLError, network.SSLError), "badCertificate"),
    ((exceptions.BrowserUnavailable, network.ConnectionError, network.Timeout), "unreachable"),
]


def describe_failure(error: BaseException, answering: bool) -> Message:
    """A code only: an exception's text may quote the credentials."""
    code = next((code for kinds, code in FAILURES if isinstance(error, kinds)), "failed")
    if code == "refused":
        # Modules report a wrong or late code as they do a wrong password.
        return {"code": "needsUser" if answering else "loginFailed"}
    if isinstance(error, exceptions.BrowserQuestion):
        fields = [describe_field(field) for field in error.fields]
        return {"code": code, "challenge": {"kind": "code", "fields": fields}}
    if isinstance(error, exceptions.DecoupledValidation):
        challenge = {"kind": "approval", "message": str(error), "fields": []}
        return {"code": code, "challenge": challenge}
    return {"code": code}


def fetch(request: Request, storage: MemoryStorage) -> None:
    # Names that start with "_" are woob's own switches, such as its proxy and TLS checks.
    settings: dict[str, object] = {
        name: value for name, value in request["values"].items() if not name.startswith("_")
    }
    settings["rotating_password"] = False
    settings["request_information"] = {} if request["userPresent"] else None
    woob = WoobBase(modules_path=request["modulesFolder"])
    backend = woob.build_backend(request["module"], settings, storage)
    try:
        if request["banks"]:
            send_accounts(backend)
        if request["documents"]:
            send_documents(backend)
    finally:
        # This writes the cookies and device trust, which a challenge needs most.
        with suppress(Exception):
            backend.deinit()


def main(request: Request) -> None:
    if sys.platform != "win32":
        import resource

        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Ends a hung run even when the server that would stop it has died.
    faulthandler.dump_traceback_later(request["limitSeconds"], exit=True)
    sys.addaudithook(report_requests)
    if request["publicHostsOnly"]:
        sys.addaudithook(refuse_private_addresses)
    storage = MemoryStorage(request["state"])
    failure = None
    try:
        fetch(request, storage)
    except (Exception, ForbiddenHost) as error:
        failure = describe_failure(error, request["answering"])
    send(kind="end", state=storage.dump(), failure=failure)


main(cast(Request, receive()))
