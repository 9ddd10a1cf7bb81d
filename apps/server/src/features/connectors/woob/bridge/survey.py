"""Says, for each bank or document module in a folder, what it offers or why it is left out."""

import re
import sys
from pathlib import Path

from wire import describe_field, send
from woob.capabilities.bank import CapBank
from woob.capabilities.bill import CapDocument
from woob.core.modules import LoadedModule
from woob.core.woob import WoobBase

# Settings that belong to one sign-in, or that would change the user's password.
NOT_ASKED = {"otp", "pin_code", "rotating_password"}
SECOND_FACTOR = re.compile(r"raise (BrowserQuestion|\w*OTPQuestion|(App|Decoupled)Validation)\b")
ASKS_FIRST = re.compile(r"(?i)interactive|TwoFactorBrowser|\[.request_information.\]")


def source_of(folder: Path) -> str:
    return "".join(file.read_text(errors="replace") for file in folder.rglob("*.py"))


def inherited_source(module: LoadedModule, root: Path) -> str:
    return "".join(source_of(root / name) for name in (module.name, *module.dependencies))


def implements(module: LoadedModule, capability: type, method: str) -> bool:
    own = getattr(module.klass, method, None)
    return issubclass(module.klass, capability) and own is not getattr(capability, method)


def reason_to_leave_out(module: LoadedModule, source: str, fetches: bool) -> str | None:
    reasons = {
        "is a helper of other modules": not module.config,
        "downloads nothing": not fetches,
        "needs a captcha solver": "captcha_response" in module.config,
        "needs Selenium or another browser": re.search("SeleniumBrowser|phantomjs", source),
        "does not verify TLS": "VERIFY = False" in source,
    }
    return next((reason for reason, holds in reasons.items() if holds), None)


def survey(woob: WoobBase, root: Path, name: str) -> None:
    module = woob.modules_loader.get_or_load_module(name)
    if not module.has_caps(CapBank, CapDocument):
        return
    banks = implements(module, CapBank, "iter_accounts")
    documents = implements(module, CapDocument, "download_document")
    reason = reason_to_leave_out(module, source_of(root / name), banks or documents)
    if reason:
        send(module=name, leftOut=reason)
        return
    source = inherited_source(module, root)
    asks_first = "request_information" in module.config and ASKS_FIRST.search(source)
    send(
        module=name,
        description=module.description,
        banks=banks,
        documents=documents,
        sendsCodesUnasked=bool(SECOND_FACTOR.search(source)) and not asks_first,
        fields=[
            describe_field(value)
            for value in module.config.values()
            if not value.transient and value.id not in NOT_ASKED
        ],
    )


def main(root: Path) -> None:
    woob = WoobBase(modules_path=str(root))
    for name in woob.modules_loader.iter_existing_module_names():
        try:
            survey(woob, root, name)
        except Exception as error:
            if re.search(r"\bCap(Bank|Document)", source_of(root / name)):
                send(module=name, leftOut=f"does not load: {error}")


main(Path(sys.argv[1]))
