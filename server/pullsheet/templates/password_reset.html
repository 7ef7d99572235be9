<!doctype html>
{# Mail clients need tables and inline styles. -#}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ text.reset_subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f6f4f0">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; font-size: 16px; line-height: 24px; color: #1a1917">
      <tr>
        <td style="padding: 32px 24px 24px; border-radius: 16px 16px 0 0; background: #ffb627; color: #1a1300">
          <div style="font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: -0.5px">Pullsheet</div>
          <div style="font-size: 15px">{{ text.tagline }}</div>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 16px 16px; background: #ffffff; overflow-wrap: anywhere">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 30px">{{ text.reset_title }}</h1>
          <p style="margin: 0 0 8px">{{ text.reset_greeting.format(name=display_name) }}</p>
          <p style="margin: 0 0 24px">{{ text.reset_help.format(minutes=lifetime_minutes) }}</p>
          <p style="margin: 0 0 24px; padding: 16px; border-radius: 12px; background: #ece9e3; font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
          <p style="margin: 0; font-size: 13px; line-height: 20px; color: #64615b">{{ text.reset_ignore }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
