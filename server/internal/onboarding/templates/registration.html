{{template "head" .}}
{{- $form := .Content}}
{{- $invalid := $form.InvalidFields}}
<title>{{.Translate "page.registration.title"}}</title>
<script src="/static/registration.js" defer></script>
{{template "header" .}}
<main>
  <form method="post" action="/?lang={{.Language}}" novalidate>
    <h1>{{.Translate "page.registration.title"}}</h1>
    <p>{{.Translate "page.registration.message"}}</p>
    {{- with $form.ErrorCode}}
    <p class="banner" role="alert">{{$.Translate (printf "page.%s.message" .)}}</p>
    {{- end}}
    <label>
      {{.Translate "page.registration.name"}}
      <input name="name" value="{{$form.Name}}" required maxlength="200" autocomplete="organization">
      {{- if $invalid.name}}<small>{{.Translate "page.registration.invalidName"}}</small>{{end}}
    </label>
    <label>
      {{.Translate "page.registration.contactName"}}
      <input name="contactName" value="{{$form.ContactName}}" required maxlength="200" autocomplete="name">
      {{- if $invalid.contactName}}<small>{{.Translate "page.registration.invalidName"}}</small>{{end}}
    </label>
    <label>
      {{.Translate "page.registration.contactEmail"}}
      <input name="contactEmail" value="{{$form.ContactEmail}}" type="email" dir="ltr" required autocomplete="email">
      {{- if $invalid.contactEmail}}<small>{{.Translate "page.registration.invalidEmail"}}</small>{{end}}
    </label>
    <label>
      {{.Translate "page.registration.language"}}
      <select name="language">
        {{- range .ListLanguages}}
        <option value="{{.Code}}" {{if eq .Code $form.Language}}selected{{end}}>{{.NativeName}}</option>
        {{- end}}
      </select>
      {{- if $invalid.language}}<small>{{.Translate "page.registration.invalidLanguage"}}</small>{{end}}
    </label>
    <label>
      {{.Translate "page.registration.timezone"}}
      <input name="timezone" value="{{$form.Timezone}}" dir="ltr" required placeholder="Europe/Copenhagen">
      {{- if $invalid.timezone}}<small>{{.Translate "page.registration.invalidTimezone"}}</small>{{end}}
    </label>
    <button class="button">{{.Translate "page.registration.submit"}}</button>
  </form>
  <section>
    <h2>{{.Translate "page.steps.title"}}</h2>
    <ol>
      <li>{{.Translate "page.steps.review"}}</li>
      <li>{{.Translate "page.steps.invite"}}</li>
      <li>{{.Translate "page.steps.setup"}}</li>
    </ol>
  </section>
</main>
{{template "footer" .}}
