<?php
function upgradeHash(
    string $typed,
    string $old,
    array $options = [],
): ?string {
    if (!hash_equals($old, md5($typed))) {
        return null;
    }
    return password_hash(
        $typed,
        PASSWORD_DEFAULT,
        $options,
    );
}
