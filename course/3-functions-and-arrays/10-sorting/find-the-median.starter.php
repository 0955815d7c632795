<?php
function getMedian(array $prices): float
{

}
