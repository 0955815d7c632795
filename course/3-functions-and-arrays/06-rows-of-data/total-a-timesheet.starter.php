<?php
function sumShifts(array $shifts): array
{

}
