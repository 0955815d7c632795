<?php
function upgradeHash(
    string $typed,
    string $old,
    array $options = [],
): ?string {

}
