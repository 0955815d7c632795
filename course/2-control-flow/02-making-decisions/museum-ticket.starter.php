<?php
// $age is set for you.

