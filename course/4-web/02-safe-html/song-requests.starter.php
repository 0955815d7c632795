<?php
// Make this a template for $songs.
?>
<p>No requests</p>
<li></li>
