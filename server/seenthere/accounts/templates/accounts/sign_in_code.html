<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 40px 20px; background: #fbf7ef; color: #231910; font: 16px/1.5 Helvetica, Arial, sans-serif; text-align: center">
    <p style="margin: 0 0 24px; font: 30px Georgia, serif">Seen<em style="color: #a94b29">There</em></p>
    <div style="max-width: 360px; margin: 0 auto; padding: 32px 20px; border: 1px solid #e6dccb; border-radius: 20px; background: #ffffff">
      <p style="margin: 0">Your sign-in code is</p>
      <p style="margin: 12px 0; font: 36px Menlo, Consolas, monospace; letter-spacing: 8px">{{ code }}</p>
      <p style="margin: 0; color: #6b5e52">It works once, for the next {{ lifetime_minutes }} minutes.</p>
    </div>
    <p style="margin: 24px 0 0; color: #6b5e52; font-size: 13px">If you didn't ask for it, you can ignore this email.</p>
  </body>
</html>
