from django.dispatch import Signal

# Sent with `user` inside the transaction that revokes one of the user's session tokens.
session_ended = Signal()
