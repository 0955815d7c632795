<?php
class Badge
{
    private $first;
    private $last;

    function __construct($first, $last)
    {
        $this->first = $first;
        $this->last = $last;
    }

    function getText()
    {
        $initial = $this->first[0];
        return "$initial. $this->last";
    }
}
