// Replaces the time zone's text input with a list that starts at the browser's zone.
const input = document.querySelector('[name=timezone]');
const selectedZone =
  input.value || Intl.DateTimeFormat().resolvedOptions().timeZone;
const zones = new Set([...Intl.supportedValuesOf('timeZone'), selectedZone]);
const select = document.createElement('select');
for (const zone of zones) {
  select.add(new Option(zone.replaceAll('_', ' '), zone));
}
select.name = input.name;
select.value = selectedZone;
input.replaceWith(select);

// Focuses the first field that has an error.
document.querySelector('small')?.previousElementSibling.focus();
