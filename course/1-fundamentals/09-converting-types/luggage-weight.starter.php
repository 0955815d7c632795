<?php
// Add the weights in $bag and $box.

