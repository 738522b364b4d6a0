from seenthere.core.errors import DomainError


class CodeIncorrectError(DomainError):
    code = "code_incorrect"
    detail = "The sign-in code does not match the latest one sent to this email."


class CodeExpiredError(DomainError):
    code = "code_expired"
    detail = "This email has no unused, unexpired sign-in code."


class CodeLockedError(DomainError):
    code = "code_locked"
    detail = "The sign-in code is locked after too many failed attempts."


class MailUnavailableError(DomainError):
    code = "mail_unavailable"
    detail = "The sign-in code could not be handed to the mail server."
