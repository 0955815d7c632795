<?php
class Badge
{
    var $first;

    function Badge($first, $last)
    {
        $this->first = $first;
        $this->last = $last;
    }

    function getText()
    {
        $initial = $this->first{0};
        return "$initial. $this->last";
    }
}
