from woob.capabilities.bank import CapBank
from woob.exceptions import BrowserQuestion
from woob.tools.backend import BackendConfig, Module
from woob.tools.value import Value


class Bank(Module, CapBank):
    NAME = "chatty"
    DESCRIPTION = "chatty"
    CONFIG = BackendConfig(Value("login"))

    def iter_accounts(self):
        raise BrowserQuestion(Value("otp", label="Code"))
