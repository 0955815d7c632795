<?php
$days = (int) fgets(STDIN);

