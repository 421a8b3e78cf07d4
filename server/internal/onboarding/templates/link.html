{{template "head" .}}
{{- $link := .Content}}
{{- $title := .Translate (printf "page.%s.title" $link.Kind) "Masjid" $link.MasjidName}}
<title>{{$title}}</title>
<script src="/static/link.js" defer></script>
{{template "header" .}}
<main>
  <section>
    <h1>{{$title}}</h1>
    <p>{{.Translate "page.link.message"}}</p>
    <a class="button" href="hudur://{{$link.Kind}}/{{$link.Code}}">{{.Translate "page.link.open"}}</a>
  </section>
  <section>
    <h2>{{.Translate "page.link.installTitle"}}</h2>
    <p>{{.Translate "page.link.installMessage"}}</p>
    <code dir="ltr">{{$link.Code}}</code>
    <button class="secondary button" hidden aria-live="polite" data-copied-label="{{.Translate "page.link.copied"}}">{{.Translate "page.link.copy"}}</button>
    {{- with $link.AppStoreURL}}
    <a class="secondary button" href="{{.}}">App Store</a>
    {{- end}}
    {{- with $link.PlayStoreURL}}
    <a class="secondary button" href="{{.}}">Google Play</a>
    {{- end}}
  </section>
</main>
{{template "footer" .}}
