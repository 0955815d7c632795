<?php
// Use $bikes and $hours.

