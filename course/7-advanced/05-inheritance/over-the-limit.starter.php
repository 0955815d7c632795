<?php
// Declare TooHeavy here.

function checkBag(int $kilos): void
{

}
