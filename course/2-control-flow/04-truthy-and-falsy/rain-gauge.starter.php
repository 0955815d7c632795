<?php
// $rain is an int or null.

