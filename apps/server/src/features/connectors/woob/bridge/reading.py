"""Reads a signed-in module. Only read methods are called: many modules can also move money."""

import base64
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import date
from decimal import Decimal

from wire import Message, receive, send
from woob import exceptions
from woob.capabilities.bank import Account, NoAccountsException
from woob.capabilities.base import Currency, empty
from woob.capabilities.bill import Bill, CapDocument, Document, Subscription
from woob.tools.backend import Module

# Going on after one of these would try the password again, send another code or prolong a block.
ABOUT_SIGN_IN = (
    exceptions.BrowserIncorrectPassword,
    exceptions.BrowserInteraction,
    exceptions.NeedInteractive,
    exceptions.ActionNeeded,
    exceptions.AppValidationError,
    exceptions.CaptchaQuestion,
    exceptions.ScrapingBlocked,
)


@contextmanager
def one_part() -> Iterator[None]:
    """A page that fails costs that part only."""
    try:
        yield
    except ABOUT_SIGN_IN:
        raise
    except NotImplementedError:
        pass
    except Exception:
        send(kind="partFailed")


def text(value: object) -> str | None:
    return None if empty(value) else str(value)


def cents(amount: Decimal) -> int | None:
    return None if empty(amount) else round(amount * 100)


def day(moment: date) -> str | None:
    return None if empty(moment) else moment.isoformat()[:10]


def currency(sign: object) -> str | None:
    return text(Currency.get_currency(text(sign) or ""))


def transactions_of(backend: Module, account: Account) -> Iterator[Message]:
    repeats: Counter[str] = Counter()
    for entry in backend.iter_history(account):
        if empty(entry.amount) or empty(entry.date) or entry.coming:
            continue
        label = text(entry.raw) or text(entry.label) or ""
        # Many banks give no id, and two coffees on one day are two transactions.
        identity = f"{day(entry.date)}/{cents(entry.amount)}/{entry.id or label}"
        repeats[identity] += 1
        yield {
            "reference": f"{identity}/{repeats[identity]}",
            "unnumbered": not entry.id,
            "redundant": bool(getattr(entry, "deleted", False)),
            "date": day(entry.rdate) or day(entry.date),
            "label": label,
            "amountCents": cents(entry.amount),
        }


def send_accounts(backend: Module) -> None:
    with suppress(NoAccountsException):
        for account in list(backend.iter_accounts()):
            transactions: list[Message] = []
            with one_part():
                transactions.extend(transactions_of(backend, account))
            send(
                kind="bankAccount",
                reference=account.id,
                label=text(account.label) or account.id,
                iban=text(account.iban),
                balanceCents=cents(account.balance) or 0,
                currency=currency(account.currency) or "EUR",
                transactions=transactions,
            )


def offer_document(backend: Module, subscription: Subscription, document: Document) -> None:
    is_pdf = (text(document.format) or "pdf").lower() == "pdf"
    converts = type(backend).download_document_pdf is not CapDocument.download_document_pdf
    if document.has_file is False or not (is_pdf or converts):
        return
    is_bill = isinstance(document, Bill)
    send(
        kind="document",
        reference=f"{subscription.id}/{document.id}",
        name=text(document.label) or document.id,
        type=text(document.type),
        issuedOn=day(document.date),
        amountCents=cents(document.total_price) if is_bill else None,
        currency=currency(document.currency) if is_bill else None,
    )
    if not receive()["download"]:
        return
    download = backend.download_document if is_pdf else backend.download_document_pdf
    with one_part():
        send(kind="content", base64=base64.b64encode(download(document)).decode())


def send_documents(backend: Module) -> None:
    # A bank may offer documents on only some of its sites.
    with suppress(NotImplementedError):
        for subscription in list(backend.iter_subscription()):
            with one_part():
                for document in list(backend.iter_documents(subscription)):
                    offer_document(backend, subscription, document)
