<?php
// $crates and $crateKg are set.

