<?php
// Input: the days done, 0 to 10.

