<?php
$savedName = $early;
$early = $late;
$late = $savedName;
