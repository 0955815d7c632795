<?php
// $name is set for you.

