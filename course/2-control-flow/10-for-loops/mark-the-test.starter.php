<?php
// $key and $answers are set.

