<?php
function upgradeHash(
    string $typed,
    string $old,
): ?string {
    if (!hash_equals($old, md5($typed))) {
        return null;
    }
    return password_hash(
        $typed,
        PASSWORD_DEFAULT,
    );
}
