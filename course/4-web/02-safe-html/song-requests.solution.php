<?php if ($songs === []): ?>
<p>No requests</p>
<?php endif; ?>
<?php foreach ($songs as $song): ?>
<li><?= htmlspecialchars($song) ?></li>
<?php endforeach; ?>
