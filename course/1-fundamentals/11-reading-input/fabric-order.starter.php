<?php
// Input: metres, cents per metre.

