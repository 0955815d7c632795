<?php
function getDepth(array $menu): int
{

}
