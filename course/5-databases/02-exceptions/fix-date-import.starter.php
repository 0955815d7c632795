<?php
try {
    foreach ($dates as $text) {
        $day = new DateTimeImmutable(
            $text
        );
        echo $day->format('l'), "\n";
    }
} catch (Exception $error) {
    echo "Bad date\n";
}
