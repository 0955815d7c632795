<?php
// Define formatDuration($minutes).

