<p>We sent a code to <strong>{{email}}</strong>. Enter it to delete your account for good.</p>
<form method="post" novalidate>
  <input type="hidden" name="email" value="{{email}}" />
  <input type="hidden" name="challengeId" value="{{challengeId}}" />
  <label for="code">Code</label>
  <input
    id="code"
    name="code"
    class="code"
    value="{{code}}"
    inputmode="numeric"
    autocomplete="one-time-code"
    aria-describedby="feedback"
    required
  />
  {{#if error}}
  <p id="feedback" class="error" role="alert">{{error}}</p>
  {{else}}
  <p id="feedback" class="hint">Nothing yet? Have a look in your spam folder.</p>
  {{/if}}
  <button class="danger">Delete my account</button>
  <a class="cancel" href="delete-account">Cancel</a>
</form>
