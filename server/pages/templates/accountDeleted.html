<p class="summary">
  We have erased the account for <strong>{{email}}</strong> and everything in it.
</p>
<p>
  If Trunkline is still on a phone, that phone keeps its own copy of your progress. To erase it too,
  choose “Delete my data” in Settings, or remove the app.
</p>
<p>Thank you for learning with us.</p>
