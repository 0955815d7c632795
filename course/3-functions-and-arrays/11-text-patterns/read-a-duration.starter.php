<?php
function findMinutes(string $text): ?int
{

}
