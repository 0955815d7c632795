<?php
function upgradeHash(
    string $typed,
    string $old,
): ?string {

}
