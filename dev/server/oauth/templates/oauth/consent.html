<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ provider|capfirst }} stand-in</title>
  <style>
    body { max-width: 360px; margin: 0 auto; padding: 32px 20px; color: #0F172A; font: 15px/22px system-ui, sans-serif; }
    h1 { margin: 0 0 4px; font-size: 22px; }
    p { margin: 0 0 20px; color: #5B6980; }
    label { display: block; margin-bottom: 14px; font-weight: 600; }
    input:not([type=checkbox]), button { box-sizing: border-box; width: 100%; height: 46px; margin-top: 6px; padding: 0 14px; border: 1px solid #CBD2DE; border-radius: 10px; background: none; font: inherit; }
    button[value=allow] { border: 0; background: #0F172A; color: #FFFFFF; font-weight: 600; }
  </style>
</head>
<body>
  <h1>{{ provider|capfirst }} stand-in</h1>
  <p>This development page replaces {{ provider|capfirst }}. Each email is a separate account.</p>
  <form method="post">
    <label>Name <input name="name" value="Sam Carter" required></label>
    <label>Email <input name="email" type="email" value="sam.{{ provider }}@example.com" required></label>
    {% if withhold_email_label %}
    <label><input name="withhold_email" type="checkbox"> {{ withhold_email_label }}</label>
    {% endif %}
    <button name="decision" value="allow">Continue</button>
    <button name="decision" value="cancel" formnovalidate>Cancel</button>
    <button name="decision" value="fail" formnovalidate>Fail with a server error</button>
  </form>
</body>
</html>
