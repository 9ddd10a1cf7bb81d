"""A bank and biller for the site that the tests run on loopback."""

import os
from datetime import date
from decimal import Decimal

from woob import exceptions
from woob.browser import StatesMixin
from woob.browser.browsers import DomainBrowser
from woob.capabilities.bank import Account, CapBank, Transaction
from woob.capabilities.bill import Bill, CapDocument, Subscription
from woob.tools.backend import BackendConfig, Module
from woob.tools.value import Value, ValueBackendPassword, ValueBool, ValueTransient


class SiteBrowser(DomainBrowser, StatesMixin):
    TIMEOUT = 600


def filled(record, **fields):
    for name, value in fields.items():
        setattr(record, name, value)
    return record


class LoopbackModule(Module, CapBank, CapDocument):
    NAME = "loopback"
    DESCRIPTION = "Loopback Bank"
    BROWSER = SiteBrowser
    CONFIG = BackendConfig(
        Value("login", label="Login", regexp=r"\w+"),
        ValueBackendPassword("password", label="Password"),
        Value("site", label="Site"),
        Value("branch", label="Branch", default="north", choices={"north": "N", "south": "S"}),
        ValueBool("rotating_password", label="Rotate", default=True),
        ValueTransient("code"),
        ValueTransient("resume"),
        ValueTransient("request_information"),
    )

    def get(self, path, **options):
        return self.browser.open(self.config["site"].get() + path, **options)

    def sign_in(self):
        settings = {name: value.get() for name, value in self.config.items()}
        interactive = settings["request_information"] is not None
        process = {"pid": os.getpid(), "home": os.environ["HOME"]}
        print("Signing in with", settings["password"])
        step = self.get("/login", json={**settings, **process}).json()["step"]
        if step == "refused":
            raise exceptions.BrowserIncorrectPassword(settings["password"])
        if step == "blocked":
            raise exceptions.ScrapingBlocked
        if step == "exit":
            os._exit(3)
        if step == "bug":
            raise KeyError(settings["password"])
        if step in ("sms", "app") and not interactive:
            raise exceptions.NeedInteractiveFor2FA
        if step == "sms":
            self.get("/send-code")
            raise exceptions.SentOTPQuestion("code", message="Code sent to 06 ** 42")
        if step == "app":
            self.get("/send-code")
            raise exceptions.AppValidation("Approve in the bank's app")

    def iter_accounts(self):
        self.sign_in()
        yield filled(Account("1"), label="Compte", balance=Decimal("1234.56"), currency="EUR")

    def iter_history(self, account):
        for day, label, amount, *bought in self.get("/history").json():
            entry = filled(Transaction(), raw=label, amount=Decimal(amount))
            entry.date = date.fromisoformat(day)
            if bought:
                entry.rdate = date.fromisoformat(bought[0])
            if label == "RELEVE CARTE":
                entry.deleted = True
            yield entry

    def iter_subscription(self):
        yield Subscription("line")

    def iter_documents(self, subscription):
        for number, day, amount in self.get("/bills").json():
            facts = {"date": date.fromisoformat(day), "total_price": Decimal(amount)}
            yield filled(Bill(number), label=f"Bill {number}", format="pdf", currency="€", **facts)

    def download_document(self, document):
        return self.get(f"/pdf/{document.id}").content
