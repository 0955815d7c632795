<?php
function joinNames(array $names): string
{

}
