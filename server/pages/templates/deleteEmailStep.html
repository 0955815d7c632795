<p>
  This erases your Trunkline account from our server: your email address, progress, snippets,
  settings and certificate. It cannot be undone.
</p>
<p>A Premium purchase stays with your store account, and you can restore it at any time.</p>
<form method="post" novalidate>
  <label for="email">Email address</label>
  <input
    id="email"
    name="email"
    type="email"
    value="{{email}}"
    autocomplete="email"
    autocapitalize="none"
    spellcheck="false"
    aria-describedby="feedback"
    required
  />
  {{#if error}}
  <p id="feedback" class="error" role="alert">{{error}}</p>
  {{else}}
  <p id="feedback" class="hint">We will email you a code to check that it is you.</p>
  {{/if}}
  <button>Email me a code</button>
</form>
