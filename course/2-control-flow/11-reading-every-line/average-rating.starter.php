<?php
$count = 0;
$sum = 0;

