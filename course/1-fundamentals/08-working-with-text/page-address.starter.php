<?php
// Build the address from $title.

