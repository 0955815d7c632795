<?php
// $weight is set for you.

