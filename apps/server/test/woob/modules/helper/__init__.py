from woob.capabilities.bank import CapBank
from woob.tools.backend import Module


class Bank(Module, CapBank):
    NAME = "helper"
    DESCRIPTION = "helper"

    def iter_accounts(self):
        return []
