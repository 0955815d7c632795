<?php
// Input: name, bag grams, daily grams.

