<?php $flash = takeFlash(); ?>
<?php if ($flash !== ''): ?>
  <p class="notice">
    <?= escapeHtml($flash) ?>
  </p>
<?php endif; ?>
