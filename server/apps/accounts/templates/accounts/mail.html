<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px 16px;background:#F6F7FB;color:#0F172A;font:15px/22px 'Noto Sans',Helvetica,Arial,sans-serif">
  <div style="max-width:440px;margin:0 auto;padding:28px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px">
    <p style="margin:0 0 20px;color:#1F3DF5;font-size:17px;font-weight:700">Tributary</p>
    <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{ subject }}</h1>
    {% for paragraph in paragraphs %}
    <p style="margin:0 0 12px">{{ paragraph }}</p>
    {% if code and forloop.first %}
    <p style="margin:20px 0;padding:16px;background:#E9EEFF;border-radius:12px;color:#1F3DF5;font-size:30px;line-height:36px;font-weight:800;letter-spacing:6px;text-align:center">{{ code }}</p>
    {% endif %}
    {% endfor %}
  </div>
</body>
</html>
