<?php
const PREFIX = 'Shop\\';

function findPath(string $class): ?string
{

}
