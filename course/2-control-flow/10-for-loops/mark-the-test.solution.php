<?php
$score = 0;
$length = strlen($key);
for ($i = 0; $i < $length; $i++) {
    if ($answers[$i] === $key[$i]) {
        $score++;
    }
}
echo "$score of $length\n";
