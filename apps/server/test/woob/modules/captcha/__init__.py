from woob.capabilities.bank import CapBank
from woob.tools.backend import BackendConfig, Module
from woob.tools.value import Value


class Bank(Module, CapBank):
    NAME = "captcha"
    DESCRIPTION = "captcha"
    CONFIG = BackendConfig(Value("login"), Value("captcha_response"))

    def iter_accounts(self):
        return []
