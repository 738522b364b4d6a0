from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from seenthere.accounts.models import CODE_LIFETIME_MINUTES, SignInCode


@shared_task(ignore_result=False)
def send_sign_in_code(email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    send_mail(
        subject=f"{code} is your SeenThere code",
        message=render_to_string("accounts/sign_in_code.txt", context),
        html_message=render_to_string("accounts/sign_in_code.html", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_sign_in_codes() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()
