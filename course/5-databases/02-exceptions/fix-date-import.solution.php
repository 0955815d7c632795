<?php
foreach ($dates as $text) {
    try {
        $day = new DateTimeImmutable(
            $text
        );
        echo $day->format('l'), "\n";
    } catch (Exception $error) {
        echo "Bad date\n";
    }
}
