<?php
// $name and $seats may be null.

