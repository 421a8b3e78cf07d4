<!doctype html>
<html lang="{{.Translate "document.language"}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{.TranslatePart "subject"}}</title>
  </head>
  <body style="margin:0;padding:16px;background:#F5F3FF">
    <div dir="{{.Translate "document.direction"}}" style="max-width:520px;margin:auto;border-radius:20px;overflow:hidden;overflow-wrap:anywhere;background:#FFFFFF;color:#17153A;font:16px/1.5 Inter,system-ui,sans-serif">
      <div style="padding:20px 24px;background:#4338CA;color:#FFFFFF;font-size:24px;font-weight:800">{{.Translate "common.appName"}}</div>
      <div style="padding:8px 24px">
        <p style="font-weight:600">{{.Translate "mail.greeting"}}</p>
        <p style="white-space:pre-line">{{.TranslatePart "body"}}</p>
        {{- if .URL}}
        <p><a href="{{.URL}}" style="display:block;padding:14px;border-radius:14px;background:#4F46E5;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{.TranslatePart "action"}}</a></p>
        <p>{{.Translate "mail.codeHint"}}</p>
        <p dir="ltr" style="padding:12px;border-radius:14px;background:#EAE8FE;font-family:monospace;text-align:center">{{.Code}}</p>
        {{- end}}
        <p style="color:#5D5A78;font-size:14px;white-space:pre-line">{{.TranslatePart "footer"}}</p>
      </div>
    </div>
  </body>
</html>
