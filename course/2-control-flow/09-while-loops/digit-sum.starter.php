<?php
// $number is set for you.

