<?php
// Input: the month's number.

