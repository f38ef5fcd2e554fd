<!doctype html>
{# Tables and inline styles, because mail clients drop most other layout. #}
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #f1f3f6">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f1f3f6">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 460px; color: #0f172a; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; text-align: left">
            <tr>
              <td style="padding: 0 4px 16px; font-size: 22px; font-weight: 700">Dito<span style="color: #a04d0a">feito</span></td>
            </tr>
            <tr>
              <td style="padding: 28px 24px; background: #ffffff; border: 1px solid #e2e8f0; border-radius: 16px">
                <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 32px">{{ heading }}</h1>
                <p style="margin: 0; color: #475569">{{ introduction }}</p>
                <p style="margin: 20px 0; padding: 18px 12px; background: #fef3e8; border-radius: 12px; font-weight: 700; text-align: center; word-break: break-word; {% if highlight.isdigit %}font-size: 36px; line-height: 44px; letter-spacing: 8px{% else %}font-size: 18px{% endif %}">{{ highlight }}</p>
                <p style="margin: 0; color: #475569">{{ instructions }}</p>
              </td>
            </tr>
            <tr>
              <td style="padding: 16px 4px 0; color: #475569; font-size: 13px; line-height: 20px">{{ footer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
