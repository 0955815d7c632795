<?php
// $teams is set for you.

