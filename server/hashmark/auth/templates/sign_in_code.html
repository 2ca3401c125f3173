<!doctype html>
{#- Mail clients need table layout and inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Hashmark code</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #eee">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 440px; font-family: Helvetica, Arial, sans-serif; color: #1d1d1d"
    >
      <tr>
        <td style="padding: 20px 24px; border-radius: 12px 12px 0 0; background: #1d1d1d">
          <b style="font-size: 22px; letter-spacing: 2px; color: #fff"><i>#</i> HASHMARK</b>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; border-radius: 0 0 12px 12px; background: #fff">
          <h1 style="margin: 0 0 16px; font-size: 20px">Your sign-in code</h1>
          <p style="margin: 0; padding: 18px 0; border-radius: 8px; background: #eee; text-align: center">
            <b style="font-size: 38px; letter-spacing: 8px">{{ code }}</b>
          </p>
          <p style="margin: 16px 0 24px; font-size: 16px; line-height: 24px">
            Enter it to sign in. It works once and expires in {{ lifetime_minutes }} minutes.
          </p>
          <p style="margin: 0; font-size: 13px; line-height: 20px; color: #555">
            Didn’t ask for a code? You can ignore this e-mail. Don’t share the code with anyone.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
