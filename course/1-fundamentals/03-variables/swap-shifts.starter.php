<?php
// Swap $early and $late.

