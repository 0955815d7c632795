<?php
// $table and $rows are set.

