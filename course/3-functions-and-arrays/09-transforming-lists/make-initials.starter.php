<?php
function getInitials(
    string $name
): string {

}
