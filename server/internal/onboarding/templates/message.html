{{template "head" .}}
{{- $title := .Translate (printf "page.%s.title" .Content)}}
<title>{{$title}}</title>
{{template "header" .}}
<main>
  <section>
    <svg aria-hidden="true" width="112" height="112" viewBox="-28 -28 56 56">
      <g fill="currentColor" opacity=".12"><path d="M-19-19h38v38h-38z"/><path d="M-19-19h38v38h-38z" transform="rotate(45)"/></g>
      <path d="{{if eq .Content "received"}}M-8 1l5 5L8-6{{else}}M0-8v9m0 7v0{{end}}" fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
    <h1>{{$title}}</h1>
    <p>{{.Translate (printf "page.%s.message" .Content)}}</p>
  </section>
</main>
{{template "footer" .}}
