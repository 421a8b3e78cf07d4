{{template "head" .}}
{{- $title := .Translate (printf "page.%s.title" .Content)}}
<title>{{$title}}</title>
{{template "header" .}}
<main>
  <section>
    <h1>{{$title}}</h1>
    <p>{{.Translate (printf "page.%s.message" .Content)}}</p>
  </section>
</main>
{{template "footer" .}}
