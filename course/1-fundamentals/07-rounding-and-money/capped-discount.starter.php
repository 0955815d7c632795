<?php
// $cents holds the full price.

