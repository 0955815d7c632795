<?php
function recordJump(int $length): int
{

}
