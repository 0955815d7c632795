<?php
function getUsage(array $readings): array
{

}
