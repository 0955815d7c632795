/* Defaults for the learner's page. Any rule of the page overrides a rule in a layer. */
@layer defaults {
  html {
    color: #0f172a;
    font:
      calc(16px * var(--font-scale)) / 1.45 system-ui,
      sans-serif;
    overflow-wrap: break-word;
    accent-color: #08875d;
    -webkit-text-size-adjust: none;
  }

  body {
    margin: 12px 14px;
  }

  h1,
  h2,
  h3,
  h4,
  h5,
  h6 {
    margin: 12px 0 8px;
    line-height: 1.25;
  }

  h1 {
    font-size: 1.5em;
  }

  h2 {
    font-size: 1.25em;
  }

  h3 {
    font-size: 1.1em;
  }

  p,
  ul,
  ol,
  dl,
  pre,
  table,
  form,
  fieldset {
    margin: 8px 0;
  }

  ul,
  ol {
    padding-inline-start: 1.5em;
  }

  a {
    padding-block: 12px;
    -webkit-touch-callout: none;
  }

  /* Adjacent lines must not share a tap area. */
  :is(p, li, td, dd) a,
  a:has(~ br),
  br ~ a {
    display: inline-block;
    padding-block: 4px;
  }

  a:any-link {
    color: #1d5bd6;
  }

  pre {
    overflow-x: auto;
  }

  pre,
  code {
    font:
      0.875em / 1.5 ui-monospace,
      monospace;
  }

  pre code {
    font: inherit;
  }

  img,
  svg {
    max-width: 100%;
  }

  table {
    border-collapse: collapse;
  }

  th,
  td {
    padding: 6px 10px;
    border: 1px solid #cbd4e0;
    text-align: start;
  }

  fieldset {
    min-width: 0;
    border: 1px solid #cbd4e0;
    border-radius: 8px;
  }

  label {
    display: block;
  }

  label:has([type='checkbox'], [type='radio']),
  :is([type='checkbox'], [type='radio']) + label {
    display: inline-block;
    padding: 10px 12px 10px 0;
  }

  input,
  select,
  textarea,
  button {
    box-sizing: border-box;
    max-width: 100%;
    margin: 4px 4px 4px 0;
    font: inherit;
    vertical-align: middle;
  }

  input:where(
    :not([type='checkbox'], [type='radio'], [type='file'], [type='range'], [type='image'])
  ),
  select,
  textarea,
  button,
  ::file-selector-button {
    min-height: 44px;
    padding: 8px 10px;
    border: 1px solid #8491a5;
    border-radius: 8px;
    background-color: white;
    color: #0f172a;
  }

  input:where(
    :not([type], [size]),
    [type='text']:not([size]),
    [type='email'],
    [type='password'],
    [type='search'],
    [type='number']
  ) {
    width: 11em;
  }

  textarea,
  :is(label > *, label + *):is(
    select,
    input:not([type='checkbox'], [type='radio'], [type='submit'], [type='reset'], [size])
  ) {
    width: 100%;
  }

  button,
  [type='submit'],
  [type='reset'],
  [type='button'],
  ::file-selector-button {
    padding-inline: 16px;
    background-color: #e9edf3;
    font: inherit;
    font-weight: 600;
  }

  :is(button, [type='submit'], [type='reset'], [type='button']):active,
  :disabled {
    opacity: 0.6;
  }

  ::file-selector-button {
    margin-inline-end: 10px;
  }

  [type='checkbox'],
  [type='radio'] {
    width: 22px;
    height: 22px;
    margin-block: 0 2px;
  }
}
