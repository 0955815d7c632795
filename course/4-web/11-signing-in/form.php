<form method="post">
  <?= renderTokenField() ?>
  <label>
    Name <input name="name">
  </label>
  <label>
    Password
    <input type="password"
      name="password">
  </label>
  <button>Sign in</button>
</form>
