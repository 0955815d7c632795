<?php
// Tidy the capitals in $town.

