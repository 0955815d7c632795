<?php
enum Stage
{
    case Todo;
    case Doing;
    case Done;

    // Add getNext() here.
}
