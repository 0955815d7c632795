<?php
// Practice hash, made at a low cost.
// Password: wet clay on mondays
const PASSWORD_HASHES = [
    'amara' => '$2y$04$pPkg/tOISHJO1'
        . 'MOVsvss7.FSSKFSqbMA5'
        . 'XDRzz1XygGQctjUHC1E2',
];
// Verified for an unknown name, so that
// timing does not reveal valid names.
// Its cost must match the real hashes.
const DUMMY_HASH = '$2y$04$1dvL.Ee6QFIx9'
    . 'l2uqUwd6ONA6HidlAt1c'
    . 'j2gmXIg7duv/3d8RqGZ2';

function signIn(
    string $name,
    string $password
): bool {
    $name = mb_strtolower($name);
    $hash = PASSWORD_HASHES[$name]
        ?? null;
    $isMatch = password_verify(
        $password,
        $hash ?? DUMMY_HASH
    );
    if ($hash === null || !$isMatch) {
        return false;
    }
    session_regenerate_id(true);
    unset($_SESSION['token']);
    $_SESSION['member'] = $name;
    return true;
}

function signOut(): void
{
    $_SESSION = [];
    session_destroy();
    setcookie(session_name(), '', [
        'expires' => 1,
        'path' => '/',
    ]);
}

// Redirects if nobody is signed in.
function requireMember(): string
{
    if (!isset($_SESSION['member'])) {
        redirectTo('/sign-in.php');
    }
    return $_SESSION['member'];
}
