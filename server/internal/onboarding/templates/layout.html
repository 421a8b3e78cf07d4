{{define "head" -}}
<!doctype html>
<html lang="{{.Language}}" dir="{{.Translate "document.direction"}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="description" content="{{.Translate "page.tagline"}}">
<link rel="icon" href="/static/logo.svg">
<link rel="stylesheet" href="/static/page.css">
{{- end}}

{{define "header" -}}
<header>
  <div>
    <img src="/static/logo.svg" alt="" width="48" height="60">
    <strong>{{.Translate "common.appName"}}</strong>
    <p>{{.Translate "page.tagline"}}</p>
  </div>
</header>
{{- end}}

{{define "footer" -}}
<nav aria-label="{{.Translate "page.language"}}">
  {{- range .ListLanguages}}
  <a href="?lang={{.Code}}" lang="{{.Code}}" aria-current="{{eq .Code $.Language}}">{{.NativeName}}</a>
  {{- end}}
</nav>
</html>
{{- end}}
